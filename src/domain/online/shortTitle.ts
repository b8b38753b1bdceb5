const LONGEST_SHORT_TITLE = 24;

const LOOSE_END = /(?:(?: (?:with|and|in|on|of|a|an|the|for|de|à|la|&))|[\s,:;(/–-])+$/i;

/** The title, or as many of its words as fit a slice of the wheel. */
export const shortTitleOf = (title: string): string => {
  if (title.length <= LONGEST_SHORT_TITLE) return title;
  const head = title.slice(0, LONGEST_SHORT_TITLE + 1);
  const words = head
    .slice(0, Math.max(0, head.lastIndexOf(' ')))
    .replace(/\([^)]*$/, '')
    .replace(LOOSE_END, '');
  // A cut inside a word must not split an emoji either.
  return words || `${head.slice(0, LONGEST_SHORT_TITLE - 1).replace(/[\ud800-\udbff]$/, '')}…`;
};
