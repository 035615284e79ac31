import type { Translation } from '../../types';
import type { scan as english } from '../en/scan';

export const scan: Translation<typeof english> = {
  title: 'Scanner pour payer',
  instruction: 'Visez un code QR Agaseke',
  lookingUp: 'Vérification du code…',
  scanAgain: 'Scanner à nouveau',
  turnTorchOn: 'Allumer la lampe',
  turnTorchOff: 'Éteindre la lampe',
  enterCode: 'Saisir le code marchand',
  codeHint: 'Les 6\u00a0chiffres sous le code QR du commerçant.',
  errors: {
    notPaymentCode:
      'Ce n’est pas un code de paiement. Cherchez le code QR Agaseke ou saisissez le code marchand.',
    otherNetwork:
      'Ce code appartient à un autre réseau de paiement. Demandez le code Agaseke.',
    codeLength: 'Saisissez les 6\u00a0chiffres du code.',
  },
  camera: {
    denied: {
      title: 'Autorisez l’appareil photo',
      message:
        'Agaseke ne s’en sert que pour lire les codes QR, sans prendre de photo.',
      action: 'Autoriser',
    },
    blocked: {
      title: 'Appareil photo désactivé',
      message:
        'Pour scanner, autorisez l’appareil photo pour Agaseke dans les paramètres.',
      action: 'Ouvrir les paramètres',
    },
    unavailable: {
      title: 'Appareil photo indisponible',
      message: 'Vous pouvez payer avec le code marchand.',
      action: '$t(common.tryAgain)',
    },
  },
  receive: {
    title: 'Recevoir de l’argent',
    action: 'Recevoir',
    codeLabel: 'Votre code QR',
    instruction:
      'Tout client Agaseke peut scanner ce code pour vous envoyer de l’argent.',
    received: '{{amount}} reçus de {{name}} · {{time}}',
    copyNumber: 'Copier mon numéro',
  },
};
