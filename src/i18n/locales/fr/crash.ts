import type { Translation } from '../../types';
import type { crash as english } from '../en/crash';

export const crash: Translation<typeof english> = {
  title: 'Un problème est survenu',
  message:
    'Agaseke n’a pas pu afficher cet écran. L’argent de votre portefeuille est en sécurité.',
  checkHistory:
    'Si vous faisiez un paiement, consultez l’historique avant de payer à nouveau.',
  unresolvedPayment:
    'Votre dernier paiement a peut-être abouti. Ne payez pas à nouveau avant de l’avoir vérifié.',
  restart: 'Rouvrir Agaseke',
  checkPayment: 'Vérifier mon paiement',
};
