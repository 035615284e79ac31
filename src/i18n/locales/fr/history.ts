import type { Translation } from '../../types';
import type { history as english } from '../en/history';

export const history: Translation<typeof english> = {
  emptyTitle: 'Aucune transaction',
  emptyMessage: 'Ajoutez de l’argent pour effectuer votre premier paiement.',
  showMore: 'Voir les transactions précédentes',
  types: {
    topup: 'Dépôt',
    loan_disbursement: 'Prêt versé',
    loan_repayment: 'Remboursement',
    partner_fee: 'Frais de partenaire',
    transfer: 'Transfert',
    request_pay: 'Demande',
    closing_transfer: 'Transfert de clôture',
    airtime: 'Crédit',
    bundle: 'Forfait',
    tax: 'Impôt',
    electricity: 'Électricité',
    merchant: 'Paiement marchand',
    reversal: 'Contre-passation',
    cashout: 'Retrait',
  },
};
