import { API_URL } from '../../support/addresses';
import { openApp } from '../../support/fixtures';
import { linkBanks } from '../../support/linking';
import { test } from './fixtures';

test('purchase', async ({ page, user, t, tapControl, captureStep }) => {
  await openApp(page, user, '/notifications/settings');
  await tapControl(t('notifications.settings.largeMovement'), 'switch');
  await captureStep('premium-prompt');
  await tapControl(t('premium.prompt.open'));
  await tapControl(t('premium.restore.start'));
  await page.getByText(t('premium.restore.empty')).waitFor();
  await captureStep('premium-nothing-to-restore');

  const purchaseLabel = t('premium.purchase.start', { price: '¥500' });
  await page.route(`${API_URL}/dev/billing/purchase`, (route) => route.abort(), { times: 1 });
  await tapControl(purchaseLabel);
  await page.getByText(t('premium.purchase.failed')).waitFor();
  await captureStep('premium-purchase-failed');
  await tapControl(purchaseLabel);
  await page.getByText(t('premium.purchase.succeeded')).waitFor();
  await captureStep('premium-purchased');
});

test('grace period', async ({ page, user, t, captureStep }) => {
  await user.addEntry();
  await user.setBillingStatus('grace');
  await openApp(page, user);
  await page.getByText(t('premium.banner.grace')).waitFor();
  await captureStep('premium-grace-banner');
  await page.goto('/premium');
  await page.getByText(t('premium.manage')).waitFor();
  await captureStep('premium-grace');
});

test('downgrade', async ({ page, user, t, tapControl, captureStep }) => {
  await user.setBillingStatus('active');
  await linkBanks(user, 10);
  await user.linkInstitution();
  const accountIds = (await user.getLedger()).accounts.map(({ id }) => id);
  const { home, business } = t('groups.suggestedNames', { returnObjects: true });
  await user.http.post('/groups', { name: home, accountIds: accountIds.slice(0, 4) });
  await user.http.post('/groups', { name: business, accountIds: accountIds.slice(4, 6) });
  await user.setBillingStatus('expired');

  await openApp(page, user);
  await page.getByText(t('premium.banner.paused', { count: 1 })).waitFor();
  await captureStep('premium-downgrade-banner');
  await tapControl(t('premium.banner.choose'));
  await captureStep('premium-connections');
  await page.getByRole('checkbox').first().click();
  await captureStep('premium-connections-over-limit');
  await tapControl(t('premium.choice.keepAll'));
  await page.getByText(t('premium.restore.start')).waitFor();
  await captureStep('premium-expired');

  await page.goto('/groups');
  await page.getByText(t('groups.locked')).waitFor();
  await captureStep('groups-locked');
});
