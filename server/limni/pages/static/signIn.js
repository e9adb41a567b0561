function enableHandOver(code) {
  const openLink = document.getElementById('open-app');
  openLink.href = `limni://sign-in?${new URLSearchParams({ code })}`;
  openLink.hidden = false;
  // A computer has no app to open, and its browser could replace this page with an error.
  if (matchMedia('(pointer: coarse)').matches) openLink.click();
}

function enableCopyButton() {
  const copyButton = document.getElementById('copy-link');
  // The clipboard API exists only in a secure context.
  copyButton.hidden = !navigator.clipboard;
  copyButton.addEventListener('click', async () => {
    await navigator.clipboard.writeText(location.href);
    copyButton.textContent = copyButton.dataset.copiedLabel;
  });
}

const code = new URLSearchParams(location.hash.slice(1)).get('code');
if (code) {
  enableCopyButton();
  enableHandOver(code);
} else {
  document.getElementById('hand-over').hidden = true;
  document.getElementById('incomplete-link').hidden = false;
}

// A second link that opens in this tab differs only by its fragment, which does not load the page.
addEventListener('hashchange', () => location.reload());
