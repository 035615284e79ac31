import type { Translation } from '../../types';
import type { deletion as english } from '../en/deletion';

export const deletion: Translation<typeof english> = {
  title: 'Supprimer mon compte',
  action: 'Supprimer mon compte',
  request: 'Demander la suppression',
  pinTitle: 'Saisissez votre PIN pour supprimer votre compte',
  cancel: 'Garder mon compte',
  notice: 'Votre compte sera supprimé le {{date}}.',
  cancelled: 'Votre compte ne sera pas supprimé.',
  review: 'Voir ou annuler',
  states: {
    ready: {
      title: 'Supprimer votre compte et vos données\u00a0?',
      message:
        'Vous aurez 14\u00a0jours pour changer d’avis. Ensuite, c’est définitif. Enregistrez d’abord les relevés utiles.',
    },
    blocked: {
      title: 'Avant de supprimer votre compte',
      message: 'Réglez ce qui suit, puis revenez ici.',
    },
    scheduled: {
      title: 'Votre compte sera supprimé le {{date}}',
      message:
        'Vous pouvez annuler d’ici là. S’il reste de l’argent ou un prêt ce jour-là, nous annulerons la demande et vous préviendrons.',
    },
    scheduledBlocked: {
      title: 'Suppression prévue le {{date}}',
      message:
        'Réglez ce qui suit d’ici là, sinon nous annulerons votre demande.',
    },
  },
  blockers: {
    wallet_frozen: {
      title: 'Votre portefeuille est gelé',
      remedy: 'Contactez l’assistance pour le débloquer.',
    },
    transaction_pending: {
      title: 'Un paiement est en attente',
      remedy: 'Attendez son résultat, ou annulez un code de retrait inutilisé.',
    },
    application_open: {
      title: 'Une demande de prêt est en cours',
      remedy: 'Annulez-la dans Prêts.',
    },
    loan_active: {
      title: 'Vous avez un prêt à rembourser',
      remedy: 'Remboursez-le en entier, sans pénalité.',
    },
    sponsored_loan_active: {
      title: 'Vous parrainez un prêt en cours',
      remedy: 'Attendez le remboursement de tous les prêts parrainés.',
    },
    partner_fees_unpaid: {
      title: 'Nous vous devons des gains de partenaire',
      remedy: 'Ils seront versés à la fin du mois.',
    },
    balance_remaining: {
      title: 'Il vous reste {{balance}}',
      remedy: 'Envoyez ce solde vers votre mobile money ou votre banque.',
    },
    small_balance: {
      title: 'Il vous reste {{balance}}',
      remedy:
        'C’est trop peu pour un transfert. Envoyez-le sans frais vers votre mobile money.',
    },
  },
  terms: {
    title: 'Ce que deviennent vos données',
    erased: {
      title: 'Effacé',
      message:
        'PIN, appareils, paramètres, bénéficiaires, notifications et messages à l’assistance.',
    },
    retained: {
      title: 'Conservé 10 ans',
      message:
        'La loi nous oblige à garder votre identité, vos paiements et vos prêts.',
    },
    freed: {
      title: 'Vous pouvez revenir',
      message:
        'Votre numéro et votre carte d’identité pourront ouvrir un nouveau compte.',
    },
  },
};
