import type { Translation } from '../../types';
import type { bills as english } from '../en/bills';

export const bills: Translation<typeof english> = {
  meterNumber: 'Nimero ya cashpower',
  meterHint:
    'Ubusanzwe ni imibare 11. Urabona izina rya nyirayo mbere yo kwishyura.',
  meterRequired: 'Andika nimero ya cashpower.',
  smsPhone: 'Ohereza tokeni kuri (si ngombwa)',
  smsPhoneHint: 'Nutayuzuza, SMS iraza kuri nimero yawe.',
};
