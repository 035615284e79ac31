import type { Translation } from '../../types';
import type { support as english } from '../en/support';

export const support: Translation<typeof english> = {
  title: 'Nous contacter',
  action: 'Nous contacter',
  section: 'Notifications et aide',
  listTitle: 'Vos messages',
  empty: 'Écrivez-nous, et la réponse apparaîtra ici.',
  write: 'Écrire un message',
  getHelp: 'Aide pour ce paiement',
  payment: 'Paiement',
  paymentSubject: 'Paiement {{reference}}',
  openReceipt: 'Voir le paiement',
  thread: 'Conversation',
  number: 'N°\u00a0{{number}}',
  reply: 'Votre réponse',
  authors: {
    customer: 'Vous',
    support: 'Assistance Agaseke',
  },
  statuses: {
    open: 'En cours',
    answered: 'Répondu',
    closed: 'Clôturé',
  },
  statusNotes: {
    open: 'Nous avons reçu votre message. Nous vous préviendrons de notre réponse.',
    closed: 'Cette conversation est clôturée. Une réponse la rouvre.',
  },
  form: {
    title: 'Nouveau message',
    subject: 'Objet',
    body: 'Message',
    bodyPlaceholder:
      'Dites-nous ce qui s’est passé. N’écrivez jamais votre PIN.',
    send: 'Envoyer le message',
    missing: {
      subject: 'Saisissez un objet.',
      body: 'Saisissez votre message.',
    },
  },
  attachments: {
    add: 'Joindre un fichier',
    remove: 'Retirer {{name}}',
    hint: 'Jusqu’à {{maxCount}} images ou PDF, de {{maxMegabytes}}\u00a0Mo chacun.',
    discardWarning:
      'Votre texte est conservé, mais vous devrez joindre vos fichiers à nouveau.',
    pickerFailed:
      'Impossible d’ouvrir ce fichier. Veuillez en choisir un autre.',
  },
};
