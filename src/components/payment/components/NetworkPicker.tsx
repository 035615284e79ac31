import { useTranslation } from 'react-i18next';
import type { NetworkCode } from '../../../api';
import { Field, RefreshError, SegmentedControl } from '../../common';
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
    <Field label={t('payment.network')} hint={t('payment.phone.networkHint')}>
      <SegmentedControl
        label={t('payment.network')}
        options={networks.map(({ code, label, prefixes }) => ({
          value: code,
          label: `${label}\n${prefixes.join(' · ')}`,
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
