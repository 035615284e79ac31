import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NetworkCode } from '../../../api';
import { spacing } from '../../../theme';
import { AppText, RefreshError, SegmentedControl } from '../../common';
import { useCatalog } from '../hooks/useCatalog';

interface NetworkPickerProps {
  value: NetworkCode;
  onChange: (network: NetworkCode) => void;
}

export function NetworkPicker({ value, onChange }: NetworkPickerProps) {
  const { t } = useTranslation();
  const { networks, error, refetch } = useCatalog();

  if (!networks) {
    return <RefreshError error={error} onRetry={refetch} />;
  }

  return (
    <View style={styles.picker}>
      <AppText
        aria-hidden
        variant="secondary"
        weight="medium"
        color="textSecondary"
      >
        {t('payment.network')}
      </AppText>
      <SegmentedControl
        label={t('payment.network')}
        options={networks.map(({ code, label, prefixes }) => ({
          value: code,
          label: `${label}\n${prefixes.join(' · ')}`,
        }))}
        value={value}
        onChange={onChange}
      />
      <AppText variant="secondary" color="textSecondary">
        {t('payment.phone.networkHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.sm } });
