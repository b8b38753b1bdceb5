/** Text that is cut off, spills out of its box, breaks inside a word or lies on other text. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const SLACK = 1.5;
    const AXES = [
      {from: 'left', to: 'right', overflow: 'overflowX'},
      {from: 'top', to: 'bottom', overflow: 'overflowY'},
    ];
    const faults = [];
    const scrolls = (element, {overflow}) =>
      /auto|scroll/.test(getComputedStyle(element)[overflow]);
    const ancestry = (element) => (element ? [element, ...ancestry(element.parentElement)] : []);
    const rectsOf = (node, start = 0, end = node.length) => {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter(({width}) => width > 0);
    };

    /** The box of each word's letters, without the spacing of its line. */
    const wordsOf = (node, report) => {
      const half = parseFloat(getComputedStyle(node.parentElement).fontSize) * 0.4;
      return [...node.data.matchAll(/[^\s-]+/g)].flatMap(({0: word, index}) => {
        const rects = rectsOf(node, index, index + word.length);
        if (rects.length > 1 && /^[\p{L}\d:]+\p{P}?$/u.test(word))
          report(`breaks inside "${word}"`);
        return rects.map(({left, right, y, height}) => {
          const middle = y + height / 2;
          return {left, right, top: middle - half, bottom: middle + half};
        });
      });
    };

    const checkFit = (element, words, report) => {
      for (const axis of AXES) {
        let floats = false;
        for (const box of ancestry(element)) {
          if (scrolls(box, axis)) break;
          const {display, position, [axis.overflow]: overflow} = getComputedStyle(box);
          const edges = box.getBoundingClientRect();
          const outside = (word) =>
            word[axis.from] < edges[axis.from] - SLACK || word[axis.to] > edges[axis.to] + SLACK;
          const clips = overflow !== 'visible';
          if (!/^(inline|contents)$/.test(display) && (clips || !floats) && words.some(outside)) {
            report(`${clips ? 'is cut off' : 'spills out'} (${axis.from} or ${axis.to})`);
            break;
          }
          floats ||= position === 'absolute';
        }
      }
    };

    const common = (one, other) => ({
      left: Math.max(one.left, other.left),
      right: Math.min(one.right, other.right),
      top: Math.max(one.top, other.top),
      bottom: Math.min(one.bottom, other.bottom),
    });
    const hasArea = (box) => AXES.every(({from, to}) => box[to] - box[from] > SLACK);
    const partSeenFrom = (other, text, word) =>
      text.scrollers
        .filter((scroller) => !other.scrollers.includes(scroller))
        .reduce((part, scroller) => common(part, scroller.getBoundingClientRect()), word);
    const overlap = (one, other) =>
      one.layer === other.layer &&
      one.words.some((a) =>
        other.words.some(
          (b) =>
            hasArea(common(a, b)) &&
            hasArea(common(partSeenFrom(other, one, a), partSeenFrom(one, other, b))),
        ),
      );

    const texts = [];
    const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement;
      const isIcon = getComputedStyle(element).fontFamily.includes('icons');
      const isShown = element.checkVisibility({opacityProperty: true, visibilityProperty: true});
      if (!isShown || isIcon || element.closest('textarea')) continue;
      // A screen that is not in front is hidden as a whole.
      if (element.closest('[aria-hidden=true]')?.querySelector('[role=main]')) continue;
      // It is cut to one line on purpose.
      if (element.closest('[data-testid=next-step]')) continue;

      const name = `"${node.data.trim().slice(0, 40)}"`;
      const report = (fault) => faults.push(`${name} ${fault}`);
      const words = wordsOf(node, report);
      // A turned slice has no upright boxes to compare.
      if (element.closest('[data-testid=wheel-slice]')) {
        const room = Math.min(element.clientHeight, element.parentElement.clientHeight);
        if (element.scrollHeight > room + 2 * SLACK) report('is cut off on its slice');
        continue;
      }
      checkFit(element, words, report);
      const scrollers = ancestry(element).filter((box) => AXES.some((axis) => scrolls(box, axis)));
      if (scrollers.some(({clientHeight}) => clientHeight < 44)) report('has no room to scroll in');
      // These lie over the screen on purpose.
      const layer = element.closest(
        '[role=dialog], [data-testid=alarm], [aria-live]:not([role=main] *)',
      );
      texts.push({name, words, scrollers, layer});
    }
    texts.forEach((one, index) =>
      texts
        .slice(index + 1)
        .filter((other) => overlap(one, other))
        .forEach((other) => faults.push(`${one.name} overlaps ${other.name}`)),
    );
    return faults;
  });
