export type ClippedText = { text: string; cause: string };

/** Runs in the page. Returns the visible text that is cut off, leaves the window sideways, or wraps inside a word. */
export function findClippedText(): ClippedText[] {
  const tolerancePx = 1;

  function createRange(node: Text, start: number, end: number): Range {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  /** Returns the boxes that clip `element` on one axis, up to the first ancestor that scrolls on that axis. */
  function listClipRects(element: Element | null, property: 'overflowX' | 'overflowY'): DOMRect[] {
    if (element === null) return [new DOMRect(0, 0, innerWidth, innerHeight)];
    const overflow = getComputedStyle(element)[property];
    if (overflow === 'auto' || overflow === 'scroll') return [];
    const ancestorRects = listClipRects(element.parentElement, property);
    return overflow === 'visible' ? ancestorRects : [element.getBoundingClientRect(), ...ancestorRects];
  }

  function findCause(node: Text, element: Element): string | null {
    const { left, right, top, bottom } = createRange(node, 0, node.data.trimEnd().length).getBoundingClientRect();
    // A virtualised list parks its unused rows far above the window.
    if (bottom < -100_000) return null;

    const isClippedHorizontally = listClipRects(element, 'overflowX').some(
      (clip) => left < clip.left - tolerancePx || right > clip.right + tolerancePx,
    );
    if (isClippedHorizontally) return 'clipped horizontally';

    // The text's box includes the font's empty ascent and descent.
    const leadingPx = parseFloat(getComputedStyle(element).fontSize) / 4;
    const isClippedVertically = listClipRects(element, 'overflowY').some(
      (clip) => top + leadingPx < clip.top || bottom - leadingPx > clip.bottom,
    );
    if (isClippedVertically) return 'clipped vertically';

    // A run of over 20 characters is user input that has to wrap somewhere.
    const words = [...node.data.matchAll(/[\p{Script=Latin}\d:]+/gu)].filter(([word]) => word.length <= 20);
    const isWordBroken = words.some(
      ({ 0: word, index }) => createRange(node, index, index + word.length).getClientRects().length > 1,
    );
    return isWordBroken ? 'wrapped inside a word' : null;
  }

  const clippedTexts: ClippedText[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    const isVisible = element?.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!element || !isVisible || element.closest('[inert]') || node.data.trim() === '') continue;

    const cause = findCause(node, element);
    if (cause !== null) clippedTexts.push({ text: node.data, cause });
  }
  return clippedTexts;
}
