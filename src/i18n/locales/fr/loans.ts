import type { Translation } from '../../types';
import type { loans as english } from '../en/loans';

export const loans: Translation<typeof english> = {
  emptyTitle: 'Aucun prêt',
  emptyMessage: 'Vos prêts et leurs remboursements apparaîtront ici.',
};
