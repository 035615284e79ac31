import type { Translation } from '../../types';
import type { transfer as english } from '../en/transfer';

export const transfer: Translation<typeof english> = {
  destinationLabel: 'Ohereza kuri',
  segments: {
    user: 'Agaseke',
    mobile_money: 'Mobile money',
    bank: 'Banki',
    ewallet: 'Indi kofi',
  },
  destinations: {
    user: 'Agaseke',
    mobile_money: 'Mobile money',
    bank: 'Kuri banki',
    ewallet: 'Ikofi y’umufatanyabikorwa',
  },
  hints: {
    user: 'Ahita agera mu yindi kofi ya Agaseke.',
    mobile_money: 'Nimero iyo ari yo yose ya mobile money, n’iyawe irimo.',
    account: 'Urabona izina rya nyiri konti mbere yo kwishyura.',
  },
  institution: {
    bank: {
      label: 'Banki',
      choose: 'Hitamo banki',
      required: 'Hitamo banki y’uwakira.',
    },
    ewallet: {
      label: 'Ikofi y’umufatanyabikorwa',
      choose: 'Hitamo ikofi',
      required: 'Hitamo ikofi y’uwakira.',
    },
    empty: 'Nta n’imwe iboneka ubu. Hitamo ubundi buryo bwo kohereza.',
  },
  accountNumber: 'Nimero ya konti',
  accountRequired: 'Andika nimero ya konti.',
  mobileMoneyOffer: {
    message: 'Ushobora kohereza kuri mobile money y’iyi nimero.',
    action: 'Ohereza kuri mobile money',
  },
  fee: 'Ikiguzi {{fee}}',
  note: {
    label: 'Ubutumwa',
    title: 'Kongeraho ubutumwa',
    add: 'Ongeraho ubutumwa',
    hints: {
      shared: 'Bugaragara ku nyemezabwishyu yawe n’iy’uwakira.',
      private: 'Bugaragara ku nyemezabwishyu yawe gusa.',
    },
  },
  receivedTitle: 'Wakiriye amafaranga',
  sender: 'Uwohereje',
  sentThrough: 'Anyuze kuri',
  received: 'Yakiriwe',
  sent: 'Yoherejwe',
};
