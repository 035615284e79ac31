import type { Translation } from '../../types';
import type { transfer as english } from '../en/transfer';

export const transfer: Translation<typeof english> = {
  destinationLabel: 'Envoyer vers',
  segments: {
    user: 'Agaseke',
    mobile_money: 'Mobile money',
    bank: 'Banque',
    ewallet: 'Autre',
  },
  destinations: {
    user: 'Agaseke',
    mobile_money: 'Mobile money',
    bank: 'Virement bancaire',
    ewallet: 'Portefeuille partenaire',
  },
  hints: {
    user: 'Arrive aussitôt dans un autre portefeuille Agaseke.',
    mobile_money: 'Tout numéro mobile money, y compris le vôtre.',
    account: 'Vous verrez le nom du titulaire avant de payer.',
  },
  institution: {
    bank: {
      label: 'Banque',
      choose: 'Choisir une banque',
      required: 'Choisissez la banque du bénéficiaire.',
    },
    ewallet: {
      label: 'Portefeuille partenaire',
      choose: 'Choisir un portefeuille',
      required: 'Choisissez le portefeuille du bénéficiaire.',
    },
    empty:
      'Aucun n’est disponible pour le moment. Choisissez un autre mode d’envoi.',
  },
  accountNumber: 'Numéro de compte',
  accountRequired: 'Saisissez le numéro de compte.',
  mobileMoneyOffer: {
    message: 'Vous pouvez tout de même envoyer sur son compte mobile money.',
    action: 'Envoyer par mobile money',
  },
  fee: 'Frais {{fee}}',
  note: {
    label: 'Note',
    title: 'Ajouter une note',
    add: 'Ajouter une note',
    hints: {
      shared: 'Visible sur votre reçu et sur celui du bénéficiaire.',
      private: 'Visible uniquement sur votre reçu.',
    },
  },
  receivedTitle: 'Argent reçu',
  sender: 'De',
  sentThrough: 'Envoyé via',
  received: 'Reçu',
  sent: 'Envoyé',
};
