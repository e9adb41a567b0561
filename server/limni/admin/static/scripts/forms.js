// Behaviour that every form shares.
const BYTES_PER_MEGABYTE = 1024 * 1024;
// After this delay a form can be sent again, in case the editor cancelled the request.
const RESUBMIT_DELAY_MS = 15_000;

// A refused form holds input that has not been saved.
let hasUnsavedInput = document.querySelector('form[data-refused]') !== null;
let isSubmitting = false;

// The server enforces the same limit, but only after the upload has started.
function checkUploadSize(input) {
  const maxBytes = Number(input.dataset.maxBytes);
  const totalBytes = [...input.files].reduce((total, file) => total + file.size, 0);
  const message = `An upload holds at most ${maxBytes / BYTES_PER_MEGABYTE} MB.`;
  input.setCustomValidity(totalBytes > maxBytes ? message : '');
}

function handleInput({ target }) {
  if (target.name && target.form.matches('[data-guard-changes]')) {
    hasUnsavedInput = true;
  }
  if (target.matches('[data-max-bytes]')) {
    checkUploadSize(target);
  }
  const outdatedButton = document.getElementById(target.form.dataset.disablesOnInput);
  outdatedButton?.setAttribute('disabled', '');
}

function setSubmitting(form, value) {
  isSubmitting = value;
  form.setAttribute('aria-busy', value);
}

function handleSubmit(event) {
  const form = event.target;
  // The browser would send a half-typed date (badInput) as empty, which the server cannot detect.
  const invalidInput = [...form.elements].find(
    ({ validity }) => validity.badInput || validity.customError,
  );
  // A double click would otherwise publish an alert twice.
  if (isSubmitting || invalidInput) {
    event.preventDefault();
    invalidInput?.reportValidity();
    return;
  }
  if (form.method === 'post') {
    setSubmitting(form, true);
    setTimeout(setSubmitting, RESUBMIT_DELAY_MS, form, false);
  }
}

document.addEventListener('input', handleInput);
document.addEventListener('submit', handleSubmit);

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedInput && !isSubmitting) {
    event.preventDefault();
  }
});

document.querySelector('[aria-invalid]')?.focus();
