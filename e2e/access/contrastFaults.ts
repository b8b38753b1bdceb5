/** Text under 4.5:1. Unlike axe, it allows large text no less, and can judge a name on the wheel. */
export const contrastFaults = (page) =>
  page.locator('#root :is([dir], span, input, textarea):visible').evaluateAll((elements) => {
    const paint = (below, color, opacity = 1) => {
      const [red, green, blue, alpha = 1] = color.match(/[\d.]+/g).map(Number);
      const cover = alpha * opacity;
      return [red, green, blue].map((value, index) => value * cover + below[index] * (1 - cover));
    };
    const luminance = (channels) =>
      channels
        .map((value) => value / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
        .reduce((sum, value, index) => sum + value * [0.2126, 0.7152, 0.0722][index], 0);

    const shapesUnder = (slice) => {
      const wheel = slice.closest('[data-testid=wheel]');
      const index = [...wheel.querySelectorAll('[data-testid=wheel-slice]')].indexOf(slice);
      return [wheel.querySelector('circle'), wheel.querySelectorAll('path')[index]];
    };
    const groundOf = (element) => {
      if (!element) return [255, 255, 255];
      const below = groundOf(element.parentElement);
      if (element.dataset.testid !== 'wheel-slice')
        return paint(below, getComputedStyle(element).backgroundColor);
      return shapesUnder(element)
        .map((shape) => getComputedStyle(shape))
        .reduce((ground, {fill, fillOpacity}) => paint(ground, fill, Number(fillOpacity)), below);
    };

    return elements.flatMap((element) => {
      const {color, fontFamily} = getComputedStyle(element);
      const text = element.value ?? element.textContent;
      if (!text || fontFamily.includes('icons') || element.closest('[aria-disabled=true]'))
        return [];
      const ground = groundOf(element);
      const levels = [ground, paint(ground, color)].map((one) => luminance(one) + 0.05);
      const ratio = Math.max(...levels) / Math.min(...levels);
      return ratio < 4.5 ? `"${text.slice(0, 40)}" has a contrast of ${ratio.toFixed(2)}` : [];
    });
  });
