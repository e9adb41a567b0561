// A browser has no system text size. These functions emulate a phone's in the preview.
import type { Page } from '@playwright/test';

/** Makes `useWindowDimensions` return `fontScale`, which react-native-web fixes at 1. */
export async function reportFontScale(page: Page, fontScale: number) {
  await page.route(/\/index(\.bundle|-\w+\.js)/, async (route) => {
    const response = await route.fetch();
    const script = await response.text();
    await route.fulfill({
      response,
      body: script.replace(/fontScale: ?1,/g, `fontScale:${fontScale},`),
    });
  });
}

/** Runs in the page. Scales each text, within the limits that its React props set. */
export function scaleTexts(fontScale: number) {
  function findProp(element: Element, name: string) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
    return fiber?.memoizedProps[name];
  }

  const selector = ':is([dir=auto], [dir=auto] span, input):not([data-scaled])';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    if (findProp(element, 'allowFontScaling') === false) continue;
    const scale = Math.min(fontScale, findProp(element, 'maxFontSizeMultiplier') ?? fontScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    element.dataset.scaled = '';
  }
}
