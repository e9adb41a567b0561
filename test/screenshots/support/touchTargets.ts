/** Runs in the page. Describes each visible control that is narrower or shorter than `minSize`. */
export function listSmallTargets(minSize: number) {
  const roles = ['button', 'link', 'radio', 'slider', 'switch', 'tab'];
  const selector = ['button', 'input', ...roles.map((role) => `[role=${role}]`)].join();

  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => control.checkVisibility())
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `${ariaLabel ?? textContent}: ${offsetWidth} x ${offsetHeight}`,
    );
}
