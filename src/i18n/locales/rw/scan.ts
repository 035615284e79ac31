import type { Translation } from '../../types';
import type { scan as english } from '../en/scan';

export const scan: Translation<typeof english> = {
  title: 'Gusikana no kwishyura',
  instruction: 'Erekeza kamera kuri kode QR ya Agaseke',
  lookingUp: 'Turi kugenzura kode…',
  scanAgain: 'Ongera usikane',
  turnTorchOn: 'Cana itoroshi',
  turnTorchOff: 'Zimya itoroshi',
  enterCode: 'Andika kode y’umucuruzi',
  codeHint: 'Imibare 6 iri munsi ya kode QR y’umucuruzi.',
  errors: {
    notPaymentCode:
      'Iyi si kode yo kwishyura. Shaka kode QR ya Agaseke, cyangwa wandike kode y’umucuruzi.',
    otherNetwork:
      'Iyi kode ni iy’undi muyoboro wo kwishyura. Saba kode ya Agaseke.',
    codeLength: 'Andika imibare\u00a06 ya kode.',
  },
  camera: {
    denied: {
      title: 'Kwemerera kamera gusikana',
      message:
        'Agaseke ikoresha kamera mu gusoma kode QR gusa. Ntifata amafoto.',
      action: 'Emerera kamera',
    },
    blocked: {
      title: 'Kamera ntiyemerewe',
      message:
        'Kugira ngo usikane, emerera Agaseke gukoresha kamera mu Igenamiterere.',
      action: 'Fungura Igenamiterere',
    },
    unavailable: {
      title: 'Kamera ntiyafungutse',
      message: 'Ushobora kwishyura ukoresheje kode y’umucuruzi.',
      action: '$t(common.tryAgain)',
    },
  },
  receive: {
    title: 'Kwakira amafaranga',
    action: 'Akira',
    codeLabel: 'Kode QR yawe',
    instruction:
      'Umuntu wese ufite Agaseke ashobora gusikana iyi kode akakoherereza amafaranga.',
    received: 'Wakiriye {{amount}} avuye kwa {{name}} · {{time}}',
    copyNumber: 'Koporora nimero yanjye',
  },
};
