import type { Translation } from '../../types';
import type { loans as english } from '../en/loans';

export const loans: Translation<typeof english> = {
  months_one: 'Ukwezi {{count}}',
  months_other: 'Amezi {{count}}',
  amountRange: '{{min}} kugeza {{max}}',
  choose: 'Hitamo',
  choiceRequired: 'Hitamo kimwe ku rutonde.',
  status: {
    submitted: 'Bwoherejwe',
    under_review: 'Burasuzumwa',
    approved: 'Bwemewe',
    rejected: 'Bwanzwe',
    cancelled: 'Bwahagaritswe',
    disbursed: 'Irishyurwa',
    closed: 'Yishyuwe',
    late: 'Yakerewe',
  },
  due: {
    dueOn: 'Ishyura bitarenze {{date}}',
    lateSince: 'Yakerewe: itariki yari {{date}}',
  },
  tab: {
    applications: 'Ubusabe bwanjye',
    closedLoans: 'Inguzanyo zishyuwe',
    leftToPay: 'Ideni risigaye: {{amount}}',
    termRange: 'Amezi {{minTerm}} kugeza {{maxTerm}}',
    rate: '{{rate}} ku kwezi',
    fee: 'Ikiguzi {{fee}}',
    promise:
      'Ubona ikiguzi cyose mbere yo gusaba. Kwishyura mbere nta gihano bigira.',
    noProducts: 'Nta nguzanyo zitangwa ubu. Uzongere urebe nyuma.',
  },
  apply: {
    title: 'Gusaba inguzanyo',
    amount: 'Ukeneye amafaranga angahe?',
    term: 'Igihe cyo kwishyura',
    submit: 'Ohereza ubusabe',
    pinTitle: 'Andika PIN usabe {{amount}}, uzishyure {{total}}',
    incomplete:
      'Hari ibisubizo bibura cyangwa bigomba gukosorwa. Reba ahari umutuku.',
    unknownOutcome:
      'Igisubizo nticyageze kuri telefoni yawe. Niba twakiriye ubusabe, burafunguka hano. Kongera kubwohereza ntibikora ubwa kabiri.',
  },
  discard: {
    title: 'Ureke ubu busabe?',
    message: 'Ntiburoherezwa, kandi ibyo wanditse birasibika.',
    confirm: 'Bureke',
    close: 'Komeza wandike',
  },
  keyFacts: {
    title: 'Amakuru y’ingenzi',
    rows: {
      receivedAmount: 'Ayo wakira',
      installmentAmount: 'Ayishyurwa buri kwezi',
      lastInstallmentAmount: 'Icyiciro cya nyuma',
      totalAmount: 'Ayishyurwa yose',
      amount: 'Ingano y’inguzanyo',
      termMonths: 'Igihe',
      fee: 'Ikiguzi gikurwamo',
      totalInterest: 'Inyungu zose',
      monthlyRateBasisPoints: 'Ijanisha ku kwezi',
      aprBasisPoints: 'Ijanisha mbumbe ku mwaka',
    },
    note: 'Inyungu ibarwa buri kwezi ku nguzanyo yose. Ijanisha mbumbe ku mwaka ririmo n’ikiguzi. Kwishyura mbere nta gihano bigira, kandi nta gihano cy’ubukererwe.',
  },
  details: {
    title: 'Ibisobanuro',
    reference: 'Nimero y’inguzanyo',
    purpose: 'Impamvu',
    purposeQuestion: 'Inguzanyo ni iyo gukora iki?',
    purposeHint: 'Urugero: amafaranga y’ishuri cyangwa gusana igisenge.',
    businessPurposeHint: 'Urugero: kurangura cyangwa kugura ibikoresho.',
    businessName: 'Izina ry’ubucuruzi',
    sector: 'Ubwoko bw’ubucuruzi',
    district: 'Akarere',
    monthlySales: 'Ayo ucuruza ku kwezi',
    monthlySalesHint: 'Gereranya ukurikije ukwezi gusanzwe.',
    tin: 'Nimero y’usora (TIN)',
  },
  sectors: {
    agriculture: 'Ubuhinzi n’ubworozi',
    trade: 'Ubucuruzi',
    services: 'Serivisi',
    transport: 'Ubwikorezi',
    manufacturing: 'Ubukorikori n’inganda',
    hospitality: 'Resitora n’amacumbi',
    construction: 'Ubwubatsi',
    other: 'Ibindi',
  },
  timeline: {
    title: 'Uko byagenze',
    submitted: 'Ubusabe bwoherejwe',
    under_review: 'Isuzuma ryatangiye',
    approved: 'Ubusabe bwemewe',
    rejected: 'Ubusabe bwanzwe',
    cancelled: 'Wahagaritse ubusabe',
    disbursed: 'Yashyizwe mu ikofi yawe',
    closed: 'Yishyuwe yose',
    review: 'Butegereje isuzuma',
    decision: 'Icyemezo',
    disbursement: 'Amafaranga mu ikofi yawe',
    repayment: 'Kwishyura',
  },
  application: {
    applyAgain: 'Ongera usabe',
    waiting:
      'Twakiriye ubusabe bwawe. Tuzakumenyesha icyemezo nikimara gufatwa.',
    cancelled: 'Wahagaritse ubu busabe. Nta deni ufite.',
    rejected:
      'Ntitwashoboye kwemera ubu busabe, kandi nta deni ufite. Impamvu: {{reason}}',
    cancel: 'Hagarika ubusabe',
  },
  cancel: {
    title: 'Uhagarike ubu busabe?',
    message: 'Nta kiguzi, kandi ushobora kongera gusaba igihe cyose.',
    confirm: 'Yego, buhagarike',
    close: 'Bugumane',
  },
  detail: {
    title: 'Inguzanyo',
    leftToPay: 'Ideni risigaye',
    repaidInFull: 'Yishyuwe yose',
    progress: 'Wishyuye {{paidCount}} kuri {{termMonths}}',
    progressWithNext:
      'Wishyuye {{paidCount}} kuri {{termMonths}} · igikurikira ni ku wa {{date}}',
    late: '{{amount}} yakerewe; itariki yari {{date}}. Nta gihano, ariko ntiwasaba indi nguzanyo utarayishyura.',
    closed: 'Iyi nguzanyo yarangiye. Nta deni risigaye.',
    sponsoredFee: 'Umuterankunga yakwishyuriye ikiguzi cya {{fee}}.',
  },
  schedule: {
    title: 'Gahunda yo kwishyura',
    breakdown: '{{principal}} + inyungu {{interest}}',
    partlyPaid: 'Wishyuye {{paid}} kuri {{amount}}',
    paid: 'Cyishyuwe',
    late: 'Cyakerewe',
    next: 'Igikurikira',
  },
  repay: {
    action: 'Ishyura ubu',
    short: 'Ishyura',
    title: 'Urashaka kwishyura angahe?',
    due: 'Agomba kwishyurwa',
    full: 'Ideni ryose',
    fullHint: 'Birangiza inguzanyo, nta gihano',
    other: 'Andi mafaranga',
  },
  standingOrder: {
    title: 'Kwishyura byikora',
    summary: '{{amount}} ku itariki {{day}}',
    off: 'Ishyura buri kwezi',
    amount: 'Amafaranga ya buri kwezi',
    amountHint: 'Icyiciro cyawe ni {{installment}}.',
    day: 'Itariki ya buri kwezi',
    turnOn: 'Bifungure',
    save: 'Bika impinduka',
    pinTitle:
      'Andika PIN ujye wishyura {{amount}} ku itariki {{day}} ya buri kwezi',
    explanation:
      'Tuyakura mu ikofi yawe guhera 06:00 kuri iyo tariki, tutarengeje ideni ufite. Iyo amafaranga adahagije ntacyo dukuramo: turakumenyesha, tukongera kugerageza buri saha uwo munsi. Bihagarara inguzanyo irangiye.',
    lateDay:
      'Itariki {{day}} iri nyuma y’itariki ntarengwa, ari yo {{dueDay}}. Icyiciro gishobora gukererwa mbere y’uko cyishyurwa.',
    lowAmount:
      'Aya ari munsi y’icyiciro cyawe. Jya wiyishyurira asigaye buri kwezi kugira ngo udakererwa.',
    nextRun: 'Ubwishyu bukurikira: {{date}}',
    retrying: 'Turongera kugerageza buri saha uyu munsi.',
    results: {
      paid: '{{amount}} yishyuwe ku wa {{date}}.',
      insufficient_balance:
        '{{amount}} ntiyishyuwe ku wa {{date}}: amafaranga ntiyari ahagije.',
      daily_limit_exceeded:
        '{{amount}} ntiyishyuwe ku wa {{date}}: yarengaga amafaranga ntarengwa ku munsi.',
      wallet_frozen:
        '{{amount}} ntiyishyuwe ku wa {{date}}: ikofi yawe yari yahagaritswe.',
    },
  },
};
