import type { Translation } from '../../types';
import type { partner as english } from '../en/partner';

export const partner: Translation<typeof english> = {
  title: 'Espace partenaire',
  subtitle: 'Vos prêts parrainés et vos gains',
  emptyTitle: 'Aucun prêt parrainé',
  emptyMessage:
    'Les prêts approuvés dans votre programme apparaîtront ici, avec vos gains.',
  outstanding: 'Solde restant dû',
  disbursed: '{{amount}} prêtés au total',
  loanCount: 'Prêts',
  activeLoanCount: 'En cours',
  lateLoanCount: 'En retard',
  fees: 'Gains et frais',
  earned: 'Gagnés',
  paidOut: 'Déjà versés',
  nextPayout: 'À verser le {{date}}',
  paid: 'Pris en charge',
  feesByMonth: 'Gains et frais par mois',
  earlierMonths: 'Voir les mois précédents',
  sponsoredLoans: 'Prêts parrainés',
  payoutTitle: 'Gains de partenaire reçus',
  showMore: 'Afficher plus',
};
