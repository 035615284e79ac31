import type { Translation } from '../../types';
import type { history as english } from '../en/history';

export const history: Translation<typeof english> = {
  emptyTitle: 'Aucune transaction',
  emptyMessage: 'Ajoutez de l’argent pour effectuer votre premier paiement.',
  showMore: 'Voir les transactions précédentes',
  types: {
    topup: 'Dépôt',
    airtime: 'Crédit',
    electricity: 'Électricité',
  },
};
