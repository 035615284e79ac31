import type { Translation } from '../../types';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  greeting: {
    morning: 'Bonjour',
    afternoon: 'Bonjour',
    evening: 'Bonsoir',
  },
  balance: 'Solde du portefeuille',
  balanceUnavailable: 'Solde indisponible',
  hideBalance: 'Masquer le solde',
  showBalance: 'Afficher le solde',
  addMoney: 'Déposer',
  actions: {
    airtime: 'Crédit',
    electricity: 'Électricité',
    bundles: 'Forfaits',
    tax: 'Impôts',
    send: 'Envoyer',
    loans: 'Prêts',
    scan: 'Scanner',
    cashOut: 'Retrait',
  },
  lastToken: 'Dernier code de recharge',
  recent: 'Activité récente',
  seeAll: 'Tout voir',
  capUntil:
    'Après la réinitialisation de votre PIN, les paiements sont limités à {{limit}} par jour jusqu’au {{date}}.',
  capUntilVerified:
    'Après la réinitialisation de votre PIN, les paiements sont limités à {{limit}} par jour. Contactez l’assistance pour confirmer votre identité et lever cette limite.',
};
