import type { Translation } from '../../types';
import type { bills as english } from '../en/bills';

export const bills: Translation<typeof english> = {
  meterNumber: 'Numéro de compteur',
  meterHint:
    'En général 11\u00a0chiffres. Vous verrez le nom du titulaire avant de payer.',
  meterRequired: 'Saisissez le numéro du compteur.',
  smsPhone: 'Numéro qui reçoit le code (facultatif)',
  smsPhoneHint: 'Laissez vide pour recevoir le SMS sur votre numéro.',
  bundles: {
    kind: 'Type de forfait',
    kinds: { data: 'Internet', voice: 'Appels' },
    validity_one: 'Valable {{count}} jour',
    validity_other: 'Valable {{count}} jours',
    validityLabel: 'Validité',
    days_one: '{{count}} jour',
    days_other: '{{count}} jours',
    empty: {
      data: 'Aucun forfait internet n’est en vente pour ce réseau.',
      voice: 'Aucun forfait d’appels n’est en vente pour ce réseau.',
    },
    buyAirtime: 'Acheter du crédit',
  },
  tax: {
    lookup: 'Rechercher',
    referenceHint:
      'Le Doc ID de votre déclaration, et non votre TIN. Vous verrez le montant dû avant de payer.',
    referenceRequired: 'Saisissez la référence fiscale.',
    amountDue: 'Montant dû',
    type: 'Type d’impôt',
    types: {
      PAYE: 'Impôt sur les salaires',
      VAT: 'TVA',
      'Income tax': 'Impôt sur le revenu',
      'Trading licence': 'Patente',
      'Rental income': 'Impôt sur les loyers',
    },
    payInFull: 'Payer la totalité',
    payPart: 'Payer une partie',
    partAllowed: 'Vous pouvez payer en plusieurs fois, à partir de {{min}}.',
    fullOnly: 'Cet impôt doit être payé en totalité.',
  },
};
