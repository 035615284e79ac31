import { toApiError, type ApiErrorCode } from '../../../api';

export type FieldName = 'phone' | 'fullName' | 'nationalId';

const fieldsByErrorCode: Partial<Record<ApiErrorCode, FieldName>> = {
  phone_invalid: 'phone',
  phone_prefix_unsupported: 'phone',
  phone_taken: 'phone',
  name_invalid: 'fullName',
  name_too_long: 'fullName',
  national_id_invalid: 'nationalId',
  national_id_taken: 'nationalId',
  national_id_mismatch: 'nationalId',
};

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]) {
  return codes.includes(toApiError(error).code);
}

/** Whether `error` concerns the credential, and so belongs in the PIN prompt. */
export function isCredentialError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'pin_incorrect',
    'pin_invalid',
    'pin_required',
    'biometric_key_rejected',
    'account_locked'
  );
}

/** Returns the form field that caused `error`, if a field did. */
export function findRefusedField(error: unknown): FieldName | undefined {
  return fieldsByErrorCode[toApiError(error).code];
}

/** Converts the `retryAfterSeconds` of `error` to a deadline for a countdown. */
export function getRetryDeadlineMs(error: unknown): number {
  return Date.now() + Number(toApiError(error).params.retryAfterSeconds) * 1000;
}
