import type { Translation } from '../../types';
import type { payment as english } from '../en/payment';

export const payment: Translation<typeof english> = {
  types: {
    topup: {
      title: 'Kubitsa amafaranga',
      accountLabel: 'Mobile money',
      nameLabel: 'Uwishyuye',
      successTitle: 'Amafaranga yabikijwe',
    },
    loan_disbursement: {
      title: 'Inguzanyo yakiriwe',
      accountLabel: 'Inguzanyo',
      nameLabel: 'Ubwoko',
      successTitle: 'Inguzanyo yakiriwe',
    },
    loan_repayment: {
      title: 'Kwishyura inguzanyo',
      accountLabel: 'Inguzanyo',
      nameLabel: 'Ubwoko',
      successTitle: 'Ubwishyu bwakiriwe',
    },
    partner_fee: {
      title: 'Ikiguzi cy’umuterankunga',
      accountLabel: 'Impamvu',
      nameLabel: 'Ibisobanuro',
      successTitle: 'Ikiguzi cy’inguzanyo cyishyuwe',
    },
    transfer: {
      title: 'Kohereza amafaranga',
      accountLabel: 'Konti',
      nameLabel: 'Uwakira',
      successTitle: 'Amafaranga yoherejwe',
    },
    request_pay: {
      title: 'Ubusabe bwo kwishyura',
      accountLabel: 'Konti',
      nameLabel: 'Uwasabye',
      successTitle: 'Ubusabe bwishyuwe',
    },
    closing_transfer: {
      title: 'Kohereza asigaye',
      accountLabel: 'Mobile money',
      nameLabel: 'Uwakira',
      successTitle: 'Asigaye yoherejwe',
    },
    airtime: {
      title: 'Kugura amayinite',
      accountLabel: 'Telefoni',
      nameLabel: 'Uwakira',
      successTitle: 'Amayinite yoherejwe',
    },
    bundle: {
      title: 'Kugura ipaki',
      accountLabel: 'Telefoni',
      nameLabel: 'Uwakira',
      successTitle: 'Ipaki yoherejwe',
    },
    tax: {
      title: 'Kwishyura umusoro',
      accountLabel: 'Nimero ya RRA',
      nameLabel: 'Usora',
      successTitle: 'Umusoro wishyuwe',
    },
    electricity: {
      title: 'Kugura umuriro',
      accountLabel: 'Mubazi',
      nameLabel: 'Nyirayo',
      successTitle: 'Umuriro wishyuwe',
    },
    merchant: {
      title: 'Kwishyura umucuruzi',
      accountLabel: 'Kode y’umucuruzi',
      nameLabel: 'Umucuruzi',
      successTitle: 'Umucuruzi yishyuwe',
    },
    reversal: {
      title: 'Isubizwa',
      accountLabel: 'Igikorwa cyasubijwe',
      nameLabel: 'Urundi ruhande',
      successTitle: 'Ubwishyu bwasubijwe',
    },
    cashout: {
      title: 'Kubikuza',
      accountLabel: 'Kode y’umu-agent',
      nameLabel: 'Umu-agent',
      successTitle: 'Amafaranga yabikujwe',
    },
  },
  description: 'Ibisobanuro',
  amountLabel: 'Amafaranga',
  fee: 'Ikiguzi',
  total: 'Igiteranyo',
  network: 'Umuyoboro',
  defaultNetworkLabels: { netA: 'Umuyoboro A', netB: 'Umuyoboro B' },
  backToHome: 'Subira Ahabanza',
  resume: 'Komeza kwishyura',
  phone: {
    ownMobileMoney: 'Mobile money yanjye',
    owner: 'Nyiri nimero',
    own: 'Nimero yanjye',
    other: 'Indi nimero',
    networkHint:
      'Umenyekanira kuri nimero. Wuhindure niba nimero yarimukiye ku wundi muyoboro.',
  },
  amount: {
    balance: 'Asigaye {{balance}}',
    range: 'Andika {{min}} kugeza {{max}}.',
    paste: 'Omeka',
    pasteHint: 'Kanda ugumeho kugira ngo womeke amafaranga',
  },
  confirm: {
    title: 'Kwemeza',
    purpose: 'Igikorwa',
    smsPhone: 'SMS ijya kuri',
    balanceAfter: 'Hazasigara: {{balance}}',
    submit: {
      in: 'Bitsa {{total}}',
      out: 'Ishyura {{total}}',
    },
    pinTitle: {
      in: 'Andika PIN ubitse {{total}}',
      out: 'Andika PIN wishyure {{total}}',
    },
    addMoney: 'Bitsa amafaranga',
    earlierPayment: 'Turacyagenzura ubwishyu buheruka. Uzishyura nibirangira.',
    storageFailed:
      'Telefoni yawe ntiyabashije kubika ubu bwishyu, nta cyoherejwe. Siba ibintu bimwe wongere ugerageze.',
  },
  checking: {
    title: 'Turi kugenzura ubwishyu.\nNtiwongere kwishyura.',
    message:
      'Igisubizo nticyageze kuri telefoni yawe. Turakwereka uko byagenze nitumara kubimenya.',
    offline:
      'Turakwereka uko byagenze interineti nigaruka, n’iyo wafunga porogaramu.',
  },
  notPaid: {
    title: 'Nta mafaranga yakuweho',
    message:
      'Ubwishyu bwawe ntibwakozwe, kandi ntibuzakorwa nyuma. Ushobora kongera gutangira nta mpungenge.',
  },
  pending: {
    processing: {
      in: {
        title: 'Emeza kuri telefoni yawe',
        message:
          'Twasabye {{total}} kuri {{account}}. Emeza ukoresheje PIN ya mobile money mu minota\u00a05.',
      },
      out: {
        title: 'Ubwishyu buri gukorwa',
        message:
          'Turi kwishyura {{total}} kuri {{account}}. Ubusanzwe bitwara amasegonda make.',
      },
    },
    delayed: {
      in: {
        title: 'Biri gutinda kurusha ubusanzwe',
        message:
          'Reba ubusabe kuri {{account}}. Niba wabwemeje, ntiwongere kwishyura: tuzakumenyesha amafaranga nagera.',
      },
      out: {
        title: 'Biri gutinda kurusha ubusanzwe',
        message:
          'Utanga serivisi ntarasubiza. Ntiwongere kwishyura: tuzakumenyesha, kandi nibyanga uzasubizwa amafaranga yawe.',
      },
    },
    lastChecked: 'Biheruka kurebwa: {{time}}',
    steps: {
      debited: 'Yakuwe mu ikofi yawe',
      sent: 'Yohererejwe utanga serivisi',
      awaitingProvider: 'Dutegereje utanga serivisi',
      requested: 'Ubusabe bwoherejwe',
      awaitingApproval: 'Dutegereje ko byemezwa',
      credited: 'Gushyirwa mu ikofi yawe',
    },
  },
  receipt: {
    title: 'Inyemezabwishyu',
    date: 'Itariki',
    reference: 'Nimero y’igikorwa',
    failed: {
      title: 'Kwishyura byanze',
      topupTitle: 'Amafaranga ntiyabikijwe',
      in: 'Nta mafaranga yakuweho, n’ayo mu ikofi ntiyahindutse.',
      out: 'Amafaranga {{total}} yasubijwe mu ikofi yawe.',
    },
    reversed: {
      title: 'Ubwishyu bwasubijwe',
      in: 'Ubu bwishyu bwahagaritswe, amafaranga asubizwa uwayohereje.',
      out: 'Ubu bwishyu bwahagaritswe, amafaranga asubizwa mu ikofi yawe.',
    },
  },
  failureReasons: {
    insufficient_funds: 'Konti ya mobile money ntiriho amafaranga ahagije.',
    declined: 'Ubusabe bwanzwe.',
    payer_timeout: 'Ubusabe ntibwemejwe ku gihe.',
    account_not_found: 'Utanga serivisi ntazi iyi nimero.',
    provider_refused: 'Utanga serivisi ntiyabashije kurangiza ubu bwishyu.',
    cashout_cancelled: 'Wahagaritse uku kubikuza.',
    cashout_expired: 'Kode yo kubikuza ntiyakoreshejwe mu minota\u00a015.',
    cashout_blocked:
      'Umu-agent yanditse kode itari yo inshuro 5, bituma duhagarika kubikuza.',
  },
  token: {
    single: 'Tokeni yawe',
    numbered: 'Tokeni ya {{number}} muri {{tokenCount}}',
    enterInOrder: 'Andika tokeni zose muri mubazi, uko zikurikirana.',
    units: '{{units}}\u00a0kWh · no\u00a0kuri\u00a0SMS',
    resend: 'Ongera wohereze',
    resent: 'Twongeye kohereza SMS kuri {{phone}}.',
  },
};
