import { PASSWORD } from '../../support/api-user';
import { openBackOffice } from '../../support/back-office';
import { openApp } from '../../support/fixtures';
import { logInSeedUser } from '../users';
import { test } from './fixtures';

test('sign-up and sign-in', async ({ page, user, t, tapControl, captureStep }) => {
  await page.goto('/sign-up');
  await tapControl(t('auth.signUp'));
  await captureStep('sign-up-invalid');

  await page.getByLabel(t('auth.email')).fill(user.email);
  await tapControl(t('auth.hasAccount'));
  await page.getByLabel(t('auth.password'), { exact: true }).fill('wrong-password');
  await tapControl(t('auth.signIn'));
  await page.getByText(t('auth.errors.invalid_credentials')).waitFor();
  await captureStep('sign-in-refused');

  await tapControl(t('auth.forgotPassword'));
  await tapControl(t('auth.sendCode'));
  await page.getByLabel(t('auth.code')).fill('1234');
  await tapControl(t('auth.resetPassword'));
  await captureStep('reset-password-invalid');
});

test('credentials', async ({ page, user, t, tapControl, captureStep }) => {
  await openApp(page, user, '/settings/password');
  await tapControl(t('settings.password.submit'));
  await captureStep('settings-password-invalid');
  await tapControl(t('auth.forgotPassword'));
  await captureStep('settings-password-forgotten');

  await tapControl(t('settings.password.forgotten.verify.confirm'));
  await tapControl(t('auth.sendCode'));
  await page.getByLabel(t('auth.code')).fill('482');
  await captureStep('settings-verify-email-code');
  await page.getByLabel(t('auth.code')).fill('482913');
  await page.getByText(t('auth.errors.invalid_code')).waitFor();
  await captureStep('settings-verify-email-refused');
});

test('settings sheets', async ({ page, user, t, tapControl, captureStep }) => {
  await user.http.patch('/me', { bankDataConsent: false });
  await openApp(page, user, '/settings');
  const sheetControls = [
    ['household-size', t('settings.profile.householdSize'), 'button'],
    ['theme', t('settings.display.theme'), 'button'],
    ['bank-data', t('settings.bankData.title'), 'switch'],
    ['sign-out', t('settings.signOut.label'), 'button'],
  ] as const;
  for (const [name, label, role] of sheetControls) {
    await tapControl(label, role);
    await captureStep(`settings-${name}`);
    await tapControl(t('common.close'));
  }
  await captureStep('settings-end');

  await tapControl(t('settings.deletion.title'));
  await page.getByLabel(t('settings.deletion.password')).fill(PASSWORD);
  await tapControl(t('settings.deletion.submit'));
  await captureStep('settings-delete-confirm');
});

test('app lock', async ({ page, user, t, tapControl, captureStep }) => {
  await openApp(page, user, '/settings');
  // The stand-in prompt is a dialog. Playwright dismisses the one that follows the reload.
  page.once('dialog', (dialog) => dialog.accept());
  await tapControl(t('appLock.title'), 'switch');
  await page.getByRole('switch', { name: t('appLock.title'), checked: true }).waitFor();
  await page.reload();
  await page.getByText(t('appLock.locked')).waitFor();
  await captureStep('app-lock');
});

test('groups', async ({ page, t, tapControl, captureStep }) => {
  await openApp(page, await logInSeedUser('premium'));
  await tapControl(t('groups.switchLabel', { name: t('groups.allAccounts') }));
  await captureStep('groups-switcher');
  await tapControl(t('groups.manage'));
  await tapControl(t('groups.add'));
  await tapControl(t('common.save'));
  await captureStep('groups-new-invalid');
  await tapControl(t('common.back'));
  await tapControl(t('groups.editLabel', { name: '' }));
  await tapControl(t('groups.deleteLabel', { name: '' }));
  await captureStep('groups-delete');
});

test('notification settings', async ({ page, user, t, tapControl, captureStep }) => {
  await user.setBillingStatus('active');
  await user.http.patch('/notifications/preferences', {
    alertEmailOn: true,
    reminderTime: '21:00',
  });
  await page.addInitScript(() => localStorage.setItem('dev.notificationPermission', 'denied'));
  await openApp(page, user, '/notifications/settings');
  await page.getByText(t('notifications.settings.permissionNeeded')).first().waitFor();
  await captureStep('notifications-settings-denied');
  await tapControl(t('notifications.settings.threshold'));
  await captureStep('notifications-settings-threshold');
});

test('support', async ({ page, user, t, tapControl, captureStep }) => {
  await openApp(page, user, '/faq');
  await page.getByRole('searchbox').fill('CSV');
  await captureStep('faq-results');
  await page.getByRole('searchbox').fill('zzz');
  await captureStep('faq-no-results');

  await tapControl(t('faq.contact'));
  await tapControl(t('support.send'));
  await captureStep('support-new-invalid');
  const subject = t('faq.sections.accounts.entries.loginError.question');
  await page.getByRole('textbox', { name: t('support.subject') }).fill(subject);
  await page.getByRole('textbox', { name: t('support.body') }).fill(subject);
  await tapControl(t('support.send'));
  await page.getByText(t('support.waiting')).waitFor();

  const staffPage = await openBackOffice(page, `support-ticket/list?search=${user.email}`);
  await staffPage.getByRole('link', { name: subject }).click();
  await staffPage.getByLabel('Reply').fill(t('faq.sections.accounts.entries.loginError.answer'));
  await staffPage.getByRole('button', { name: 'Send reply' }).click();
  await staffPage.waitForURL('**/support-ticket/list');
  await staffPage.close();

  await page.goto('/notifications');
  await page.getByText(subject).waitFor();
  await captureStep('notifications-reply');
  await tapControl(subject);
  await page
    .getByLabel(t('support.followUp'))
    .fill(t('faq.sections.ledger.entries.category.question'));
  await captureStep('support-id-answered');
});
