import { readFile } from 'node:fs/promises';

import { expect, type Browser, type Locator, type Page } from '@playwright/test';

import type { Login } from '@/dev/testLogins';

import { PREVIEW_URL } from './addresses';
import { createTranslator, type Translate } from './translate';

const DEFAULT_WIDTH = 360;
const DEFAULT_HEIGHT = 780;
const METRO_SOCKET_PATTERN = /\/(hot|message)$/;

export interface PhoneOptions {
  /** The device locale, such as `fr-SN`. */
  locale?: string;
  width?: number;
  fontScale?: number;
  /** An IANA name. The default is this machine's time zone. */
  timeZone?: string;
}

/** One install of the app: the preview in a browser context of its own. */
export class Phone {
  private constructor(
    readonly page: Page,
    /** Returns the app's string for a key, in the language that the device locale selects. */
    readonly t: Translate,
    private readonly startUrl: string,
  ) {}

  static async open(browser: Browser, options: PhoneOptions = {}): Promise<Phone> {
    const { locale = 'en', width = DEFAULT_WIDTH, fontScale = 1, timeZone } = options;
    const context = await browser.newContext({
      locale,
      timezoneId: timeZone,
      viewport: { width, height: DEFAULT_HEIGHT },
      deviceScaleFactor: 2,
    });
    // Unanswered, so that editing a file does not reload a preview that Metro serves.
    await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
    const startUrl = `${PREVIEW_URL}/?fontScale=${fontScale}`;
    const phone = new Phone(await context.newPage(), createTranslator(locale), startUrl);
    await phone.restart();
    return phone;
  }

  /** Starts the app again with its stored data. The browser must be online to load it. */
  async restart(): Promise<void> {
    await this.page.goto(this.startUrl);
  }

  goOffline(): Promise<void> {
    return this.page.context().setOffline(true);
  }

  goOnline(): Promise<void> {
    return this.page.context().setOffline(false);
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Returns the list row or banner whose text contains `text`. */
  getRow(text: string): Locator {
    return this.page.getByRole('button', { name: text });
  }

  /** Ignores the screens beneath the current one, which stay in the document. */
  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Ignores the screens beneath the current one, which stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async chooseOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name }).click();
  }

  async pressInDialog(name: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async goBack(): Promise<void> {
    await this.getButton(this.t('common.back')).click();
  }

  /** Starts the app from a `hodi://` link. The preview reads the link's path from the page's address. */
  async openLink(link: string): Promise<void> {
    const linkPath = link.replace('hodi://', '/');
    await this.page.addInitScript((url) => history.replaceState(null, '', url), linkPath);
    await this.restart();
  }

  /** Runs `action`, and returns the text of the file that it shares. The preview downloads shared files. */
  async readSharedFile(action: () => Promise<void>): Promise<string> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return readFile(await download.path(), 'utf8');
  }

  /** Goes from Welcome through the sign-in form, and returns after the first download. */
  async signIn({ email, password }: Login): Promise<void> {
    await this.getButton(this.t('common.continue')).click();
    await this.getField(this.t('auth.email')).fill(email);
    await this.getField(this.t('auth.password')).fill(password);
    await Promise.all([this.waitForPull(), this.getButton(this.t('auth.signIn')).click()]);
    await expect(this.page.getByRole('tablist').first()).toBeVisible();
  }

  /** Resolves at the last page of the next successful pull. Call it before the action that causes one. */
  async waitForPull(): Promise<void> {
    await this.page.waitForResponse(
      async (response) =>
        response.url().includes('/sync/pull') &&
        response.request().method() === 'GET' &&
        response.ok() &&
        !(await response.json()).hasMore,
    );
  }

  async setHeight(height = DEFAULT_HEIGHT): Promise<void> {
    await this.page.setViewportSize({ width: this.page.viewportSize()?.width ?? DEFAULT_WIDTH, height });
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
