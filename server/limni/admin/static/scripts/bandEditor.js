// Adds and removes band rows, and has the server redraw the preview after each change.
const PREVIEW_DELAY_MS = 200;

const form = document.getElementById('band-editor');
const rows = document.getElementById('band-rows');
const preview = document.getElementById('band-preview');

let nextRowIndex = rows.children.length;
let previewTimer;
let previewController;

async function refreshPreview(signal) {
  try {
    const body = new FormData(form);
    // A redirect leads to the sign-in page, which is not a preview.
    const options = { method: 'POST', body, redirect: 'error', signal };
    const response = await fetch(preview.dataset.url, options);
    if (!response.ok) {
      throw new Error(`The preview request returned status ${response.status}`);
    }
    preview.innerHTML = await response.text();
  } catch {
    if (!signal.aborted) {
      preview.textContent = 'The preview could not be updated. Your bands are still in the form.';
    }
  }
}

function schedulePreview() {
  clearTimeout(previewTimer);
  previewController?.abort();
  previewController = new AbortController();
  previewTimer = setTimeout(refreshPreview, PREVIEW_DELAY_MS, previewController.signal);
}

function addRow() {
  const previousMax = rows.lastElementChild?.querySelector('[name$=-max]').value ?? '';
  const template = document.getElementById('band-template');
  rows.insertAdjacentHTML('beforeend', template.innerHTML.replaceAll('INDEX', nextRowIndex++));
  const minInput = rows.lastElementChild.querySelector('[name$=-min]');
  minInput.value = previousMax;
  minInput.focus();
  reportRowChange();
}

function removeRow(row) {
  row.remove();
  document.getElementById('add-band').focus();
  reportRowChange();
}

// The preview and the unsaved input guard both listen for input events.
function reportRowChange() {
  form.elements.version.dispatchEvent(new Event('input', { bubbles: true }));
}

// Bands are usually contiguous, so an upper bound fills in the next row's empty lower bound.
function copyBoundToNextRow(maxInput) {
  const nextRow = maxInput.closest('.band-row').nextElementSibling;
  const minInput = nextRow?.querySelector('[name$=-min]');
  const isBlank = minInput?.value === '' && nextRow.querySelector('[name$=-max]').value === '';
  if (isBlank) {
    minInput.value = maxInput.value;
    schedulePreview();
  }
}

form.addEventListener('input', schedulePreview);
document.getElementById('add-band').addEventListener('click', addRow);

rows.addEventListener('change', ({ target }) => {
  if (target.matches('[name$=-max]')) {
    copyBoundToNextRow(target);
  }
});

rows.addEventListener('click', ({ target }) => {
  if (target.closest('[data-remove-band]')) {
    removeRow(target.closest('.band-row'));
  }
});
