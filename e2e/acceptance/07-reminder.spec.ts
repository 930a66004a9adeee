import type { Locator, Page } from '@playwright/test';

import { type ApiUser, getToday } from '../support/api-user';
import { expect, getVisibleText, openApp, test } from '../support/fixtures';

function getReminderBanner(page: Page): Locator {
  return page.getByRole('button', { name: /今日の支出を記録しましょう/ });
}

/** Stops the browser's clock at noon and sets the reminder to one minute later. */
async function setReminderForNextMinute(page: Page, user: ApiUser): Promise<void> {
  await page.clock.install({ time: new Date(`${getToday()}T11:50:00+09:00`) });
  await openApp(page, user, '/notifications/settings');
  await page.getByRole('switch', { name: /記録のリマインダー/ }).click();
  await page.getByRole('button', { name: /時刻/ }).click();
  await page.getByRole('textbox', { name: '時刻' }).fill('12:01');
  await page.getByRole('button', { name: '完了' }).click();
  await expect
    .poll(async () => (await user.getLedger()).notificationPreferences.reminderTime)
    .toBe('12:01');
  // The row shows a new time before it is stored. After a restart it shows the scheduled one.
  await page.reload();
  await expect(getVisibleText(page, '12:01')).toBeVisible();
  await page.clock.pauseAt(new Date(`${getToday()}T12:00:00+09:00`));
}

test('the reminder fires at its time when nothing was entered today', async ({ page, user }) => {
  await setReminderForNextMinute(page, user);
  await expect(getReminderBanner(page)).toBeHidden();

  await page.clock.fastForward('01:01');

  await expect(getReminderBanner(page)).toBeVisible();
});

test('the reminder skips a day with an entry and fires on the next', async ({ page, user }) => {
  await user.addEntry();
  await setReminderForNextMinute(page, user);

  await page.clock.fastForward('01:01');
  await expect(getReminderBanner(page)).toBeHidden();

  await page.clock.fastForward('24:00:00');
  await expect(getReminderBanner(page)).toBeVisible();
});
