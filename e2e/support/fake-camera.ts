import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions, PlaywrightWorkerOptions, WorkerFixture } from '@playwright/test';

export const RECEIPT_PATH = path.resolve('apps/server/tests/receipts/fixtures/receipt.jpg');

/** A `launchOptions` fixture whose camera shows the receipt at `RECEIPT_PATH`. */
export const launchWithReceiptCamera: WorkerFixture<
  LaunchOptions,
  PlaywrightWorkerOptions
> = async ({ launchOptions }, use, { project }) => {
  // Chromium's fake camera plays a Motion JPEG file, and one JPEG is such a file.
  const videoPath = path.join(project.outputDir, 'receipt.mjpeg');
  mkdirSync(project.outputDir, { recursive: true });
  copyFileSync(RECEIPT_PATH, videoPath);
  const args = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ];
  await use({ ...launchOptions, args });
};
