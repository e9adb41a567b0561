/* Limni's fonts and colour tokens, and their mapping to Bootstrap's variables. */

@font-face {
  font-family: Merriweather;
  font-weight: 700;
  src: url('../fonts/merriweather-700.woff2') format('woff2');
}

@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('../fonts/roboto-400.woff2') format('woff2');
}

@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url('../fonts/roboto-500.woff2') format('woff2');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url('../fonts/roboto-700.woff2') format('woff2');
}

:root {
  --page: #f3f5f7;
  --panel: #ffffff;
  --inset: #f3f5f7;
  --separator: #e5e7eb;
  --control-border: #8a93a0;
  --text: #111827;
  --text-secondary: #4b5563;
  --accent: #0b6ba8;
  --accent-rgb: 11, 107, 168;
  --accent-hover: #095a8e;
  --accent-soft: #e2f0fa;
  --on-accent: #ffffff;
  --sidebar: #06283d;
  --sidebar-text: #c3d6e3;
  --sidebar-accent: #5bb8f0;
  --good: #15803d;
  --good-soft: #dcf5e3;
  --good-text: #12652f;
  --caution: #f59014;
  --caution-soft: #ffedd5;
  --caution-text: #8f4200;
  --danger: #d42a2a;
  --danger-hover: #a81c1c;
  --danger-soft: #fde3e3;
  --danger-text: #a81c1c;
  --neutral: #6b7280;
  --neutral-soft: #e5e7eb;
  --neutral-text: #4b5563;
  --title-font: Merriweather, Georgia, serif;
  --target-size: 2.75rem;
}

:root[data-bs-theme='dark'] {
  --page: #111111;
  --panel: #1f2225;
  --inset: #17191b;
  --separator: #33373c;
  --control-border: #6f7782;
  --text: #ffffff;
  --text-secondary: #b6bdc7;
  --accent: #5bb8f0;
  --accent-rgb: 91, 184, 240;
  --accent-hover: #86ccf5;
  --accent-soft: #12303f;
  --on-accent: #06283d;
  --sidebar: #0a1a25;
  --good-soft: #12321e;
  --good-text: #86efac;
  --caution-soft: #3d2608;
  --caution-text: #fdba74;
  --danger-soft: #431616;
  --danger-text: #fca5a5;
  --neutral-soft: #33373c;
  --neutral-text: #d1d5db;
}

:root {
  --bs-body-font-family: Roboto, system-ui, sans-serif;
  --bs-body-bg: var(--panel);
  --bs-body-color: var(--text);
  --bs-emphasis-color: var(--text);
  --bs-secondary-color: var(--text-secondary);
  --bs-secondary-bg: var(--neutral-soft);
  --bs-tertiary-bg: var(--inset);
  --bs-border-color: var(--separator);
  --bs-border-radius: 0.75rem;
  --bs-link-color: var(--accent);
  --bs-link-hover-color: var(--accent-hover);
  --bs-link-color-rgb: var(--accent-rgb);
  --bs-link-hover-color-rgb: var(--accent-rgb);
  --bs-code-color: var(--text);
  --bs-form-invalid-color: var(--danger-text);
  --bs-form-invalid-border-color: var(--danger-text);
}

/* A tone class gives a chip, badge, notice or band its three colours. */

.tone-good {
  --tone: var(--good);
  --tone-soft: var(--good-soft);
  --tone-text: var(--good-text);
}

.tone-caution {
  --tone: var(--caution);
  --tone-soft: var(--caution-soft);
  --tone-text: var(--caution-text);
}

.tone-danger {
  --tone: var(--danger);
  --tone-soft: var(--danger-soft);
  --tone-text: var(--danger-text);
}

.tone-neutral {
  --tone: var(--neutral);
  --tone-soft: var(--neutral-soft);
  --tone-text: var(--neutral-text);
}

.tone-accent {
  --tone: var(--accent);
  --tone-soft: var(--accent-soft);
  --tone-text: var(--accent);
}

body {
  background: var(--page);
  overflow-wrap: anywhere;
}

h1,
h2 {
  margin: 0;
  font-family: var(--title-font);
  font-weight: 700;
  line-height: 1.3;
}

h1 {
  font-size: 1.625rem;
}

h2 {
  font-size: 1.125rem;
}

h3 {
  margin: 0;
  font-size: 1rem;
  font-weight: 700;
  line-height: 1.5;
}

a {
  text-underline-offset: 0.2em;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
