import { test as base, expect, type Page } from '@playwright/test';

interface Fixtures {
  /** Console or page errors that a test provokes on purpose. */
  expectedErrors: RegExp | undefined;
  watchForFaults: void;
}

/** Fails on any console error, page error or request to another host, in any tab. */
export const test = base.extend<Fixtures>({
  expectedErrors: [undefined, { option: true }],
  watchForFaults: [
    async ({ context, expectedErrors }, run) => {
      const faults: string[] = [];
      const onError = (text: string): void => {
        if (!expectedErrors?.test(text)) faults.push(text);
      };
      context.on('console', (message) => {
        if (message.type() === 'error') onError(`console error: ${message.text()} (${message.location().url})`);
      });
      context.on('weberror', (error) => onError(`page error: ${error.error().stack ?? error.error().message}`));
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== 'localhost') faults.push(`request to ${request.url()}`);
      });
      await run();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

export function keptPacks(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const requests = await (await caches.open('packs')).keys();
    return requests.map(({ url }) => url.slice(url.lastIndexOf('/') + 1)).sort();
  });
}

/** Waits until the service worker holds the app and these languages. */
export async function untilOfflineReady(page: Page, codes: string[]): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await expect
    .poll(async () => (await keptPacks(page)).map((name) => name.split('.')[0]))
    .toEqual(expect.arrayContaining(codes));
}

/** Sends the app to the background or brings it back. A headless tab never hides by itself. */
export function setVisibility(page: Page, state: 'hidden' | 'visible'): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
