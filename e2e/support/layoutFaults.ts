import type { Page } from '@playwright/test';

const CONTROLS =
  ['button', 'tab', 'radio', 'switch', 'slider', 'menuitem', 'link']
    .map(role => `[role=${role}]`)
    .join() + ', input, textarea';

export const findSmallTargets = (page: Page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map(
          control =>
            `${control.ariaLabel} is ${control.offsetWidth}×${control.offsetHeight}`,
        ),
    );

/** Text that runs out of its box, or breaks in the middle of a word. A deliberate ellipsis, or a row that scrolls, is neither. */
export const findClippedText = (page: Page) =>
  page.evaluate(() => {
    const faults: string[] = [];
    for (const text of document.querySelectorAll<HTMLElement>(
      '[dir=auto]:not(input, textarea, [aria-hidden=true] *, [aria-hidden=true], [inert] *)',
    )) {
      if (
        !text.textContent ||
        !text.checkVisibility({ visibilityProperty: true })
      )
        continue;
      const range = document.createRange();
      const words =
        text.firstChild instanceof Text
          ? text.firstChild.data.matchAll(/\b[a-z]{2,12}\b/gi)
          : [];
      for (const { 0: word, index } of words) {
        range.setStart(text.firstChild!, index);
        range.setEnd(text.firstChild!, index + word.length);
        const [first, ...rest] = range.getClientRects();
        if (rest.some(part => part.top > first!.bottom - part.height / 2))
          faults.push(`${word} is broken`);
      }

      // Spaces hang past the end of a line, so only a single line can be measured by its letters.
      range.selectNodeContents(text);
      const isCutOnPurpose = getComputedStyle(text).overflowX !== 'visible';
      const { left, right } = (
        isCutOnPurpose || range.getClientRects().length > 1 ? text : range
      ).getBoundingClientRect();

      for (let box: HTMLElement | null = text; box; box = box.parentElement) {
        const style = getComputedStyle(box);
        if (style.overflowX === 'auto' || style.overflowX === 'scroll') break;
        const frame = box.getBoundingClientRect();
        if (
          style.display !== 'contents' &&
          (left < frame.left - 3 || right > frame.right + 3)
        ) {
          faults.push(text.textContent.slice(0, 40));
          break;
        }
      }
    }
    return faults;
  });
