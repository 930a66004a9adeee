declare const CanvasKitInit: () => Promise<unknown>;

/** Loads Skia's browser engine. Skia's own loader cannot be bundled for Android. */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    Object.assign(script, { src: '/canvaskit.js', onload: resolve, onerror: reject });
    document.head.append(script);
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
