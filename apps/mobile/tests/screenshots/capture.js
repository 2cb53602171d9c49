import { join } from 'node:path';

const OUTPUT_DIRECTORY = join(__dirname, '../../../../screenshots');
const LAYOUT_DELAY_MS = 250;

// Ordered to end on the default viewport and theme, so that a test can carry on afterwards.
const VARIANTS = [
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
];

function scrollPage(page, fraction) {
  return page.evaluate((scrollFraction) => {
    for (const element of document.querySelectorAll('div')) {
      if (/auto|scroll/.test(getComputedStyle(element).overflowY)) {
        element.scrollTop = (element.scrollHeight - element.clientHeight) * scrollFraction;
      }
    }
  }, fraction);
}

/**
 * Saves `screenshots/<theme>-<width>/<name>.png` for each theme and phone size. `scrollFraction`
 * scrolls the content first, from 0 (top) to 1 (end).
 */
export async function captureScreen(page, name, { scrollFraction } = {}) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    if (scrollFraction !== undefined) await scrollPage(page, scrollFraction);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${colorScheme}-${width}`, `${name}.png`),
    });
  }
}
