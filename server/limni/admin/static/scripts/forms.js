// Behaviour that every form shares. The server repeats each check made here.
const BYTES_PER_MEGABYTE = 1024 * 1024;

// A refused form holds input that has not been saved.
let hasUnsavedInput = document.querySelector('form[data-refused]') !== null;
let isSubmitting = false;

function checkUploadSize(input) {
  const maxBytes = Number(input.dataset.maxBytes);
  const totalBytes = [...input.files].reduce((total, file) => total + file.size, 0);
  if (totalBytes <= maxBytes) {
    input.setCustomValidity('');
    return true;
  }
  input.setCustomValidity(`An upload holds at most ${maxBytes / BYTES_PER_MEGABYTE} MB.`);
  return input.reportValidity();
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

function handleSubmit(event) {
  const fileInputs = [...event.target.querySelectorAll('[data-max-bytes]')];
  // A double click would otherwise publish an alert twice.
  if (isSubmitting || !fileInputs.every(checkUploadSize)) {
    event.preventDefault();
    return;
  }
  isSubmitting = true;
  event.submitter?.setAttribute('aria-busy', 'true');
}

document.addEventListener('input', handleInput);
document.addEventListener('submit', handleSubmit);

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedInput && !isSubmitting) {
    event.preventDefault();
  }
});

// The back button can restore a page in the state that it had when it was submitted.
window.addEventListener('pageshow', (event) => {
  if (event.persisted) {
    isSubmitting = false;
    document.querySelector('button[aria-busy]')?.removeAttribute('aria-busy');
  }
});

document.querySelector('[aria-invalid]')?.focus();
