import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LoanDue, LoanSummary } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { colors } from '../../../theme';
import { parseAmount } from '../../../utils';
import {
  AmountText,
  BottomSheet,
  ListRow,
  SubmitButton,
  Touchable,
  useKeyboardTop,
  useLanguage,
} from '../../common';
import { useLoanFormat } from '../hooks/useLoanFormat';
import { FormAmountField } from './FormAmountField';

interface RepayOption {
  name: 'due' | 'full' | 'other';
  subtitle?: string;
  amount?: number;
}

interface RepayFormProps {
  due: LoanDue;
  outstandingAmount: number;
  onSubmit: (amount: number) => void;
}

function RepayForm({ due, outstandingAmount, onSubmit }: RepayFormProps) {
  const { t } = useTranslation();
  const { formatDue } = useLoanFormat();
  const [selectedName, setSelectedName] = useState<RepayOption['name']>('due');
  // Above a small phone's keyboard, only the field and the button fit.
  const isTyping = useKeyboardTop() !== undefined && selectedName === 'other';
  const options: RepayOption[] = [
    { name: 'due', subtitle: formatDue(due), amount: due.amount },
    {
      name: 'full',
      subtitle: t('loans.repay.fullHint'),
      amount: outstandingAmount,
    },
    { name: 'other' },
  ];

  function submitAmount({ otherAmount = '' }: { otherAmount?: string }) {
    const option = options.find(({ name }) => name === selectedName);
    onSubmit(option?.amount ?? parseAmount(otherAmount).amount ?? 0);
  }

  function renderOption({ name, subtitle, amount }: RepayOption) {
    const isSelected = name === selectedName;
    const Icon = isSelected ? CircleCheck : Circle;
    return (
      <Touchable
        key={name}
        role="radio"
        aria-checked={isSelected}
        onPress={() => setSelectedName(name)}
      >
        <ListRow
          title={t(`loans.repay.${name}`)}
          subtitle={subtitle}
          leading={
            <Icon size={24} color={colors[isSelected ? 'accent' : 'outline']} />
          }
          trailing={amount ? <AmountText amount={amount} /> : null}
        />
      </Touchable>
    );
  }

  return (
    <Form onSubmit={submitAmount}>
      {({ form }) => (
        <>
          {!isTyping && (
            <View role="radiogroup" aria-label={t('loans.repay.title')}>
              {options.map(renderOption)}
            </View>
          )}
          {selectedName === 'other' && (
            <FormAmountField
              name="otherAmount"
              label={t('payment.amountLabel')}
              minAmount={1}
              maxAmount={outstandingAmount}
              autoFocus
              onSubmitEditing={form.submit}
            />
          )}
          <SubmitButton label={t('common.continue')} onPress={form.submit} />
        </>
      )}
    </Form>
  );
}

interface RepaySheetProps {
  loan: LoanSummary;
  isOpen: boolean;
  onClose: () => void;
}

/** Takes a repayment's amount, and hands it to the shared Confirm flow. */
export function RepaySheet({ loan, isOpen, onClose }: RepaySheetProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const language = useLanguage();

  function openConfirm(amount: number) {
    onClose();
    navigation.navigate('Confirm', {
      details: {
        target: { type: 'loan_repayment', account: loan.reference },
        amount,
      },
      recipientName: loan.productName[language],
    });
  }

  return loan.nextDue ? (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('loans.repay.title')}
    >
      <RepayForm
        due={loan.nextDue}
        outstandingAmount={loan.outstandingAmount}
        onSubmit={openConfirm}
      />
    </BottomSheet>
  ) : null;
}
