import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join, sep } from 'node:path';
import { generateSW } from 'workbox-build';

const PWA = join(__dirname, '../pwa');
const PACK_CACHE = 'pack-cache.js';

const HEAD = `
<meta name="theme-color" content="#3B3FD8">
<link rel="manifest" href="/manifest.webmanifest">
<link rel="apple-touch-icon" href="/icon-maskable.png">
<script src="/register.js" defer></script>
`;

function writePackCache(site: string): string {
  const packs = readdirSync(site, { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.pack'));
  const urls = packs.sort().map((file) => [basename(file).split('.')[0], `/${file.replaceAll(sep, '/')}`]);
  const script = `const PACK_URLS = ${JSON.stringify(Object.fromEntries(urls))};\n${readFileSync(join(PWA, PACK_CACHE), 'utf8')}`;
  const name = `pack-cache-${createHash('sha256').update(script).digest('hex').slice(0, 16)}.js`;
  writeFileSync(join(site, name), script);
  return name;
}

export async function writeServiceWorker(site: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(site, 'sw.js'),
    globDirectory: site,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // This also replaces the default, which would leave out the fonts under assets/node_modules.
    globIgnores: ['404.html', 'pack-cache-*.js', '_expo/static/js/{ios,android}/**'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    importScripts: [writePackCache(site)],
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline:\n${warnings.join('\n')}`);
}

/** Turns a web export into a PWA. */
export async function makeInstallable(site: string): Promise<void> {
  cpSync(PWA, site, { recursive: true, filter: (file) => basename(file) !== PACK_CACHE });
  const page = readFileSync(join(site, 'index.html'), 'utf8').replace('</head>', `${HEAD}</head>`);
  // Many static hosts answer an unknown address, such as a link to a screen, with 404.html.
  for (const name of ['index.html', '404.html']) writeFileSync(join(site, name), page);
  await writeServiceWorker(site);
}
