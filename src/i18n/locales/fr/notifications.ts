import type { Translation } from '../../types';
import type { notifications as english } from '../en/notifications';

export const notifications: Translation<typeof english> = {
  title: 'Notifications',
  hasUnread: 'Notifications, certaines non lues',
  new: 'Nouveau',
  empty: 'Rien pour le moment. Les nouvelles de votre argent apparaîtront ici.',
  categories: {
    transactions: 'Paiements',
    loans: 'Prêts',
    requests: 'Demandes',
    promotions: 'Promotions',
    account: 'Compte et sécurité',
    support: 'Assistance',
  },
  permission: {
    title: 'Sachez quand l’argent arrive',
    reason:
      'Autorisez les notifications pour suivre vos paiements et demandes.',
    allow: 'Autoriser',
    postpone: 'Plus tard',
    denied:
      'Votre téléphone bloque les notifications d’Agaseke. Vous pouvez toujours les lire dans l’application.',
    openSettings: 'Ouvrir les paramètres',
  },
  settings: {
    title: 'Choix des notifications',
    examples: {
      transactions: 'Argent reçu et envoyé',
      loans: 'Décisions et échéances',
      requests: 'Demandes reçues et réponses',
      promotions: 'Nouveautés et offres',
    },
    explanation:
      'Si vous désactivez les paiements, les demandes ou les prêts, leurs nouvelles restent dans votre liste de notifications, sans alerte ni SMS. Les messages de sécurité et les codes de recharge arrivent toujours par SMS.',
    failed: 'Votre choix n’a pas pu être enregistré. Veuillez réessayer.',
  },
};
