import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GuestQuote, PaymentDetails, Quote } from '../../../api';
import { selectIsBalanceHidden, useAppSelector } from '../../../store';
import { formatAmount, formatPhoneNumber } from '../../../utils';
import {
  AppText,
  Card,
  DetailRow,
  Divider,
  ShimmerDetailRow,
  useLanguage,
} from '../../common';
import { listProductRows } from '../../documents';
import { FeeRow } from './FeeRow';

interface QuoteSummaryProps {
  details: PaymentDetails;
  quote: (GuestQuote & Partial<Quote>) | undefined;
  isLoading: boolean;
}

export function QuoteSummary({ details, quote, isLoading }: QuoteSummaryProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isBalanceHidden = useAppSelector(selectIsBalanceHidden);
  const { type, destination } = details.target;

  return (
    <>
      <Card>
        <DetailRow
          label={t('payment.confirm.purpose')}
          value={t(`payment.types.${type}.title`)}
        />
        {quote &&
          listProductRows(type, { ...quote.recipient, destination }, t).map(
            ([labelKey, value]) =>
              value ? (
                <DetailRow key={labelKey} label={t(labelKey)} value={value} />
              ) : null
          )}
        {details.note ? (
          <DetailRow label={t('transfer.note.label')} value={details.note} />
        ) : null}
        {details.smsPhone ? (
          <DetailRow
            label={t('payment.confirm.smsPhone')}
            value={formatPhoneNumber(details.smsPhone)}
          />
        ) : null}
        <DetailRow
          label={t('payment.amountLabel')}
          value={formatAmount(quote?.amount ?? details.amount, language)}
        />
        {quote && (
          <>
            <FeeRow fee={quote.fee} />
            <Divider />
            <DetailRow
              label={t('payment.total')}
              value={formatAmount(quote.total, language)}
              isTotal
              testID="quote-total"
            />
          </>
        )}
        {isLoading && (
          <View accessible role="progressbar" aria-label={t('common.loading')}>
            <ShimmerDetailRow />
            <Divider />
            <ShimmerDetailRow />
          </View>
        )}
      </Card>
      {quote?.balanceAfter !== undefined &&
        !quote.refusal &&
        !isBalanceHidden && (
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('payment.confirm.balanceAfter', {
              balance: formatAmount(quote.balanceAfter, language),
            })}
          </AppText>
        )}
    </>
  );
}
