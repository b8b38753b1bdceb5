import {WORDS} from '../support/app';
import {settle} from './settle';

/** Doubles every font size and line height now on the page, as a phone at 200% text size does. */
export const doubleText = async (page) => {
  await page.evaluate(
    (nowLabels) => {
      const growth = (element, {fontFamily}) => {
        if (fontFamily.includes('icons') || element.closest('[data-testid=wheel-slice]')) return 1;
        const isTabLabel = element.closest('[role=navigation]');
        return isTabLabel || nowLabels.includes(element.textContent) ? 1.3 : 2;
      };
      const rule = document.getElementById('large-text') ?? document.createElement('style');
      rule.id = 'large-text';
      rule.textContent = '';
      document.head.append(rule);

      const sizes = [...document.querySelectorAll('#root :is([dir], input, textarea)')].map(
        (element) => {
          const style = getComputedStyle(element);
          const grow = (size) =>
            size === 'normal' ? size : `${parseFloat(size) * growth(element, style)}px`;
          return {element, size: grow(style.fontSize), line: grow(style.lineHeight)};
        },
      );
      for (const {element, size, line} of sizes) {
        element.style.setProperty('--size', size);
        element.style.setProperty('--line', line);
      }
      rule.textContent = `[style*="--size"] {
      font-size: var(--size) !important;
      line-height: var(--line) !important;
    }`;
    },
    Object.values(WORDS).map(({home}) => home.now),
  );
  await settle(page);
};
