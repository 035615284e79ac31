import type { Translation } from '../../types';
import type { guest as english } from '../en/guest';

export const guest: Translation<typeof english> = {
  title: 'Kugura udafite konti',
  action: 'Gura udafite konti',
  introduction: 'Ishyura ukoresheje mobile money. Igisubizo kiza kuri SMS.',
  products: {
    airtime: 'Nimero iyo ari yo yose, ku miyoboro yombi',
    electricity: 'Tokeni ya mubazi yawe',
  },
  recent: 'Ibiheruka kuri iyi telefoni',
  smsPhoneHint: 'Nutayuzuza, SMS iraza kuri nimero yishyura.',
  payer: {
    title: 'Ni nde wishyura?',
    label: 'Nimero ya mobile money',
    hint: 'Iyi telefoni irabona ubusabe bwo kwemeza ubwishyu.',
  },
  confirm: {
    prompt:
      'Turasaba {{payer}} kwemeza akoresheje PIN ya mobile money. Nta mafaranga akurwaho mbere yaho.',
  },
  progress: {
    payment: 'Ubwishyu bwa mobile money',
    collecting: {
      processing:
        'Twasabye {{total}} kuri {{payer}}. Emeza ukoresheje PIN ya mobile money mu minota\u00a05.',
      delayed:
        'Reba ubusabe kuri {{payer}}. Niba wabwemeje, ntiwongere kwishyura: igisubizo kiraza kuri SMS.',
    },
    vending: {
      processing:
        'Twakiriye {{total}} yawe. Ubusanzwe bitwara amasegonda make.',
      delayed:
        'Twakiriye {{total}} yawe. Ntiwongere kwishyura: igisubizo kiraza kuri SMS, nibyanga turayagusubiza.',
    },
  },
  confirmationSms: 'Twohereje SMS ibyemeza kuri {{payer}}.',
  failed: {
    not_collected: 'Nta mafaranga yakuwe kuri {{payer}}.',
    refunding:
      'Turi gusubiza {{total}} kuri {{payer}}. Urabona SMS namara kugerayo.',
    refunded: 'Twasubije {{total}} kuri {{payer}}.',
  },
};
