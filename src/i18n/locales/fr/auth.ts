import type { Translation } from '../../types';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  welcome: {
    tagline:
      'Factures, crédit, transferts et prêts, dans un seul portefeuille.',
    createAccount: 'Créer un compte',
    signIn: 'Se connecter',
  },
  help: {
    open: 'Aide',
    title: 'Contacter l’assistance',
    call: 'Nous appeler',
    email: 'Nous écrire',
    fraudWarning: 'Nous ne demandons jamais votre PIN ni votre code SMS.',
    noApp:
      'Aucune application ne peut l’ouvrir. Utilisez les coordonnées ci-dessus.',
  },
  stepProgress: 'Étape {{number}} sur {{total}}',
  signUp: {
    title: 'Créez votre compte',
    description: 'Saisissez votre numéro. Nous vous enverrons un code par SMS.',
    pinTitle: 'Choisissez un PIN',
  },
  signIn: {
    title: 'Connectez-vous',
    pinTitle: 'Bon retour',
    description: 'Saisissez le numéro de téléphone de votre compte.',
    account: 'Connexion avec le {{phone}}',
    existingAccount: 'Le {{phone}} a déjà un compte.',
    changeNumber: 'Utiliser un autre numéro',
  },
  code: {
    title: 'Saisissez le code',
    description:
      'Nous avons envoyé un code à 6\u00a0chiffres par SMS au {{phone}}.',
    label: 'Code de vérification',
    paste: 'Coller',
    resend: 'Envoyer un nouveau code',
    resent: 'Nous vous avons envoyé un nouveau code.',
    resendIn: 'Nouveau code dans {{time}}',
  },
  identity: {
    title: 'Présentez-vous',
    description: 'Saisissez vos informations comme sur votre carte d’identité.',
    fullName: 'Nom complet',
    nationalId: 'Numéro de carte d’identité',
    nationalIdHint: 'Les 16\u00a0chiffres au recto de votre carte.',
  },
  newPin: {
    description:
      'Ces 5\u00a0chiffres servent à vous connecter et à payer. Gardez-les secrets.',
    confirmTitle: 'Confirmez votre PIN',
    confirmDescription: 'Saisissez à nouveau les mêmes 5\u00a0chiffres.',
    mismatch: 'Les PIN sont différents. Choisissez à nouveau votre PIN.',
  },
  pin: {
    hint: 'Saisissez votre PIN',
    lockedTitle: 'Compte verrouillé',
    lockedMessage_one:
      'Trop de PIN incorrects. Votre compte est verrouillé pendant {{count}}\u00a0minute.',
    lockedMessage_other:
      'Trop de PIN incorrects. Votre compte est verrouillé pendant {{count}}\u00a0minutes.',
  },
  biometrics: {
    confirm: 'Confirmer dans Agaseke',
    usePin: 'Utiliser le PIN',
    use: {
      fingerprint: 'Utiliser l’empreinte',
      face: 'Utiliser le visage',
    },
  },
  pinReset: {
    title: 'Réinitialisez votre PIN',
    description: 'Il vous faut ces deux éléments.',
    smsCode: 'Un code par SMS',
    sendCode: 'Envoyer le code',
    nationalIdTitle: 'Confirmez votre identité',
    nationalIdDescription:
      'Saisissez le numéro de la carte utilisée à l’ouverture du compte.',
    newPinTitle: 'Choisissez un nouveau PIN',
    doneTitle: 'Votre PIN est modifié',
    done: 'Votre compte a été déconnecté des autres téléphones.',
    doneSignedOut: 'Utilisez votre nouveau PIN à la prochaine connexion.',
    capRule:
      'Après une réinitialisation, vos paiements sont limités à 20\u00a0000\u00a0RWF par jour, sans demande de prêt. Cela dure 24\u00a0heures si vous avez déjà utilisé votre compte sur ce téléphone, sinon jusqu’à votre vérification par l’assistance.',
    capUntilDate:
      'Jusqu’au {{date}}, vos paiements sont limités à {{amount}} par jour, sans demande de prêt.',
    capUntilVerified:
      'Vos paiements sont limités à {{amount}} par jour, sans demande de prêt, jusqu’à votre vérification par l’assistance. Contactez-nous depuis l’Aide.',
  },
  lock: {
    title: 'Bonjour, {{name}}',
    enterPin: 'Saisissez votre PIN pour déverrouiller.',
    offline:
      'Votre PIN ne peut pas être vérifié hors ligne. Utilisez le verrouillage du téléphone pour voir votre activité enregistrée.',
    useScreenLock: 'Déverrouiller',
    screenLockPrompt: 'Déverrouiller Agaseke',
    noScreenLock:
      'Ce téléphone n’a pas de verrouillage d’écran. Connectez-vous à Internet pour utiliser votre PIN.',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter d’Agaseke\u00a0?',
    message:
      'Votre argent reste sur votre compte. Il vous faudra votre PIN et une connexion pour revenir.',
  },
};
