import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  FormSelectField,
  IconBadge,
  ListRow,
  QueryPlaceholder,
} from '../../common';
import { useCatalog } from '../../payment';
import type { InstitutionDestination } from '../utils/transferValues';

const icons = { bank: Landmark, ewallet: Wallet };

interface InstitutionFieldProps {
  destination: InstitutionDestination;
}

export function InstitutionField({ destination }: InstitutionFieldProps) {
  const { t } = useTranslation();
  const catalog = useCatalog();

  function renderOptions(
    selectedCode: string,
    onSelect: (code: string) => void
  ) {
    const options = catalog.institutions?.filter(
      (institution) => institution.destination === destination
    );
    if (!options) {
      return (
        <QueryPlaceholder
          error={catalog.error}
          onRetry={catalog.refetch}
          rowCount={4}
        />
      );
    }
    if (options.length === 0) {
      return (
        <EmptyState
          icon={icons[destination]}
          message={t('transfer.institution.empty')}
        />
      );
    }
    return (
      <View>
        {options.map(({ code, name }) => (
          <ListRow
            key={code}
            title={name}
            leading={<IconBadge icon={icons[destination]} size={36} />}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        ))}
      </View>
    );
  }

  return (
    <FormSelectField
      name="institutionCode"
      label={t(`transfer.institution.${destination}.label`)}
      placeholder={t(`transfer.institution.${destination}.choose`)}
      requiredMessage={t(`transfer.institution.${destination}.required`)}
      formatValue={catalog.findInstitutionName}
      renderOptions={renderOptions}
    />
  );
}
