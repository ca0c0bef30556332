/**
 * Returns a description of each text that is clipped, broken inside a word, or overlapping other
 * text. It runs in the page, so it is self-contained. Only the topmost sheet or screen is checked.
 */
export function findTextLayoutProblems(): string[] {
  const TOLERANCE_PX = 1.5;
  /** A line box includes empty space above and below the glyphs. */
  const VERTICAL_INSET_RATIO = 0.2;
  const phone = document.querySelector('.phone');
  const problems: string[] = [];

  function isScrollContainer(element: Element) {
    return /auto|scroll/.test(getComputedStyle(element).overflowY);
  }

  function listAncestors(element: Element): Element[] {
    return element === phone ? [phone] : [element, ...listAncestors(element.parentElement)];
  }

  function listWords(root: Element) {
    const words = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement;
      const isVisible = element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      });
      // The rolling digits of the countdown are clipped by design.
      if (!isVisible || element.closest('[role=timer], textarea')) continue;
      // An inactive screen is hidden from screen readers, and so is decorative text in a row.
      const hiddenAncestor = element.closest('[aria-hidden=true]');
      if (hiddenAncestor?.querySelector('[role=heading]')) continue;

      for (const match of node.textContent.matchAll(/\S*:\/\/\S+|[^\s\-/–—]+/g)) {
        const range = document.createRange();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const rects = [...range.getClientRects()].map(({ left, right, top, bottom, height }) => ({
          left,
          right,
          top: top + height * VERTICAL_INSET_RATIO,
          bottom: bottom - height * VERTICAL_INSET_RATIO,
        }));
        const ancestors = listAncestors(element);
        words.push({
          text: match[0],
          isUrl: match[0].includes('://'),
          node,
          rects,
          ancestors,
          scroller: ancestors.find(isScrollContainer),
        });
      }
    }
    return words;
  }

  function isClipped({ rects, ancestors, scroller }) {
    const scrollerIndex = scroller ? ancestors.indexOf(scroller) : Infinity;
    return ancestors.some((ancestor, index) => {
      const style = getComputedStyle(ancestor);
      const hasFill = style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (style.display === 'inline' || (style.overflowX === 'visible' && !hasFill)) return false;
      const bounds = ancestor.getBoundingClientRect();
      return rects.some(
        (rect) =>
          Math.max(bounds.left - rect.left, rect.right - bounds.right) > TOLERANCE_PX ||
          (index < scrollerIndex &&
            Math.max(bounds.top - rect.top, rect.bottom - bounds.bottom) > TOLERANCE_PX),
      );
    });
  }

  function isOverlapping(first, second) {
    if (first.node === second.node || first.scroller !== second.scroller) return false;
    return first.rects.some((firstRect) =>
      second.rects.some(
        (secondRect) =>
          Math.min(firstRect.right, secondRect.right) - Math.max(firstRect.left, secondRect.left) >
            TOLERANCE_PX &&
          Math.min(firstRect.bottom, secondRect.bottom) - Math.max(firstRect.top, secondRect.top) >
            TOLERANCE_PX,
      ),
    );
  }

  const root =
    phone.querySelector('[role=status]') ??
    phone.querySelector('[role=dialog]:not([aria-hidden=true])') ??
    phone;
  const words = listWords(root);
  if (words.length === 0) problems.push('no text found');

  words.forEach((word, index) => {
    if (isClipped(word)) problems.push(`clipped: "${word.text}"`);
    if (!word.isUrl && word.rects.at(-1)?.top > word.rects[0]?.bottom) {
      problems.push(`broken word: "${word.text}"`);
    }
    for (const otherWord of words.slice(index + 1)) {
      if (isOverlapping(word, otherWord)) {
        problems.push(`overlap: "${word.text}", "${otherWord.text}"`);
      }
    }
  });
  return [...new Set(problems)];
}
