import type { Translation } from '../../types';
import type { history as english } from '../en/history';

export const history: Translation<typeof english> = {
  emptyTitle: 'Aucune transaction',
  emptyMessage: 'Déposez de l’argent pour effectuer votre premier paiement.',
  showMore: 'Voir les transactions précédentes',
  search: 'Nom ou référence',
  shortSearch: 'Rechercher',
  clearSearch: 'Effacer la recherche',
  noMatchTitle: 'Aucun résultat',
  noMatchMessage:
    'Essayez un autre nom, une autre référence ou un autre filtre.',
  filters: {
    type: 'Type',
    anyType: 'Tout type',
    anyDate: 'Toute date',
    anyStatus: 'Tout statut',
    apply: 'Voir les transactions',
    clear: 'Effacer les filtres',
  },
  summary: {
    title: 'Résumé mensuel',
    moneyIn: 'Entrées',
    moneyOut: 'Sorties',
    previous: 'Mois précédent',
    next: 'Mois suivant',
    share_one: '{{count}} transaction · {{percent}}\u00a0%',
    share_other: '{{count}} transactions · {{percent}}\u00a0%',
    nothing: 'Rien pour ce mois.',
    empty: 'Aucune entrée ni sortie ces six derniers mois.',
  },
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
    reversal: 'Annulation',
    cashout: 'Retrait',
  },
};
