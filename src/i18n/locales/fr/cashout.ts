import type { Translation } from '../../types';
import type { cashout as english } from '../en/cashout';

export const cashout: Translation<typeof english> = {
  agentHint: 'Demandez à l’agent son code à 6\u00a0chiffres.',
  overview:
    'Vous recevrez un code de retrait pour cet agent, valable 15\u00a0minutes. S’il n’est pas utilisé, le montant et les frais vous sont rendus.',
  unavailable: {
    title: 'Retrait indisponible',
    message:
      'Aucun agent n’est actif pour le moment. Vous pouvez envoyer de l’argent vers mobile money ou une banque.',
  },
  showCode: 'Afficher mon code',
  codeTitle: 'Code de retrait',
  expiresIn: 'Expire dans {{time}}',
  instruction: 'Donnez à l’agent ce code et votre numéro, le {{phone}}.',
  cashAmount: 'À recevoir',
  warning:
    'Ne donnez le code qu’au comptoir, jamais par téléphone ni par SMS. Les frais sont payés\u00a0: ne versez rien de plus.',
  expired: 'Le code a expiré',
  expiredMessage:
    'Si l’agent ne l’a pas utilisé, le montant et les frais reviennent dans votre portefeuille.',
  retry: 'Obtenir un nouveau code',
  expiredTitle: 'Retrait expiré',
  refundedTitle: 'Retrait annulé',
  cancel: {
    title: 'Annuler ce retrait\u00a0?',
    message:
      'Le code ne fonctionnera plus, et {{total}} reviendront dans votre portefeuille.',
    action: 'Annuler le retrait',
    keep: 'Garder le code',
  },
};
