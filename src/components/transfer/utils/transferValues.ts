import type { TransferDestination } from '../../../api';
import { parsePhoneNumber } from '../../../utils';
import type { PaymentDraft } from '../../payment';

export type InstitutionDestination = 'bank' | 'ewallet';

export interface TransferValues {
  destination: TransferDestination;
  account?: string;
  institutionCode?: string;
}

export const INITIAL_VALUES: TransferValues = { destination: 'user' };

/** The other destinations take a phone number. */
export function isInstitutionDestination(
  destination: TransferDestination
): destination is InstitutionDestination {
  return destination === 'bank' || destination === 'ewallet';
}

export function createTransferDetails({
  destination,
  account = '',
  institutionCode,
}: TransferValues): PaymentDraft['details'] {
  const target = { type: 'transfer', destination } as const;
  return {
    target: isInstitutionDestination(destination)
      ? { ...target, account, institutionCode }
      : { ...target, account: parsePhoneNumber(account).phone ?? account },
  };
}
