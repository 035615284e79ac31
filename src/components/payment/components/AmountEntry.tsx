import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../navigation/stack';
import { useAmountInput } from '../hooks/useAmountInput';
import type { PaymentDraft } from '../types';
import { AmountStep } from './AmountStep';

interface AmountEntryProps {
  draft: PaymentDraft;
  quickAmounts: readonly number[];
}

/** The amount step for a recipient that the previous screen chose. */
export function AmountEntry({ draft, quickAmounts }: AmountEntryProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { type } = draft.details.target;
  const input = useAmountInput(type, undefined);
  const [note, setNote] = useState('');

  return (
    <AmountStep
      title={t(`payment.types.${type}.title`)}
      onBack={navigation.goBack}
      draft={draft}
      input={input}
      quickAmounts={quickAmounts}
      note={type === 'transfer' ? { text: note, onChange: setNote } : undefined}
      onChangeRecipient={navigation.goBack}
    />
  );
}
