import type { Translation } from '../../types';
import type { documents as english } from '../en/documents';

export const documents: Translation<typeof english> = {
  pageNumber: 'Page {{pageNumber}} sur {{pageCount}}',
  status: 'Statut',
  details: 'Détails',
  fileFailed:
    'Votre téléphone n’a pas pu préparer le fichier. Libérez de l’espace et réessayez.',
  receipt: {
    fileName: 'recu',
    save: 'Enregistrer',
    open: 'Ouvrir',
    share: 'Partager',
    saved: 'Reçu enregistré sur ce téléphone.',
    listTitle: 'Reçus enregistrés',
    listHint:
      'Touchez un reçu pour ouvrir son PDF, même hors ligne. La déconnexion les supprime de ce téléphone.',
    units: 'Unités',
  },
  loan: {
    fileName: 'pret',
    title: 'Conditions du prêt',
    borrower: 'Emprunteur',
    dueDate: 'Date d’échéance',
    principal: 'Capital',
    interest: 'Intérêts',
    amount: 'Échéance',
    noSchedule:
      'Les échéances sont fixées au versement du prêt. La première tombe un mois plus tard.',
  },
  statement: {
    fileName: 'releve',
    title: 'Relevé',
    limit: 'Un relevé couvre jusqu’à {{maxMonths}}\u00a0mois.',
    format: 'Format',
    formatHints: {
      pdf: 'À lire, à imprimer ou à présenter à une banque.',
      csv: 'À ouvrir dans un tableur.',
    },
    submit: 'Obtenir le relevé',
    downloading: 'Téléchargement\u00a0: {{percent}}\u00a0%',
    building: 'Préparation du PDF\u00a0: {{percent}}\u00a0%',
    issued: 'Émis le',
    openingBalance: 'Solde d’ouverture',
    totalIn: 'Entrées',
    totalOut: 'Sorties',
    closingBalance: 'Solde de clôture',
    balance: 'Solde',
    provisional: 'Provisoire',
    explanation:
      'Les montants sont en RWF et les heures sont celles de Kigali. Les sorties incluent les frais. Les paiements échoués et les dépôts en attente ne modifient pas le solde. Les lignes en attente sont provisoires.',
    empty: 'Aucune transaction sur cette période.',
  },
};
