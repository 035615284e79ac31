import type { Translation } from '../../types';
import type { loans as english } from '../en/loans';

export const loans: Translation<typeof english> = {
  emptyTitle: 'Nta nguzanyo',
  emptyMessage: 'Inguzanyo zawe n’uko uzishyura bizagaragara hano.',
};
