import { expect, test } from '@playwright/test';

import { findClippedText } from './screenshots/findClippedText';

const TEXT = 'Blood pressure is very high';

const CLIPPING_STYLES = {
  'truncated with an ellipsis': 'overflow: hidden; white-space: nowrap; text-overflow: ellipsis',
  'cut off by a fixed height': 'overflow: hidden; height: 20px',
  'overflowing a filled box': 'white-space: nowrap; background: pink',
};

const FITTING_STYLES = {
  'wrapped onto more lines': 'overflow: hidden',
  'inside a scrollable row': 'overflow-x: auto; white-space: nowrap',
};

for (const [description, style] of Object.entries(CLIPPING_STYLES)) {
  test(`text ${description} is reported as clipped`, async ({ page }) => {
    await page.setContent(`<div style="width: 90px; ${style}">${TEXT}</div>`);

    expect(await findClippedText(page)).toEqual([expect.stringContaining(TEXT)]);
  });
}

for (const [description, style] of Object.entries(FITTING_STYLES)) {
  test(`text ${description} is not reported as clipped`, async ({ page }) => {
    await page.setContent(`<div style="width: 90px; ${style}">${TEXT}</div>`);

    expect(await findClippedText(page)).toEqual([]);
  });
}
