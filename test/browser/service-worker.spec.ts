import { cpSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import { join, sep } from 'node:path';
import type { Page } from '@playwright/test';
import { writeServiceWorker } from '../../scripts/make-installable';
import { serveSite, type StaticServer } from '../../scripts/static-server';
import { test as base, expect, keptPacks, untilOfflineReady } from './fixture';

function packUrl(site: string, code: string): string {
  const urls = readdirSync(site, { recursive: true, encoding: 'utf8' }).map((file) => `/${file.replaceAll(sep, '/')}`);
  return urls.find((url) => url.includes(`/${code}.`) && url.endsWith('.pack'))!;
}

/** A copy of the export on a server of its own, visited once: German loaded before any worker was there. */
const test = base.extend<{ visited: { site: string; server: StaticServer } }>({
  async visited({ page }, run, testInfo) {
    const site = testInfo.outputPath('site');
    cpSync('dev/dist', site, { recursive: true });
    const server = await serveSite(site);
    await page.addInitScript(
      (url) => {
        if (!navigator.serviceWorker.controller) void fetch(url).then((response) => response.text());
      },
      packUrl(site, 'de'),
    );
    await page.goto(server.url);
    await untilOfflineReady(page, ['de']);
    await run({ site, server });
    await server.stop();
  },
});

async function expectAppAndGerman(page: Page, site: string): Promise<void> {
  await page.reload();
  await expect(page.locator('#root')).not.toBeEmpty();
  const url = packUrl(site, 'de');
  expect(await page.evaluate(async (pack) => (await fetch(pack)).text(), url)).toBe(
    readFileSync(join(site, url), 'utf8'),
  );
}

test('after one visit, the app and the packs it loaded work with the server stopped', async ({ page, visited }) => {
  await visited.server.stop();
  await expectAppAndGerman(page, visited.site);
  expect((await keptPacks(page)).filter((name) => !/^(de|en)\./.test(name))).toEqual([]);
});

test('an update brings its own version of the kept packs, and drops the old', async ({ page, visited }) => {
  const oldPack = join(visited.site, packUrl(visited.site, 'de'));
  renameSync(oldPack, oldPack.replace(/\w+\.pack$/, 'updated.pack'));
  await writeServiceWorker(visited.site);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(async () => (await keptPacks(page)).filter((name) => name.startsWith('de.')))
    .toEqual(['de.updated.pack']);

  await visited.server.stop();
  await expectAppAndGerman(page, visited.site);
});

test('the browser accepts the manifest, and its icons are there', async ({ page, context }) => {
  await page.goto('/');
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data!);
  expect(manifest.display).toBe('standalone');
  for (const { src } of manifest.icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
});
