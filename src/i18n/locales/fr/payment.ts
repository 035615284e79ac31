import type { Translation } from '../../types';
import type { payment as english } from '../en/payment';

export const payment: Translation<typeof english> = {
  types: {
    topup: {
      title: 'Déposer de l’argent',
      accountLabel: 'Mobile money',
      nameLabel: 'Payé par',
      successTitle: 'Dépôt effectué',
    },
    loan_disbursement: {
      title: 'Prêt versé',
      accountLabel: 'Prêt',
      nameLabel: 'Produit',
      successTitle: 'Prêt versé',
    },
    loan_repayment: {
      title: 'Remboursement',
      accountLabel: 'Prêt',
      nameLabel: 'Produit',
      successTitle: 'Remboursement effectué',
    },
    partner_fee: {
      title: 'Frais de partenaire',
      accountLabel: 'Pour',
      nameLabel: 'Détails',
      successTitle: 'Frais de prêt pris en charge',
    },
    transfer: {
      title: 'Envoyer de l’argent',
      accountLabel: 'Compte',
      nameLabel: 'Bénéficiaire',
      successTitle: 'Argent envoyé',
    },
    request_pay: {
      title: 'Demande de paiement',
      accountLabel: 'Compte',
      nameLabel: 'Demandé par',
      successTitle: 'Demande payée',
    },
    closing_transfer: {
      title: 'Transfert de clôture',
      accountLabel: 'Mobile money',
      nameLabel: 'Bénéficiaire',
      successTitle: 'Solde envoyé',
    },
    airtime: {
      title: 'Crédit téléphonique',
      accountLabel: 'Numéro',
      nameLabel: 'Bénéficiaire',
      successTitle: 'Crédit envoyé',
    },
    bundle: {
      title: 'Forfaits',
      accountLabel: 'Numéro',
      nameLabel: 'Bénéficiaire',
      successTitle: 'Forfait envoyé',
    },
    tax: {
      title: 'Impôts',
      accountLabel: 'Référence fiscale',
      nameLabel: 'Contribuable',
      successTitle: 'Impôt payé',
    },
    electricity: {
      title: 'Électricité',
      accountLabel: 'Compteur',
      nameLabel: 'Titulaire',
      successTitle: 'Électricité payée',
    },
    merchant: {
      title: 'Payer un commerçant',
      accountLabel: 'Code marchand',
      nameLabel: 'Commerçant',
      successTitle: 'Commerçant payé',
    },
    reversal: {
      title: 'Annulation',
      accountLabel: 'Référence d’origine',
      nameLabel: 'Autre partie',
      successTitle: 'Paiement annulé',
    },
    cashout: {
      title: 'Retrait',
      accountLabel: 'Code agent',
      nameLabel: 'Agent',
      successTitle: 'Retrait effectué',
    },
  },
  description: 'Détails',
  amountLabel: 'Montant',
  fee: 'Frais',
  total: 'Total',
  network: 'Réseau',
  defaultNetworkLabels: { netA: 'Réseau A', netB: 'Réseau B' },
  backToHome: 'Retour à l’accueil',
  resume: 'Reprendre le paiement',
  phone: {
    ownMobileMoney: 'De mon mobile money',
    owner: 'Choix du numéro',
    own: 'Mon numéro',
    other: 'Autre numéro',
    networkHint:
      'Détecté d’après le numéro. Modifiez-le si le numéro a changé de réseau.',
  },
  amount: {
    balance: 'Solde {{balance}}',
    range: 'Saisissez entre {{min}} et {{max}}.',
    paste: 'Coller',
    pasteHint: 'Appuyez longuement pour coller un montant',
  },
  confirm: {
    title: 'Confirmer',
    purpose: 'Objet',
    smsPhone: 'Code par SMS au',
    balanceAfter: 'Solde après\u00a0: {{balance}}',
    submit: {
      in: 'Déposer {{total}}',
      out: 'Payer {{total}}',
    },
    pinTitle: {
      in: 'Saisissez votre PIN pour déposer {{total}}',
      out: 'Saisissez votre PIN pour payer {{total}}',
    },
    addMoney: 'Déposer de l’argent',
    earlierPayment:
      'Nous vérifions encore votre dernier paiement. Vous pourrez payer ensuite.',
    storageFailed:
      'Votre téléphone n’a pas pu enregistrer ce paiement, rien n’a donc été envoyé. Libérez de l’espace et réessayez.',
  },
  checking: {
    title: 'Vérification du paiement.\nNe payez pas à nouveau.',
    message:
      'La réponse n’est pas arrivée sur votre téléphone. Le résultat s’affichera dès que nous l’aurons.',
    offline:
      'Le résultat s’affichera dès votre retour en ligne, même si vous fermez l’application.',
  },
  notPaid: {
    title: 'Aucun argent n’a été débité',
    message:
      'Votre paiement n’a pas abouti et ne sera pas prélevé plus tard. Vous pouvez recommencer sans risque.',
  },
  pending: {
    processing: {
      in: {
        title: 'Approuvez sur votre téléphone',
        message:
          'Nous avons demandé {{total}} au {{account}}. Approuvez avec le PIN mobile money dans les 5\u00a0minutes.',
      },
      out: {
        title: 'Paiement en cours',
        message:
          'Paiement de {{total}} pour le {{account}}. Cela prend en général quelques secondes.',
      },
    },
    delayed: {
      in: {
        title: 'Plus long que d’habitude',
        message:
          'Vérifiez la demande sur le {{account}}. Si vous l’avez approuvée, ne payez pas à nouveau\u00a0: nous vous préviendrons à l’arrivée de l’argent.',
      },
      out: {
        title: 'Plus long que d’habitude',
        message:
          'Le fournisseur n’a pas encore répondu. Ne payez pas à nouveau\u00a0: nous vous préviendrons et, en cas d’échec, vous serez remboursé.',
      },
    },
    lastChecked: 'Dernière vérification\u00a0: {{time}}',
    steps: {
      debited: 'Débité du portefeuille',
      sent: 'Envoyé au fournisseur',
      awaitingProvider: 'En attente du fournisseur',
      requested: 'Demande envoyée',
      awaitingApproval: 'En attente d’approbation',
      credited: 'Ajout au portefeuille',
    },
  },
  receipt: {
    title: 'Reçu',
    date: 'Date',
    reference: 'Référence',
    failed: {
      title: 'Le paiement a échoué',
      topupTitle: 'Dépôt non effectué',
      in: 'Rien n’a été prélevé et votre solde est inchangé.',
      out: 'Vos {{total}} sont de retour dans votre portefeuille.',
    },
    reversed: {
      title: 'Paiement annulé',
      in: 'Ce paiement a été annulé et l’argent a été rendu à l’expéditeur.',
      out: 'Ce paiement a été annulé et l’argent est de retour dans votre portefeuille.',
    },
  },
  failureReasons: {
    insufficient_funds: 'Le solde du compte mobile money est insuffisant.',
    declined: 'La demande a été refusée.',
    payer_timeout: 'La demande n’a pas été approuvée à temps.',
    account_not_found: 'Le fournisseur ne connaît pas ce numéro.',
    provider_refused: 'Le fournisseur n’a pas pu effectuer ce paiement.',
    cashout_cancelled: 'Vous avez annulé ce retrait.',
    cashout_expired:
      'Le code de retrait n’a pas été utilisé dans les 15\u00a0minutes.',
    cashout_blocked:
      'L’agent a saisi 5\u00a0fois un code incorrect. Nous avons donc annulé le retrait.',
  },
  token: {
    single: 'Votre code de recharge',
    numbered: 'Code {{number}} sur {{tokenCount}}',
    enterInOrder: 'Saisissez tous les codes sur le compteur, dans cet ordre.',
    units: '{{units}}\u00a0kWh · aussi par SMS',
    resend: 'Renvoyer',
    resent: 'SMS renvoyé au {{phone}}.',
  },
};
