import type { Translation } from '../../types';
import type { bills as english } from '../en/bills';

export const bills: Translation<typeof english> = {
  meterNumber: 'Nimero ya cashpower',
  meterHint:
    'Ubusanzwe ni imibare\u00a011. Urabona izina rya nyirayo mbere yo kwishyura.',
  meterRequired: 'Andika nimero ya cashpower.',
  smsPhone: 'Ohereza tokeni kuri (si ngombwa)',
  smsPhoneHint: 'Nutayuzuza, SMS iraza kuri nimero yawe.',
  bundles: {
    kind: 'Ubwoko bw’ipaki',
    kinds: { data: 'Interineti', voice: 'Guhamagara' },
    validity_one: 'Imara umunsi {{count}}',
    validity_other: 'Imara iminsi {{count}}',
    validityLabel: 'Igihe imara',
    days_one: 'Umunsi {{count}}',
    days_other: 'Iminsi {{count}}',
    empty: {
      data: 'Nta mapaki ya interineti agurishwa kuri uyu muyoboro.',
      voice: 'Nta mapaki yo guhamagara agurishwa kuri uyu muyoboro.',
    },
    buyAirtime: 'Gura amayinite',
  },
  tax: {
    lookup: 'Shakisha',
    referenceHint:
      'Doc ID iri ku imenyekanisha ryawe, si TIN. Urabanza kubona ayo kwishyura.',
    referenceRequired: 'Andika nimero ya RRA.',
    amountDue: 'Ayo kwishyura',
    type: 'Ubwoko bw’umusoro',
    types: {
      PAYE: 'Umusoro ku mushahara',
      VAT: 'TVA',
      'Income tax': 'Umusoro ku nyungu',
      'Trading licence': 'Ipatante',
      'Rental income': 'Umusoro ku bukode',
    },
    payInFull: 'Ishyura yose',
    payPart: 'Ishyura igice',
    partAllowed: 'Ushobora kwishyura mu bice, uhereye kuri {{min}}.',
    fullOnly: 'Uyu musoro wishyurirwa rimwe wose.',
  },
};
