import {settle} from './settle';

export const restoreText = (page) =>
  page.evaluate(() => document.getElementById('large-text')?.remove());

/** Doubles every font size and line height now on the page, as a phone at 200% text size does. */
export const doubleText = async (page) => {
  const grow = async () => {
    await page.evaluate(() => {
      document.getElementById('large-text')?.remove();
      // A browser is not told of the limits that a phone obeys, so they are read from React.
      const growth = (element) => {
        const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
        for (let fiber = element[key]; fiber; fiber = fiber.return) {
          const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
          if (allowFontScaling === false) return 1;
          if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, 2);
        }
        return 2;
      };
      const texts = [...document.querySelectorAll('#root :is([dir], span, input, textarea)')];
      const sizes = texts.map((element) => {
        const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
        const factor = fontFamily.includes('icons') ? 1 : growth(element);
        const grown = (size) => (size === 'normal' ? size : `${parseFloat(size) * factor}px`);
        return {element, size: grown(fontSize), line: grown(lineHeight)};
      });
      for (const {element, size, line} of sizes) {
        element.style.setProperty('--size', size);
        element.style.setProperty('--line', line);
      }
      const rule = document.head.appendChild(document.createElement('style'));
      rule.id = 'large-text';
      rule.textContent = `[style*="--size"] {
        font-size: var(--size) !important;
        line-height: var(--line) !important;
      }`;
    });
    await settle(page);
  };
  await grow();
  // A screen that makes way for large text draws some of it anew.
  if ((await page.locator('#root [dir]:not([style*="--size"])').count()) > 0) await grow();
};
