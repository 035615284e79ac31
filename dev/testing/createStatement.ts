import type { Statement, StatementRow } from '../../src/api';

const AMOUNT = 120_000;

/** A statement of `rowCount` received transfers of 120,000 RWF. */
export function createStatement(
  rowCount: number,
  overrides: Partial<StatementRow> = {}
): Statement {
  return {
    fullName: 'Aline Uwase',
    phone: '+250780000123',
    openingBalance: 0,
    totalIn: rowCount * AMOUNT,
    totalOut: 0,
    closingBalance: rowCount * AMOUNT,
    createdAt: '2027-01-31T10:00:00Z',
    rows: Array.from({ length: rowCount }, (_, index) => ({
      reference: `7K2M-${String(index % 10_000).padStart(4, '0')}-X8`,
      type: 'transfer',
      status: 'success',
      counterparty: '+250730000456',
      counterpartyName: "N'Gabo Émile",
      amount: AMOUNT,
      fee: 0,
      balanceChange: AMOUNT,
      balance: (index + 1) * AMOUNT,
      createdAt: new Date(Date.UTC(2027, 0, 1, 0, index)).toISOString(),
      ...overrides,
    })),
  };
}
