import { selectPinLock, useAppSelector } from '../../../store';
import { useCountdown } from '../../common';

/** Returns the seconds until the account of `phone` accepts a PIN again, or 0. */
export function usePinLockSeconds(phone: string | undefined): number {
  const pinLock = useAppSelector(selectPinLock);
  return useCountdown(pinLock?.phone === phone ? pinLock?.endsAtMs : undefined);
}
