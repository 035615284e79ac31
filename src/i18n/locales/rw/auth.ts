import type { Translation } from '../../types';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  welcome: {
    tagline:
      'Ishyura fagitire, gura amayinite, ohereza amafaranga kandi usabe inguzanyo, byose mu ikofi imwe.',
    createAccount: 'Fungura konti',
    signIn: 'Injira',
  },
  help: {
    open: 'Ubufasha',
    title: 'Gusaba ubufasha',
    call: 'Duhamagare',
    email: 'Ohereza imeyili',
    fraudWarning: 'Ntituzigera tugusaba PIN yawe cyangwa umubare ngenzuzi.',
    noApp:
      'Nta porogaramu kuri iyi telefoni ibasha kubifungura. Koresha amakuru ari hejuru.',
  },
  stepProgress: 'Intambwe ya {{number}} muri {{total}}',
  signUp: {
    title: 'Gufungura konti',
    description:
      'Andika nimero ya telefoni yawe. Turakoherereza umubare ngenzuzi kuri SMS.',
    pinTitle: 'Guhitamo PIN',
  },
  signIn: {
    title: 'Kwinjira',
    pinTitle: 'Murakaza neza',
    description: 'Andika nimero ya telefoni ya konti yawe.',
    account: 'Kwinjira na {{phone}}',
    existingAccount: '{{phone}} isanzwe ifite konti.',
    changeNumber: 'Koresha indi nimero',
  },
  code: {
    title: 'Kwandika umubare ngenzuzi',
    description: 'Twohereje imibare\u00a06 muri SMS kuri {{phone}}.',
    label: 'Umubare ngenzuzi',
    paste: 'Omeka',
    resend: 'Ohereza undi mubare',
    resent: 'Twakoherereje undi mubare ngenzuzi.',
    resendIn: 'Saba undi nyuma ya {{time}}',
  },
  identity: {
    title: 'Umwirondoro wawe',
    description: 'Andika amakuru yawe nk’uko ari ku ndangamuntu.',
    fullName: 'Amazina yombi',
    nationalId: 'Nimero y’indangamuntu',
    nationalIdHint: 'Imibare 16 iri imbere ku ndangamuntu yawe.',
  },
  newPin: {
    description:
      'Iyi mibare\u00a05 uzayikoresha mu kwinjira no kwishyura. Yigire ibanga.',
    confirmTitle: 'Kwemeza PIN yawe',
    confirmDescription: 'Ongera wandike ya mibare\u00a05.',
    mismatch: 'PIN zombi ntizihuye. Ongera uhitemo PIN.',
  },
  pin: {
    hint: 'Andika PIN yawe',
    lockedTitle: 'Konti yafunzwe',
    lockedMessage_one:
      'Wibeshye PIN inshuro nyinshi. Konti yawe ifunzwe umunota\u00a0{{count}}.',
    lockedMessage_other:
      'Wibeshye PIN inshuro nyinshi. Konti yawe ifunzwe iminota\u00a0{{count}}.',
  },
  biometrics: {
    confirm: 'Emeza muri Agaseke',
    usePin: 'Koresha PIN',
    use: {
      fingerprint: 'Koresha igikumwe',
      face: 'Koresha isura',
    },
  },
  pinReset: {
    title: 'Gushyiraho PIN nshya',
    description: 'Urakenera ibi bintu bibiri.',
    smsCode: 'Umubare ngenzuzi muri SMS',
    sendCode: 'Ohereza umubare',
    nationalIdTitle: 'Kwemeza ko ari wowe',
    nationalIdDescription: 'Andika nimero y’indangamuntu wafunguje konti.',
    newPinTitle: 'Guhitamo PIN nshya',
    doneTitle: 'PIN yawe yahinduwe',
    done: 'Konti yawe yasohowe ku zindi telefoni zose.',
    doneSignedOut: 'Uzakoreshe PIN nshya igihe uzongera kwinjira.',
    capRule:
      'Nyuma yo guhindura PIN, ntushobora kwishyura arenze 20,000\u00a0RWF ku munsi cyangwa gusaba inguzanyo. Bimara amasaha\u00a024 niba warigeze kwinjirira kuri iyi telefoni, bitaba ibyo bikageza igihe abashinzwe ubufasha bemeje ko ari wowe.',
    capUntilDate:
      'Kugeza ku wa {{date}}, ntushobora kwishyura arenze {{amount}} ku munsi cyangwa gusaba inguzanyo.',
    capUntilVerified:
      'Ntushobora kwishyura arenze {{amount}} ku munsi cyangwa gusaba inguzanyo kugeza twemeje ko ari wowe. Kanda Ubufasha utuvugishe.',
  },
  lock: {
    title: 'Muraho, {{name}}',
    enterPin: 'Andika PIN yawe ufungure.',
    offline:
      'Ntitwagenzura PIN yawe nta interineti. Koresha uburyo ufungura telefoni urebe ibikorwa byabitswe.',
    useScreenLock: 'Fungura',
    screenLockPrompt: 'Fungura Agaseke',
    noScreenLock:
      'Iyi telefoni nta buryo bwo kuyifunga ifite. Shaka interineti ufunguze PIN yawe.',
  },
  signOut: {
    action: 'Sohoka',
    title: 'Urashaka gusohoka muri Agaseke?',
    message:
      'Amafaranga yawe aguma kuri konti. Uzakenera PIN na interineti kugira ngo wongere winjire.',
  },
};
