import type { Translation } from '../../types';
import type { recipients as english } from '../en/recipients';

export const recipients: Translation<typeof english> = {
  title: 'Bénéficiaires',
  saved: 'Enregistrés',
  emptyMessage:
    'Enregistrez un numéro, un compteur ou un compte depuis son reçu, et payez-le ensuite sans rien saisir.',
  openHistory: 'Ouvrir l’historique',
  saveAction: {
    recipient: 'Enregistrer le bénéficiaire',
    meter: 'Enregistrer le compteur',
    number: 'Enregistrer le numéro',
  },
  saveTitle: {
    recipient: 'Enregistrer le bénéficiaire',
    meter: 'Enregistrer le compteur',
    number: 'Enregistrer le numéro',
  },
  savedAs: 'Enregistré sous {{nickname}}',
  editTitle: 'Modifier le bénéficiaire',
  nickname: 'Surnom',
  nicknameHint: {
    recipient: 'Visible uniquement par vous. Par exemple\u00a0: Maman.',
    meter: 'Visible uniquement par vous. Par exemple\u00a0: Compteur maison.',
  },
  nicknameRequired: 'Saisissez un surnom.',
  save: 'Enregistrer',
  remove: 'Supprimer',
  removed: 'Bénéficiaire supprimé',
  payAgain: { in: 'Déposer à nouveau', out: 'Payer à nouveau' },
  retry: 'Réessayer le paiement',
  warnings: {
    firstPayment:
      'C’est votre premier paiement à ce bénéficiaire. Vérifiez les détails.',
    duplicate: {
      in: 'Vous avez demandé ce montant à ce numéro il y a moins de 5\u00a0minutes. Continuez seulement pour le déposer deux fois.',
      out: 'Vous avez envoyé ce montant à ce bénéficiaire il y a moins de 5\u00a0minutes. Continuez seulement pour payer deux fois.',
    },
  },
};
