import type { Translation } from '../../types';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  greeting: {
    morning: 'Mwaramutse',
    afternoon: 'Mwiriwe',
    evening: 'Mwiriwe',
  },
  balance: 'Amafaranga asigaye',
  balanceUnavailable: 'Asigaye ntabonetse',
  hideBalance: 'Hisha asigaye',
  showBalance: 'Erekana asigaye',
  addMoney: 'Bitsa',
  actions: {
    airtime: 'Amayinite',
    electricity: 'Umuriro',
    bundles: 'Amapaki',
    tax: 'Imisoro',
    send: 'Ohereza',
    loans: 'Inguzanyo',
    scan: 'Sikana',
    cashOut: 'Bikuza',
  },
  lastToken: 'Tokeni y’umuriro iheruka',
  recent: 'Ibiheruka',
  seeAll: 'Reba byose',
  capUntil:
    'Kuko wahinduye PIN wibagiwe, nturenza {{limit}} ku munsi kugeza ku wa {{date}}.',
  capUntilVerified:
    'Kuko wahinduye PIN wibagiwe, nturenza {{limit}} ku munsi. Saba ubufasha bemeze umwirondoro wawe bikurweho.',
};
