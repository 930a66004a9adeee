import type { Page } from '@playwright/test';

export async function addExpense(page: Page, digits: string, category: string): Promise<void> {
  for (const name of ['記録する', ...digits]) {
    await page.getByRole('button', { name, exact: true }).last().click();
  }
  await page.getByRole('radio', { name: category }).click();
  await page.getByRole('button', { name: '保存する' }).click();
}
