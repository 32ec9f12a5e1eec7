/**
 * Runs in the page. Lists the text that is cut off or drawn over other text. A name may end in an
 * ellipsis, but a figure may not.
 */
export function findSpoiledText() {
  const SLACK = 2;
  const FIGURE = /^[^\p{L}]*\d[^\p{L}]*\p{L}{0,2}$/u;
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = [];

  /** The part of a word that shows. What a scroller hides can be reached, so it is no fault. */
  function visiblePart(node, { left, top, right, bottom }) {
    const scrolls = { x: false, y: false };
    for (let box = node.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY, textOverflow, webkitLineClamp } = getComputedStyle(box);
      if (overflowX === 'visible' && overflowY === 'visible') continue;
      const edge = box.getBoundingClientRect();
      // A statement's head is moved by the scroller under it.
      scrolls.x ||= /auto|scroll/.test(overflowX) || box.dataset.testid === 'statement-head';
      scrolls.y ||= /auto|scroll/.test(overflowY);
      const cut =
        (!scrolls.x && (left < edge.left - SLACK || right > edge.right + SLACK)) ||
        (!scrolls.y && (top < edge.top - SLACK || bottom > edge.bottom + SLACK));
      const elided = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
      if (cut && (!elided || FIGURE.test(box.textContent))) faults.push(`cut: ${node.data}`);
      left = Math.max(left, edge.left);
      top = Math.max(top, edge.top);
      right = Math.min(right, edge.right);
      bottom = Math.min(bottom, edge.bottom);
      if (right <= left || bottom <= top) return null;
    }
    return { left, top, right, bottom };
  }

  const drawn = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const shown = node.parentElement.checkVisibility({
      checkOpacity: true,
      checkVisibilityCSS: true,
    });
    if (!shown || node.parentElement.closest('[aria-hidden="true"]')) continue;
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const [start] = range.getClientRects();
      const part = start && visiblePart(node, start);
      if (part) drawn.push({ node, ...part });
    }
  }

  for (const [index, a] of drawn.entries()) {
    for (const b of drawn.slice(0, index)) {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (a.node !== b.node && across > SLACK && down > 2 * SLACK) {
        faults.push(`overlap: ${b.node.data} / ${a.node.data}`);
      }
    }
  }
  return [...new Set(faults)];
}
