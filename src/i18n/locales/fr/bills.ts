import type { Translation } from '../../types';
import type { bills as english } from '../en/bills';

export const bills: Translation<typeof english> = {
  meterNumber: 'Numéro de compteur',
  meterHint:
    'En général 11 chiffres. Vous verrez le nom du titulaire avant de payer.',
  meterRequired: 'Saisissez le numéro du compteur.',
  smsPhone: 'Envoyer le code au (facultatif)',
  smsPhoneHint: 'Laissez vide pour recevoir le SMS sur votre numéro.',
};
