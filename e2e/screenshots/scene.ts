import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '@/dev/backend/paths';
import { TEST_LOGINS, type TestUser } from '@/dev/testLogins';
import { expect, test } from '@/e2e/support/fixtures';
import type { Phone } from '@/e2e/support/Phone';

import { findBrokenWords } from './findBrokenWords';
import { findClippedPlaceholders, findClippedText } from './findClippedText';
import { SCREENSHOT_SETTINGS } from './settings';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** expo-checkbox renders this input only in a browser. The labelled card around it is the control. */
const DECORATIVE_CHECKBOX = '[aria-hidden="true"]:has(> * > input[type="checkbox"])';
/** Concerns a browser's keyboard focus. A phone's screen reader scrolls any scroll view. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
const STABILITY_IMAGE_OPTIONS = { scale: 'css', type: 'jpeg' } as const;
const STABILITY_INTERVAL_MS = 300;
const MAX_STABILITY_ATTEMPTS = 10;

export interface SceneContext {
  phone: Phone;
  page: Page;
  t: Phone['t'];
  /** Writes `<name>.png` and checks the screen. With `height`, the phone is that tall for this picture. */
  capture: (name: string, options?: { height?: number }) => Promise<void>;
}

/** Returns once two successive pictures are equal. A spinner never settles, hence the attempt limit. */
async function waitForStableScreen(page: Page): Promise<void> {
  let previousImage = await page.screenshot(STABILITY_IMAGE_OPTIONS);
  for (let attempt = 0; attempt < MAX_STABILITY_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const image = await page.screenshot(STABILITY_IMAGE_OPTIONS);
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .exclude(DECORATIVE_CHECKBOX)
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

async function captureScreen(page: Page, name: string): Promise<void> {
  await waitForStableScreen(page);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name, `${name}.png`),
  });
  expect.soft(await findClippedText(page), `Clipped text in ${name}`).toEqual([]);
  expect.soft(await findClippedPlaceholders(page), `Clipped placeholders in ${name}`).toEqual([]);
  expect.soft(await findBrokenWords(page), `Broken words in ${name}`).toEqual([]);
  if (SCREENSHOT_SETTINGS.runsAccessibilityScan) {
    expect.soft(await findAccessibilityViolations(page), `Accessibility violations in ${name}`).toEqual([]);
  }
}

/**
 * Declares steps through the app that capture screens, in every configured language and width.
 * `user` is signed in and synced first; with `null` the scene starts on Welcome.
 * Scenes share the demo data, so one that saves a record calls `phone.goOffline()` before it.
 */
export function defineScene(
  title: string,
  user: TestUser | null,
  runSteps: (context: SceneContext) => Promise<void>,
): void {
  test(title, async ({ openPhone, locale, viewport }) => {
    const phone = await openPhone({
      locale,
      width: viewport?.width,
      fontScale: SCREENSHOT_SETTINGS.fontScale,
    });
    const { page, t } = phone;
    if (user) await phone.signIn(TEST_LOGINS[user]);

    async function capture(name: string, { height }: { height?: number } = {}): Promise<void> {
      await phone.setHeight(height);
      await captureScreen(page, name);
      await phone.setHeight();
    }
    await runSteps({ phone, page, t, capture });
  });
}
