import type { Translation } from '../../types';
import type { security as english } from '../en/security';

export const security: Translation<typeof english> = {
  biometrics: {
    title: 'Empreinte ou visage',
    description: 'Connexion et paiement sans PIN',
    notEnrolled: 'À configurer dans les paramètres du téléphone',
    unavailable: 'Indisponible sur ce téléphone',
    pinTitle: 'Saisissez votre PIN pour activer l’empreinte ou le visage',
    prompt: 'Activer pour Agaseke',
    failed:
      'Le téléphone ne vous a pas reconnu, l’option reste désactivée. Réessayez.',
    on: 'Activé',
    off: 'Désactivé',
  },
  changePin: {
    title: 'Changer le PIN',
    action: 'Changer le PIN',
    description: 'Saisissez votre PIN actuel.',
  },
  devices: {
    title: 'Appareils de confiance',
    description: 'Ces téléphones se connectent à votre compte sans code SMS.',
    current: 'Cet appareil',
    others: 'Autres appareils',
    noOthers: 'Aucun autre appareil de confiance.',
    advice:
      'Un appareil vous est inconnu\u00a0? Retirez-le, puis changez votre PIN.',
    lastSeen: 'Utilisé le {{date}}',
    added: 'Ajouté le',
    rename: 'Renommer',
    nameLabel: 'Nom de l’appareil',
    save: 'Enregistrer',
    remove: 'Retirer l’appareil',
    confirmRemoval: 'Retirer et déconnecter',
    renamed: 'Appareil renommé',
    removed: 'Appareil retiré',
    removeOther:
      'Cet appareil sera déconnecté tout de suite. Pour s’y reconnecter, il faudra un code SMS et votre PIN.',
    removeCurrent:
      'Vous utilisez cet appareil\u00a0: vous serez déconnecté tout de suite. Pour vous reconnecter, il faudra un code SMS et votre PIN.',
  },
  fees: {
    title: 'Frais et plafonds',
    remaining: 'Plafond restant aujourd’hui',
    spent: '{{spent}} utilisés sur {{limit}}',
    limitRule:
      'Les paiements et leurs frais comptent dans le plafond. Il repart à zéro à minuit, heure de Kigali.',
    capTemporary:
      'Votre plafond est réduit pendant 24\u00a0heures après la réinitialisation du PIN.',
    capUntilVerified:
      'Votre plafond est réduit depuis la réinitialisation du PIN. Contactez l’assistance pour le rétablir.',
    upTo: 'Jusqu’à {{max}}',
    from: 'Dès {{min}}',
    sections: {
      send: 'Envoyer de l’argent',
      pay: 'Payer',
      cash: 'Dépôt et retrait',
    },
    types: {
      transfer_user: 'Vers un compte Agaseke',
      request_pay: 'Payer une demande',
      transfer_mobile_money: 'Vers mobile money',
      transfer_bank: 'Vers une banque',
      transfer_ewallet: 'Vers un portefeuille',
      airtime: 'Crédit téléphonique',
      bundle: 'Forfaits',
      electricity: 'Électricité',
      tax: 'Impôts',
      merchant: 'Commerçants',
      loan_repayment: 'Rembourser un prêt',
      topup: 'Dépôt',
      cashout: 'Retrait chez un agent',
    },
  },
};
