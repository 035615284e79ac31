import type { Translation } from '../../types';
import type { history as english } from '../en/history';

export const history: Translation<typeof english> = {
  emptyTitle: 'Aucune transaction pour le moment',
  emptyMessage: 'Ajoutez de l’argent pour effectuer votre premier paiement.',
  showMore: 'Voir les transactions précédentes',
  types: {
    topup: 'Dépôt',
    airtime: 'Crédit téléphonique',
    electricity: 'Électricité',
  },
};
