import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import {
  AppText,
  FieldError,
  BottomSheet,
  Card,
  EmptyState,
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
  const [isOpen, setIsOpen] = useState(false);
  const { input, meta } = useField<string>('institutionCode', {
    validate: (code) => (code ? undefined : 'required'),
  });
  const selectedName = catalog.findInstitutionName(input.value);
  const chooseLabel = t(`transfer.institution.${destination}.choose`);
  const badge = <IconBadge icon={icons[destination]} size={36} />;

  function renderOptions() {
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
    return options.map(({ code, name }) => (
      <ListRow
        key={code}
        title={name}
        leading={badge}
        isSelected={code === input.value}
        onPress={() => {
          input.onChange(code);
          setIsOpen(false);
        }}
      />
    ));
  }

  return (
    <View style={styles.field}>
      <AppText variant="secondary" weight="medium" color="textSecondary">
        {t(`transfer.institution.${destination}.label`)}
      </AppText>
      <Card style={styles.card}>
        <ListRow
          title={selectedName ?? chooseLabel}
          titleColor={selectedName ? 'text' : 'accent'}
          leading={badge}
          trailing={<ChevronDown size={20} color={colors.textSecondary} />}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {meta.touched && meta.error ? (
        <FieldError
          message={t(`transfer.institution.${destination}.required`)}
        />
      ) : null}
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={chooseLabel}
      >
        <View>{renderOptions()}</View>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  card: { paddingHorizontal: spacing.md, paddingVertical: 0 },
});
