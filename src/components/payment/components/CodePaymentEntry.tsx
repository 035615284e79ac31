import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDigitsField } from '../../common';
import { PaymentEntry } from './PaymentEntry';

const CODE_LENGTH = 6;
const INITIAL_VALUES: { account?: string } = {};

interface CodePaymentEntryProps {
  type: 'merchant' | 'cashout';
  hint: string;
  quickAmounts: readonly number[];
  /** Shown under the field. */
  children?: ReactNode;
}

/** The entry of a payment to a merchant's or an agent's code. */
export function CodePaymentEntry({
  type,
  hint,
  quickAmounts,
  children,
}: CodePaymentEntryProps) {
  const { t } = useTranslation();

  return (
    <PaymentEntry
      type={type}
      initialValues={INITIAL_VALUES}
      createDetails={({ account = '' }) => ({ target: { type, account } })}
      requiresLookup
      quickAmounts={quickAmounts}
    >
      <FormDigitsField
        name="account"
        label={t(`payment.types.${type}.accountLabel`)}
        hint={hint}
        placeholder="XXXXXX"
        groupSizes={[Infinity]}
        autoFocus
        validate={(code) =>
          code.length === CODE_LENGTH ? undefined : t('scan.errors.codeLength')
        }
      />
      {children}
    </PaymentEntry>
  );
}
