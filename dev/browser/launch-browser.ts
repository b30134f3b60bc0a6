import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import which from 'which';
import type { Credentials } from '../../apps/mobile/src/services/session-manager';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path)
    throw new Error(
      `none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`,
    );
  return path;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}

interface PhonePageOptions extends BrowserContextOptions {
  previewUrl: string;
  apiUrl: string;
  /** Omit them to start signed out. */
  credentials?: Credentials;
}

/** A phone-sized page in a browser profile of its own. `page.goto('/water')` opens a screen. */
export async function openPhonePage(
  browser: Browser,
  { previewUrl, apiUrl, credentials, ...contextOptions }: PhonePageOptions,
): Promise<Page> {
  const localStorage = [{ name: 'apiUrl', value: apiUrl }];
  if (credentials) localStorage.push({ name: 'credentials', value: JSON.stringify(credentials) });
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
    ...contextOptions,
  });
  return context.newPage();
}
