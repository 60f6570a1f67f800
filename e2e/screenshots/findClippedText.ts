import type { Page } from '@playwright/test';

/**
 * Returns the visible texts that are truncated, cut off by a container or the screen edge, or that
 * overflow a bordered or filled box. Text that can be scrolled into view does not count.
 */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 2;
    // A font's glyph box may be taller than its line box.
    const VERTICAL_TOLERANCE_PX = 5;
    const problems: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      const text = node.textContent?.trim() ?? '';
      if (!element || !/[\p{L}\p{N}]/u.test(text)) continue;
      if (element.closest('[aria-hidden="true"], [inert], option')) continue;
      if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;

      const range = document.createRange();
      range.selectNodeContents(node);
      const textBox = range.getBoundingClientRect();
      let scrollsHorizontally = false;
      let scrollsVertically = false;

      for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
        const style = getComputedStyle(ancestor);
        scrollsHorizontally ||= ['auto', 'scroll'].includes(style.overflowX);
        scrollsVertically ||= ['auto', 'scroll'].includes(style.overflowY);
        const isBoundary =
          style.overflow !== 'visible' ||
          style.backgroundColor !== 'rgba(0, 0, 0, 0)' ||
          parseFloat(style.borderLeftWidth) > 0;
        if (!isBoundary || style.display === 'contents') continue;

        const box = ancestor.getBoundingClientRect();
        const horizontalExcess = Math.max(box.left - textBox.left, textBox.right - box.right);
        const verticalExcess = Math.max(box.top - textBox.top, textBox.bottom - box.bottom);
        if (!scrollsHorizontally && horizontalExcess > TOLERANCE_PX) {
          problems.push(`"${text}" is ${Math.round(horizontalExcess)} px too wide`);
          break;
        }
        if (!scrollsVertically && verticalExcess > VERTICAL_TOLERANCE_PX) {
          problems.push(`"${text}" is ${Math.round(verticalExcess)} px too tall`);
          break;
        }
      }
    }
    return problems;
  });
}

/** Returns the visible placeholders that are wider than their input, which cannot wrap them. */
export function findClippedPlaceholders(page: Page): Promise<string[]> {
  return page
    .locator('input:placeholder-shown')
    .filter({ visible: true })
    .evaluateAll((inputs: HTMLInputElement[]) =>
      inputs.flatMap((input) => {
        const style = getComputedStyle(input);
        const context = document.createElement('canvas').getContext('2d')!;
        context.font = `${style.fontSize} ${style.fontFamily}`;
        const contentWidth =
          input.clientWidth - parseFloat(style.paddingLeft) - parseFloat(style.paddingRight);
        return context.measureText(input.placeholder).width > contentWidth ? [input.placeholder] : [];
      }),
    );
}
