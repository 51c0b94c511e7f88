/**
 * Runs in the page. Returns the words and sums that are cut in two, and the text that leaves the screen.
 * A break at a soft hyphen is no fault.
 */
export function findLayoutFaults() {
  const wordOrSum = /\p{L}{2,}|\d[\d\u00A0.,]*\u00A0₽/gu;
  const faults: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    // Text with a line limit ends in an ellipsis on purpose, and a link has no place to break.
    const { webkitLineClamp, textOverflow } = getComputedStyle(element);
    if (webkitLineClamp !== 'none' || textOverflow === 'ellipsis') continue;
    if (element.closest('[role="link"]')) continue;
    for (const { 0: text, index } of node.textContent!.matchAll(wordOrSum)) {
      const [first, last] = [index, index + text.length - 1].map((offset) => {
        const range = new Range();
        range.setStart(node, offset);
        range.setEnd(node, offset + 1);
        // After a soft hyphen, the first rectangle is the hyphen on the previous line.
        return [...range.getClientRects()].at(-1);
      });
      if (!first || !last) continue;
      if (last.top - first.top > first.height / 2) faults.push(`split: ${text}`);
      if (first.left < 0 || last.right > window.innerWidth) faults.push(`off screen: ${text}`);
    }
  }
  return faults;
}
