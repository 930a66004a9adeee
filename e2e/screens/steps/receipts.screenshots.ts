import type { Route } from '@playwright/test';

import { API_URL } from '../../support/addresses';
import { launchWithReceiptCamera } from '../../support/fake-camera';
import { expect, openApp } from '../../support/fixtures';
import { test } from './fixtures';

const READ_URL = `${API_URL}/receipts/read`;
const RECEIPT = {
  totalJpy: 1_234,
  date: '2026-03-01',
  merchantName: 'スーパーあおば',
  isLowConfidence: false,
  suggestedCategoryId: 'food.groceries',
};
const UNREAD_FIELDS = { totalJpy: null, date: null, merchantName: null, suggestedCategoryId: null };
const RESPONSES = {
  'low-confidence': { json: { ...RECEIPT, isLowConfidence: true } },
  busy: { status: 429, json: { code: 'receipt_reader_busy', details: {} } },
  unreadable: { json: { ...UNREAD_FIELDS, isLowConfidence: true } },
};

test.use({ launchOptions: launchWithReceiptCamera });

test('receipt scan', async ({ page, context, user, t, tapControl, captureStep }) => {
  const waitForCamera = () => expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  const waitForReview = () => page.getByRole('button', { name: t('common.save') }).waitFor();
  await user.setBillingStatus('active');
  await context.grantPermissions(['camera']);
  await openApp(page, user, '/receipt');
  await waitForCamera();
  await captureStep('receipt-capture');

  const pendingRead = new Promise<Route>((resolve) => void page.route(READ_URL, resolve));
  await tapControl(t('receipts.shutter'));
  await captureStep('receipt-reading');
  await (await pendingRead).fulfill({ json: RECEIPT });
  await waitForReview();
  await captureStep('receipt-review');
  await tapControl(t('receipts.openPhoto'));
  await captureStep('receipt-photo');
  await tapControl(t('common.close'));

  for (const [name, response] of Object.entries(RESPONSES)) {
    await page.route(READ_URL, (route) => route.fulfill(response));
    await tapControl(t('receipts.retake'));
    await waitForCamera();
    await tapControl(t('receipts.shutter'));
    await waitForReview();
    await captureStep(`receipt-${name}`);
  }
  await tapControl(t('common.save'));
  await captureStep('receipt-invalid');
});

test('camera permission denied', async ({ page, context, user, t, captureStep }) => {
  await context.grantPermissions([]);
  await openApp(page, user, '/receipt');
  await page.getByText(t('receipts.deniedTitle')).waitFor();
  await captureStep('receipt-denied');
});

test('camera failure', async ({ page, context, user, t, captureStep }) => {
  await context.grantPermissions(['camera']);
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    // The permission request passes `video: true`, and the viewfinder passes constraints.
    mediaDevices.getUserMedia = (constraints) =>
      constraints?.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('The camera is in use', 'NotReadableError'));
  });
  await openApp(page, user, '/receipt');
  await page.getByText(t('receipts.cameraFailedTitle')).waitFor();
  await captureStep('receipt-camera-failed');
});
