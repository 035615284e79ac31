import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ElectricityDelivery } from '../../../api';
import { useServices } from '../../../services';
import { useIsOffline } from '../../../store';
import { colors, radii, spacing } from '../../../theme';
import { formatDecimal, formatPhoneNumber, groupDigits } from '../../../utils';
import {
  AppText,
  ErrorNotice,
  LinkButton,
  Notice,
  useAnnouncement,
  useHasLargeText,
  useLanguage,
} from '../../common';
import { useTokenResend } from '../hooks/useTokenResend';

const MAX_TOKEN_FONT_SIZE = 22;
// Five groups of four tabular digits in Inter Bold, with a margin.
const TOKEN_WIDTH_EM = 15.1;
const HORIZONTAL_INSET = 2 * (spacing.screen + spacing.lg);

interface TokenCardProps {
  transactionId: string;
  delivery: ElectricityDelivery;
  guestKey?: string;
}

export function TokenCard({
  transactionId,
  delivery,
  guestKey,
}: TokenCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { clipboard } = useServices();
  const [copiedToken, setCopiedToken] = useState<string>();
  const { resendToken, resend } = useTokenResend(transactionId, guestKey);
  const { tokens, units, smsPhone, resendsLeft } = delivery;
  const labelStyle = [styles.label, useHasLargeText() && styles.fullWidth];
  const hasSeveralTokens = tokens.length > 1;
  // One line at the default font scale; a larger scale wraps between groups.
  const fontSize = Math.min(
    MAX_TOKEN_FONT_SIZE,
    (useWindowDimensions().width - HORIZONTAL_INSET) / TOKEN_WIDTH_EM
  );
  useAnnouncement(copiedToken && t('common.copied'));

  function copyToken(token: string) {
    clipboard.copyText(token);
    setCopiedToken(token);
  }

  return (
    <>
      {hasSeveralTokens && <Notice message={t('payment.token.enterInOrder')} />}
      <View style={styles.card}>
        {tokens.map((token, index) => (
          <View key={index}>
            <View style={styles.row}>
              <AppText
                variant="secondary"
                color="textSecondary"
                style={labelStyle}
              >
                {hasSeveralTokens
                  ? t('payment.token.numbered', {
                      number: index + 1,
                      tokenCount: tokens.length,
                    })
                  : t('payment.token.single')}
              </AppText>
              <LinkButton
                label={t(
                  token === copiedToken ? 'common.copied' : 'common.copy'
                )}
                icon={token === copiedToken ? Check : Copy}
                onPress={() => copyToken(token)}
              />
            </View>
            <AppText
              selectable
              weight="bold"
              color="brandGold"
              style={[styles.token, { fontSize }]}
              testID="electricity-token"
            >
              {groupDigits(token)}
            </AppText>
          </View>
        ))}
        <View style={styles.row}>
          <AppText variant="secondary" color="textSecondary" style={labelStyle}>
            {t('payment.token.units', {
              units: formatDecimal(units, language),
            })}
          </AppText>
          {resendsLeft > 0 && (
            <LinkButton
              label={t('payment.token.resend')}
              disabled={isOffline || resend.isLoading}
              onPress={resendToken}
            />
          )}
        </View>
      </View>
      {resend.isSuccess && (
        <Notice
          tone="success"
          message={t('payment.token.resent', {
            phone: formatPhoneNumber(smsPhone),
          })}
        />
      )}
      <ErrorNotice error={resend.error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: `${colors.brandGold}73`,
    borderRadius: radii.card,
    backgroundColor: colors.brandSurfaceEnd,
  },
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.sm },
  fullWidth: { flexBasis: '100%' },
  token: { lineHeight: 28, fontVariant: ['tabular-nums'] },
});
