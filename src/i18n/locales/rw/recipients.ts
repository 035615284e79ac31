import type { Translation } from '../../types';
import type { recipients as english } from '../en/recipients';

export const recipients: Translation<typeof english> = {
  title: 'Abakira wabitse',
  saved: 'Ibyo wabitse',
  emptyMessage:
    'Bika nimero, mubazi cyangwa konti ukoresheje inyemezabwishyu yayo, ubutaha uyishyure utongeye kwandika.',
  openHistory: 'Reba ibikorwa',
  saveAction: {
    recipient: 'Bika uwakira',
    meter: 'Bika mubazi',
    number: 'Bika nimero',
  },
  saveTitle: {
    recipient: 'Kubika uwakira',
    meter: 'Kubika mubazi',
    number: 'Kubika nimero',
  },
  savedAs: 'Yabitswe nka {{nickname}}',
  editTitle: 'Guhindura uwakira',
  nickname: 'Izina',
  nicknameHint: {
    recipient: 'Ni wowe wenyine uribona. Urugero: Mama.',
    meter: 'Ni wowe wenyine uribona. Urugero: Mubazi yo mu rugo.',
  },
  nicknameRequired: 'Andika izina.',
  save: 'Bika',
  remove: 'Siba',
  removed: 'Uwakira yasibwe',
  payAgain: { in: 'Ongera ubitse', out: 'Ongera wishyure' },
  retry: 'Ongera ugerageze',
  warnings: {
    firstPayment: 'Ni ubwa mbere wishyuye uyu wakira. Genzura amakuru neza.',
    duplicate: {
      in: 'Wasabye iyi nimero amafaranga angana atya mu minota\u00a05 ishize. Komeza niba ushaka kuyabitsa kabiri.',
      out: 'Woherereje uyu wakira amafaranga angana atya mu minota\u00a05 ishize. Komeza niba ushaka kwishyura kabiri.',
    },
  },
};
