import type { Locator } from '@playwright/test';

import { addMonths, getCalendarMonth } from '@/shared/lib/dates';

import { getToday } from './api-user';

const MONTH = addMonths(getCalendarMonth(getToday()), -1);

// ¥16,450 in all.
export const CARD_LINES = [
  '利用日,利用店名・商品名,利用者,支払方法,利用金額,支払手数料,支払総額',
  `${MONTH}-02,セブン－イレブン,本人,1回払い,650,0,650`,
  `${MONTH}-03,ユニクロ,本人,1回払い,3990,0,3990`,
  `${MONTH}-04,ヨドバシカメラ,本人,1回払い,11810,0,11810`,
];

export const BANK_LINES = [
  '日付,摘要,摘要内容,支払い金額,預かり金額,差引残高,メモ,未資金化区分,入払区分',
  `${MONTH}-10,口座振替３,トウキヨウガス,"4,120",,"95,880",,,振替支払い`,
  `${MONTH}-25,給料,,,"280,000","375,880",,,振替入金`,
  `${MONTH}-27,口座振替３,ラクテンカードサービス,"16,450",,"359,430",,,振替支払い`,
];

export const MONEY_FORWARD_LINES = [
  '計算対象,日付,内容,金額（円）,保有金融機関,大項目,中項目,メモ,振替,ID',
  `1,${MONTH}-05,まいばすけっと,-2184,楽天カード,食費,食料品,,0,a1`,
  `1,${MONTH}-08,角のパン屋,-420,財布,食費,食料品,,0,a2`,
  `1,${MONTH}-12,星空商会,-6800,楽天カード,未分類,未分類,,0,a3`,
  `1,${MONTH}-25,給与,280000,三井住友銀行,収入,給与,,0,a4`,
];

/** Presses `button` and answers the file chooser with a CSV file of `lines`. */
export async function pickStatement(button: Locator, lines: string[]): Promise<void> {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'statement.csv', mimeType: 'text/csv', buffer });
}
