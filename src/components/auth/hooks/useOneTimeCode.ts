import { useState } from 'react';
import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  type CodePurpose,
} from '../../../api';
import { useLanguage } from '../../common';
import { getRetryDeadlineMs, hasErrorCode } from '../utils/errors';

export interface VerifiedPhone {
  phone: string;
  verificationToken: string;
}

export interface Verification {
  verifiedPhone: VerifiedPhone;
  hasAccount: boolean;
}

export type OneTimeCode = ReturnType<typeof useOneTimeCode>;

interface SentCode {
  phone: string;
  resendAtMs: number;
}

/** Sends and verifies one-time codes. Both functions reject with an ApiError. */
export function useOneTimeCode(purpose: CodePurpose) {
  const language = useLanguage();
  const [requestCode] = useRequestCodeMutation();
  const [requestVerification] = useVerifyCodeMutation();
  const [sentCode, setSentCode] = useState<SentCode>({
    phone: '',
    resendAtMs: 0,
  });

  async function sendCode(phone: string) {
    try {
      const { resendAfterSeconds } = await requestCode({
        codeRequest: { phone, purpose, language },
      }).unwrap();
      setSentCode({
        phone,
        resendAtMs: Date.now() + resendAfterSeconds * 1000,
      });
    } catch (error) {
      if (!hasErrorCode(error, 'code_resend_too_soon')) {
        throw error;
      }
      // A code was sent moments ago, and the user can still enter it.
      setSentCode({ phone, resendAtMs: getRetryDeadlineMs(error) });
    }
  }

  async function verifyCode(code: string): Promise<Verification> {
    const { phone } = sentCode;
    const { verificationToken, hasAccount } = await requestVerification({
      verificationRequest: { phone, purpose, code },
    }).unwrap();
    return { verifiedPhone: { phone, verificationToken }, hasAccount };
  }

  return { sentCode, sendCode, verifyCode };
}
