// Loaded in <head> without `defer`, so that the first paint has the system's colour scheme.
const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

function applyColorScheme() {
  document.documentElement.dataset.bsTheme = darkSchemeQuery.matches ? 'dark' : 'light';
}

darkSchemeQuery.addEventListener('change', applyColorScheme);
applyColorScheme();
