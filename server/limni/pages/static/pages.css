@font-face { font-family: Merriweather; font-weight: 700; font-display: swap; src: url('merriweather-700.woff2') format('woff2'); }

:root { --background: #ffffff; --surface: #f3f5f7; --text-primary: #111827; --text-secondary: #4b5563; --accent: #0b6ba8; --on-accent: #ffffff; --accent-fill: #dcecf8; --on-accent-fill: #0a5f96; }

@media (prefers-color-scheme: dark) {
  :root { --background: #111111; --surface: #1f2225; --text-primary: #ffffff; --text-secondary: #b6bdc7; --accent: #5bb8f0; --on-accent: #06283d; --accent-fill: #10303f; --on-accent-fill: #8ed2f8; }

  .banner { filter: brightness(0.8); }
}

* { box-sizing: border-box; margin: 0; }

[hidden] { display: none !important; }

body { display: flex; flex-direction: column; align-items: center; justify-content: space-between; min-height: 100svh; background: var(--background); color: var(--text-secondary); font: 1rem/1.45 Roboto, -apple-system, 'Segoe UI', Arial, sans-serif; overflow-wrap: anywhere; }

main, footer { width: 100%; }

h1 { margin-bottom: 8px; color: var(--text-primary); font: 700 1.625rem/1.3 Merriweather, Georgia, serif; }

h2 { color: var(--text-primary); font-size: 1rem; line-height: 1.35; }

ol { display: grid; gap: 4px; margin-top: 8px; padding-left: 20px; }

footer { display: flex; align-items: center; gap: 12px; padding: 20px; font-size: 0.8125rem; line-height: 1.35; }

footer img { border-radius: 9px; }

footer strong { display: block; color: var(--text-primary); }

.banner { display: block; width: 100%; height: clamp(150px, 34svh, 280px); object-fit: cover; }

.sheet { position: relative; margin-top: -24px; padding: 24px 20px; border-radius: 24px; background: var(--background); }

.overline { color: var(--accent); font-weight: 700; }

.chips { display: flex; flex-wrap: wrap; gap: 8px; margin: 12px 0 16px; padding: 0; list-style: none; }

.chips li { padding: 6px 14px; border-radius: 999px; background: var(--surface); color: var(--text-primary); font-size: 0.875rem; font-weight: 500; }

.button { display: block; width: 100%; margin-top: 20px; padding: 14px 20px; border: 0; border-radius: 12px; background: var(--accent); color: var(--on-accent); font: inherit; font-size: 1rem; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }

.button.secondary { margin-top: 16px; background: var(--accent-fill); color: var(--on-accent-fill); }

.button:active { opacity: 0.7; }

.button:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

.hint { margin-top: 8px; font-size: 0.8125rem; text-align: center; }

.card { margin-top: 24px; padding: 16px; border-radius: 16px; background: var(--surface); font-size: 0.875rem; }

@media (min-width: 520px) {
  body { justify-content: center; padding-top: 24px; background: var(--surface); }

  main, footer { max-width: 440px; }

  main { overflow: hidden; border-radius: 24px; }
}
