import {
  useResendGuestTokenMutation,
  useResendTokenMutation,
} from '../../../api';

export function useTokenResend(id: string, guestKey: string | undefined) {
  const [resendAsUser, userResend] = useResendTokenMutation();
  const [resendAsGuest, guestResend] = useResendGuestTokenMutation();

  return guestKey
    ? {
        resendToken: () => resendAsGuest({ 'Idempotency-Key': guestKey }),
        resend: guestResend,
      }
    : { resendToken: () => resendAsUser({ id }), resend: userResend };
}
