import type { Translation } from '../../types';
import type { requests as english } from '../en/requests';

export const requests: Translation<typeof english> = {
  title: 'Demandes',
  roles: {
    payer: 'Reçues',
    requester: 'Envoyées',
  },
  pendingCount_one: '{{count}} demande à approuver',
  pendingCount_other: '{{count}} demandes à approuver',
  empty: {
    payer:
      'Personne ne vous a demandé d’argent. Les demandes des particuliers et des commerces s’affichent ici.',
    requester: 'Vous n’avez encore demandé d’argent à personne.',
  },
  merchant: 'Commerçant',
  status: {
    pending: 'En attente',
    approved: 'Payée',
    declined: 'Refusée',
    cancelled: 'Annulée',
    expired: 'Expirée',
  },
  expiresAt: 'Expire le {{date}}',
  expiredAt: 'Expirée le {{date}}',
  createdAt: 'Demandée le {{date}}',
  approve: 'Approuver',
  decline: 'Refuser',
  declineTitle: 'Pourquoi refusez-vous\u00a0?',
  declineHint: '{{name}} verra votre réponse.',
  declineAnswer: 'Réponse\u00a0: {{reason}}',
  declineReasons: {
    unknown_requester: 'Je ne sais pas qui c’est',
    wrong_amount: 'Le montant est incorrect',
    already_paid: 'J’ai déjà payé',
    cannot_pay_now: 'Je ne peux pas payer maintenant',
    not_owed: 'Je ne dois pas cette somme',
  },
  cancel: 'Annuler la demande',
  create: {
    title: 'Demander de l’argent',
    action: 'Demander de l’argent',
    phoneHint:
      'Toute personne qui a un portefeuille Agaseke. Elle a 3\u00a0jours pour répondre.',
    reason: 'Motif',
    reasonPlaceholder: 'Repas, loyer, transport…',
    submit: 'Envoyer la demande',
    sent: 'Demande envoyée à {{name}}. Nous vous préviendrons de sa réponse.',
  },
};
