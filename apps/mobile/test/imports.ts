export const IMPORTED_BANK = {
  name: '三菱UFJ銀行',
  type: 'deposit',
  accountId: null,
  rowCount: 15,
};

export function buildImport(overrides = {}) {
  return {
    id: 'import-1',
    status: 'completed',
    formatId: 'mufg',
    formatName: '三菱UFJ銀行',
    accounts: [{ ...IMPORTED_BANK, balanceJpy: 291_600, balanceDate: '2026-12-27' }],
    startDate: '2026-12-01',
    endDate: '2026-12-27',
    newCount: 12,
    duplicateCount: 3,
    unreadableCount: 0,
    hiddenCount: 0,
    inflowJpy: 280_000,
    outflowJpy: -8_400,
    processedCount: 0,
    keptCount: 0,
    errorCode: null,
    createdAt: '2027-01-05T03:00:00Z',
    isYearInferred: false,
    unreadableRows: [],
    sampleRows: [{ date: '2026-12-27', amountJpy: -8_400, payee: 'ｽｲﾄﾞｳﾘｮｳ' }],
    ...overrides,
  };
}
