import type { Translation } from '../../types';
import type { deletion as english } from '../en/deletion';

export const deletion: Translation<typeof english> = {
  title: 'Gusiba konti yanjye',
  action: 'Siba konti yanjye',
  request: 'Saba gusiba konti',
  pinTitle: 'Andika PIN ngo usibe konti yawe',
  cancel: 'Gumana konti yanjye',
  notice: 'Konti yawe izasibwa ku wa {{date}}.',
  cancelled: 'Konti yawe ntizasibwa.',
  review: 'Reba cyangwa uhagarike',
  states: {
    ready: {
      title: 'Usibe konti n’amakuru yawe?',
      message:
        'Uzaba ufite iminsi\u00a014 yo kwisubiraho. Nyuma yayo ntibizagaruka. Banza ubike raporo za konti ukeneye.',
    },
    blocked: {
      title: 'Mbere yo gusiba konti yawe',
      message: 'Banza urangize ibi bikurikira, hanyuma ugaruke hano.',
    },
    scheduled: {
      title: 'Konti yawe izasibwa ku wa {{date}}',
      message:
        'Ushobora kubihagarika mbere y’uwo munsi. Nuba ufite amafaranga cyangwa inguzanyo, tuzahagarika ubusabe tukumenyeshe.',
    },
    scheduledBlocked: {
      title: 'Gusiba biteganyijwe ku wa {{date}}',
      message:
        'Rangiza ibi bikurikira mbere y’uwo munsi, bitabaye ibyo tuzahagarika ubusabe.',
    },
  },
  blockers: {
    wallet_frozen: {
      title: 'Ikofi yawe yahagaritswe',
      remedy: 'Saba ubufasha bayifungure.',
    },
    transaction_pending: {
      title: 'Hari ubwishyu bugitegereje',
      remedy:
        'Tegereza igisubizo, cyangwa uhagarike kode yo kubikuza utakoresheje.',
    },
    application_open: {
      title: 'Hari ubusabe bw’inguzanyo butararangira',
      remedy: 'Buhagarikire mu Nguzanyo.',
    },
    loan_active: {
      title: 'Ufite inguzanyo utarishyura',
      remedy: 'Yishyure yose. Kwishyura mbere nta gihano.',
    },
    sponsored_loan_active: {
      title: 'Utera inkunga inguzanyo itararangira',
      remedy: 'Tegereza ko inguzanyo zose utera inkunga zishyurwa.',
    },
    partner_fees_unpaid: {
      title: 'Tugufitiye inyungu z’umuterankunga',
      remedy: 'Zizagera mu ikofi yawe ukwezi kurangiye.',
    },
    balance_remaining: {
      title: 'Uracyafite {{balance}}',
      remedy: 'Yohereze kuri mobile money cyangwa banki yawe.',
    },
    small_balance: {
      title: 'Uracyafite {{balance}}',
      remedy:
        'Ni make ku buryo atakoherezwa bisanzwe. Yohereze ku buntu kuri mobile money yawe.',
    },
  },
  terms: {
    title: 'Uko bigendekera amakuru yawe',
    erased: {
      title: 'Ibisibwa',
      message:
        'PIN, ibikoresho, igenamiterere, abo wabitse, amamenyesha n’ubutumwa wandikiye abashinzwe ubufasha.',
    },
    retained: {
      title: 'Ibibikwa imyaka 10',
      message:
        'Itegeko ridusaba kubika umwirondoro wawe, ubwishyu n’inguzanyo.',
    },
    freed: {
      title: 'Ushobora kugaruka',
      message: 'Nimero yawe n’indangamuntu bishobora gufungura konti nshya.',
    },
  },
};
