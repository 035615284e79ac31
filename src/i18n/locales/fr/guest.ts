import type { Translation } from '../../types';
import type { guest as english } from '../en/guest';

export const guest: Translation<typeof english> = {
  title: 'Acheter sans compte',
  action: 'Acheter sans compte',
  introduction: 'Payez par mobile money. Le résultat arrive par SMS.',
  products: {
    airtime: 'Pour tout numéro, sur les deux réseaux',
    electricity: 'Un code pour votre compteur prépayé',
  },
  recent: 'Récents sur ce téléphone',
  smsPhoneHint: 'Laissez vide pour recevoir le SMS sur le numéro qui paie.',
  payer: {
    title: 'Qui paie\u00a0?',
    label: 'Numéro mobile money',
    hint: 'Ce téléphone recevra une demande de paiement à approuver.',
  },
  confirm: {
    prompt:
      'Nous demanderons au {{payer}} d’approuver avec le PIN mobile money. Rien n’est débité avant.',
  },
  progress: {
    payment: 'Paiement mobile money',
    collecting: {
      processing:
        'Nous avons demandé {{total}} au {{payer}}. Approuvez avec le PIN mobile money dans les 5\u00a0minutes.',
      delayed:
        'Vérifiez la demande sur le {{payer}}. Si vous l’avez approuvée, ne payez pas à nouveau\u00a0: le résultat arrivera par SMS.',
    },
    vending: {
      processing:
        'Nous avons reçu vos {{total}}. La livraison prend en général quelques secondes.',
      delayed:
        'Nous avons reçu vos {{total}}. Ne payez pas à nouveau\u00a0: le résultat arrivera par SMS, et un échec sera remboursé.',
    },
  },
  confirmationSms: 'Nous avons envoyé une confirmation par SMS au {{payer}}.',
  failed: {
    not_collected: 'Rien n’a été débité du {{payer}}.',
    refunding:
      'Le remboursement de {{total}} au {{payer}} est en cours. Un SMS le confirmera.',
    refunded: 'Nous avons remboursé {{total}} au {{payer}}.',
  },
};
