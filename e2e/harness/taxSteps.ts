import { randomInt } from 'node:crypto';
import type { Locator } from '@playwright/test';
import type { AppDriver } from '../fixtures';

const createReference = (family: number) =>
  `${family}${randomInt(100_000_000, 1_000_000_000)}`;

/** The fake provider's bills. A created reference has no earlier payment. */
export const taxReferences = {
  createFullOnly: () => createReference(1),
  createPartial: () => createReference(2),
  paid: '3000000001',
  unknown: '4000000001',
};

/** Goes from Home to the lookup's result, in English. */
export async function lookupTax(
  app: AppDriver,
  payment: { getField(name: string): Locator },
  reference: string
) {
  await app.pressButton('Tax');
  await payment.getField('Tax reference').fill(reference);
  await app.pressButton('Find my tax');
}
