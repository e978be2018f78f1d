if ('serviceWorker' in navigator) {
  // On a first visit packs load before any worker is there to see them, so the page tells it which they were.
  const loadedPacks = new Set();
  const report = () => navigator.serviceWorker.controller?.postMessage({ loadedPacks: [...loadedPacks] });

  new PerformanceObserver((list) => {
    const packs = list.getEntries().filter(({ name }) => name.endsWith('.pack'));
    packs.forEach(({ name }) => loadedPacks.add(name));
    if (packs.length > 0) report();
  }).observe({ type: 'resource', buffered: true });

  navigator.serviceWorker.addEventListener('controllerchange', report);
  // A browser that blocks site data refuses, and the app then works online only.
  window.addEventListener('load', () => navigator.serviceWorker.register('/sw.js').catch(() => {}));
}
