import type { Browser, Page } from '@playwright/test';

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
const LAPTOP = { viewport: { width: 1280, height: 800 } };

export interface Visit {
  language?: 'en' | 'hi';
  /** A laptop's window, for the Ops Console. */
  wide?: boolean;
  /** Where to start, below `/app/`. */
  path?: string;
}

/** A device of its own, holding what the app would have stored there. */
export async function newDevice(browser: Browser, url: string, visit: Visit, token?: string) {
  const stored = { language: visit.language ?? 'en', ...(token && { 'agri.token': token }) };
  const context = await browser.newContext({
    ...(visit.wide ? LAPTOP : PHONE),
    baseURL: url,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [
        { origin: url, localStorage: Object.entries(stored).map(([name, value]) => ({ name, value })) },
      ],
    },
  });
  return context.newPage();
}

/** Reports crashes and console errors. A refused or failed request is the app's to show, and is not one. */
export function watchForErrors(page: Page, report: (error: string) => void) {
  page.on('pageerror', (error) => report(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      report(message.text());
    }
  });
}

export const goOffline = (page: Page) => page.context().setOffline(true);

/** The app itself still loads, as it does on a phone, but none of its calls get through. */
export const cutOffApi = (page: Page) =>
  page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );

export async function goOnline(page: Page) {
  await page.unrouteAll();
  await page.context().setOffline(false);
}
