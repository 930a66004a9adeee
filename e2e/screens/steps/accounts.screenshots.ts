import type { Page } from '@playwright/test';

import type { SyncResponse } from '@/shared/api/generated';

import { API_URL } from '../../support/addresses';
import { STAND_IN_LOGIN } from '../../support/api-user';
import { openApp } from '../../support/fixtures';
import { linkBanks } from '../../support/linking';
import { showScreen } from '../navigation';
import { test } from './fixtures';

/** Overrides fields of every JSON response of `path`. */
function editResponses<Body>(page: Page, path: string, editBody: (body: Body) => void) {
  return page.route(`${API_URL}${path}`, async (route) => {
    const response = await route.fetch();
    const json = (await response.json()) as Body;
    editBody(json);
    await route.fulfill({ response, json });
  });
}

test('manual account', async ({ page, context, user, t, tapControl, captureStep }) => {
  await user.addEntry({ kind: 'income', categoryId: 'other_income', amountJpy: 10_000 });
  await openApp(page, user, '/accounts');
  await tapControl(t('accounts.add'));
  await captureStep('accounts-add');
  await tapControl(t('accounts.options.manual'));
  await tapControl(t('accounts.form.submit'));
  await captureStep('accounts-new-invalid');
  await page.getByLabel(t('accounts.form.name')).fill('家族カード');
  await tapControl(t('accounts.types.card'), 'radio');
  await page.getByLabel(t('accounts.form.unpaidAmount')).fill('48200');
  await captureStep('accounts-new-filled');
  await tapControl(t('accounts.form.submit'));

  await tapControl('家族カード');
  await tapControl(t('accounts.detail.rename'));
  await captureStep('accounts-id-rename');
  await tapControl(t('common.close'));
  await tapControl(t('accounts.delete.action'));
  await captureStep('accounts-id-delete');
  await tapControl(t('common.delete'));

  await tapControl(/財布|Wallet/);
  await tapControl(t('accounts.detail.setBalance'));
  await tapControl(t('common.save'));
  await captureStep('accounts-id-balance-invalid');
  await page.getByLabel(t('accounts.form.balance')).fill('8500');
  await captureStep('accounts-id-balance');
  await tapControl(t('common.save'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await tapControl(t('common.back'));
  await context.setOffline(true);
  await tapControl(t('accounts.add'));
  await captureStep('accounts-add-offline');
});

test('link', async ({ page, user, t, tapControl, captureStep }) => {
  const submitLogin = async (password: string) => {
    await page.getByLabel(t('linking.loginId')).fill(STAND_IN_LOGIN.loginId);
    await page.getByLabel(t('linking.password')).fill(password);
    await page.keyboard.press('Enter');
  };
  await openApp(page, user, '/link');
  await page.getByRole('searchbox').fill('社内預金');
  await page.getByText(t('linking.noMatchTitle')).waitFor();
  await captureStep('link-no-match');
  await page.getByRole('searchbox').fill('みつびし');
  await page.getByText('三菱UFJ銀行').waitFor();
  await captureStep('link-search');
  await tapControl('三菱UFJ銀行');
  await page.getByRole('button', { name: t('linking.submit'), exact: true }).click();
  await captureStep('link-invalid');

  await submitLogin('wrong-password');
  await page.getByText(t('linking.loginRejected')).waitFor();
  await captureStep('link-rejected');

  await editResponses<SyncResponse>(page, '/sync*', ({ snapshot }) =>
    snapshot?.connections.forEach((connection) => (connection.status = 'syncing')),
  );
  await submitLogin(STAND_IN_LOGIN.password);
  await page.getByText(t('linking.progress.syncing.title')).waitFor();
  await captureStep('link-syncing');
  await page.unrouteAll({ behavior: 'wait' });
  // A new row changes the ledger, so the next sync returns the real status.
  await user.addEntry();
  await page.getByRole('heading', { name: t('linking.progress.ok.title'), exact: true }).waitFor();
  await captureStep('link-done');
});

test('connection problems', async ({ page, user, t, tapControl, captureStep }) => {
  await linkBanks(user, 10);
  const [failed, paused] = (await user.getLedger()).connections;
  await user.http.post(`/dev/connections/${failed?.id}/login-error`);
  await user.http.post(`/dev/connections/${paused?.id}/maintenance`);
  await user.waitForConnections();
  const account = (await user.getLedger()).accounts.find(
    (item) => item.connectionId === failed?.id,
  );
  await openApp(page, user, '/accounts');
  await page.getByText(t('accounts.statuses.maintenance')).waitFor();
  await captureStep('accounts-problems');
  await showScreen(page, `/accounts/${account?.id}`);
  await captureStep('accounts-id-login-error');
  await showScreen(page, `/connections/${paused?.id}`);
  await captureStep('connections-id-maintenance');
  await tapControl(t('accounts.unlink.action'));
  await captureStep('connections-id-unlink');
  await tapControl(t('accounts.unlink.deletesHistory'), 'checkbox');
  await captureStep('connections-id-unlink-history');
});

test('copy links', async ({ page, user, t, tapControl, captureStep }) => {
  await linkBanks(user, 6);
  await user.linkInstitution('0005');
  await openApp(page, user, '/copy-links');
  const passwordField = page.getByLabel(t('copyLinks.password'), { exact: true });
  await page.getByLabel(t('copyLinks.email')).fill('ledger@example.com');
  await passwordField.fill('wrong-password');
  await tapControl(t('copyLinks.signIn'));
  await page.getByRole('alert').waitFor();
  await captureStep('copy-links-rejected');
  await passwordField.fill('ledger-password');
  await tapControl(t('copyLinks.signIn'));
  await page.getByText(t('copyLinks.selectTitle')).waitFor();
  await captureStep('copy-links-selection');
  await tapControl(t('copyLinks.copy', { count: 5 }));
  await page.getByText(t('copyLinks.hints.login_error')).waitFor();
  await captureStep('copy-links-results');
});

test('server without a connector', async ({ page, user, t, tapControl, captureStep }) => {
  await editResponses<SyncResponse>(page, '/sync*', ({ snapshot }) => {
    const capabilities = { canLinkInstitutions: false, canCopyLinks: false };
    if (snapshot) Object.assign(snapshot.capabilities, capabilities);
  });
  await editResponses<object>(page, '/institutions/0005', (institution) =>
    Object.assign(institution, { isLinkable: false }),
  );
  await openApp(page, user, '/accounts');
  await page.getByText(t('accounts.addInstitution')).waitFor();
  await captureStep('accounts-no-connector');
  await tapControl(t('accounts.options.browse'));
  await page.getByText('三菱UFJ銀行').waitFor();
  await captureStep('link-no-connector');
  await tapControl('三菱UFJ銀行');
  await page.getByText(t('linking.notLinkable')).waitFor();
  await captureStep('link-0005-no-connector');
  await showScreen(page, '/copy-links');
  await captureStep('copy-links-unavailable');
});
