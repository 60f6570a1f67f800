import type { Page } from '@playwright/test';

/** Returns the visible words that wrap in the middle, because their box is narrower than the word. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const WORD_PATTERN = /[\p{L}\p{M}]{2,}/gu;
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.parentElement?.closest('[aria-hidden="true"], [inert]')) continue;
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(WORD_PATTERN)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set(Array.from(range.getClientRects(), (box) => box.top));
        if (lineTops.size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}
