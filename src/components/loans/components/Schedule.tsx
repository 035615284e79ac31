import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Installment } from '../../../api';
import { getTint, radii, type ColorName } from '../../../theme';
import { formatDate, formatNumber } from '../../../utils';
import {
  AmountText,
  AppText,
  IconBadge,
  ListRow,
  SectionHeader,
  StatusBadge,
  useLanguage,
} from '../../common';

const BADGE_SIZE = 36;

const stateColors = {
  paid: 'success',
  late: 'error',
  next: 'accent',
  due: 'textSecondary',
} satisfies Record<string, ColorName>;

interface InstallmentRowProps {
  installment: Installment;
  isNext: boolean;
}

function InstallmentRow({ installment, isNext }: InstallmentRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { status, amount, paidAmount } = installment;
  const state = isNext ? 'next' : status;
  const color = stateColors[state];
  const isPartlyPaid = status !== 'paid' && paidAmount > 0;
  const subtitle = isPartlyPaid
    ? t('loans.schedule.partlyPaid', {
        paid: formatNumber(paidAmount, language),
        amount: formatNumber(amount, language),
      })
    : t('loans.schedule.breakdown', {
        principal: formatNumber(installment.principal, language),
        interest: formatNumber(installment.interest, language),
      });

  return (
    <ListRow
      title={formatDate(installment.dueDate, language)}
      subtitle={subtitle}
      leading={
        status === 'paid' ? (
          <IconBadge icon={Check} color={color} size={BADGE_SIZE} />
        ) : (
          <View style={[styles.number, { backgroundColor: getTint(color) }]}>
            <AppText variant="label" color={color} allowFontScaling={false}>
              {installment.number}
            </AppText>
          </View>
        )
      }
      trailing={
        <>
          <View style={status === 'paid' && styles.paidAmount}>
            <AmountText amount={isPartlyPaid ? amount - paidAmount : amount} />
          </View>
          {state !== 'due' && (
            <StatusBadge label={t(`loans.schedule.${state}`)} color={color} />
          )}
        </>
      }
      testID="installment-row"
    />
  );
}

interface ScheduleProps {
  installments: readonly Installment[];
  action: ReactNode;
}

export function Schedule({ installments, action }: ScheduleProps) {
  const { t } = useTranslation();
  const nextInstallment = installments.find(({ status }) => status === 'due');

  return (
    <View>
      <SectionHeader title={t('loans.schedule.title')} action={action} />
      {installments.map((installment) => (
        <InstallmentRow
          key={installment.number}
          installment={installment}
          isNext={installment === nextInstallment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paidAmount: { opacity: 0.7 },
  number: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
