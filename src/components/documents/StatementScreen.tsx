import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/stack';
import { spacing } from '../../theme';
import { getPresetRange, isWithinMonths } from '../../utils';
import {
  AppText,
  Button,
  FieldError,
  Notice,
  PeriodPicker,
  Screen,
  SectionHeader,
  SegmentedControl,
  SubmitButton,
  useErrorMessage,
} from '../common';
import { ExportProgressBar } from './components/ExportProgressBar';
import {
  type StatementFormat,
  useStatementExport,
} from './hooks/useStatementExport';

const MAX_MONTHS = 12;

const formatOptions = [
  { value: 'pdf', label: 'PDF' },
  { value: 'csv', label: 'CSV' },
] as const;

export function StatementScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const getErrorMessage = useErrorMessage();
  const [range, setRange] = useState(() => getPresetRange('thisMonth'));
  const [format, setFormat] = useState<StatementFormat>('pdf');
  const { exportStatement, cancelExport, progress, errorMessage } =
    useStatementExport();
  const isTooLong = !isWithinMonths(range, MAX_MONTHS);

  const footer = progress ? (
    <>
      <ExportProgressBar {...progress} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={cancelExport}
      />
    </>
  ) : (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <SubmitButton
        icon={FileDown}
        label={t('documents.statement.submit')}
        disabled={isTooLong}
        onPress={() => exportStatement(format, range)}
      />
    </>
  );

  return (
    <Screen
      title={t('documents.statement.title')}
      onBack={navigation.goBack}
      footer={footer}
    >
      <View style={styles.section}>
        <SectionHeader title={t('common.period.title')} />
        <PeriodPicker range={range} onChange={setRange} />
        {isTooLong ? (
          <FieldError
            message={getErrorMessage({
              code: 'statement_range_too_long',
              params: { maxMonths: MAX_MONTHS },
            })}
          />
        ) : (
          <AppText variant="secondary" color="textSecondary">
            {t('documents.statement.limit', { maxMonths: MAX_MONTHS })}
          </AppText>
        )}
      </View>
      <View style={styles.section}>
        <SectionHeader title={t('documents.statement.format')} />
        <SegmentedControl
          label={t('documents.statement.format')}
          options={formatOptions}
          value={format}
          onChange={setFormat}
        />
        <AppText variant="secondary" color="textSecondary">
          {t(`documents.statement.formatHints.${format}`)}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
