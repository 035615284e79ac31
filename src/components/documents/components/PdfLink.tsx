import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services';
import { FieldError, LinkButton } from '../../common';
import { useDocumentTask } from '../hooks/useDocumentTask';
import type { PdfDescription } from '../types';
import { createPdfFile } from '../utils/createPdfFile';

interface PdfLinkProps {
  label: string;
  describePdf: () => PdfDescription;
}

/** Builds a PDF when pressed, and opens it in the share sheet. */
export function PdfLink({ label, describePdf }: PdfLinkProps) {
  const { t } = useTranslation();
  const { files, shareSheet } = useServices();
  const { runTask, runningName, errorMessage } = useDocumentTask();

  async function sharePdf(signal: AbortSignal) {
    const file = await createPdfFile(describePdf(), files, t);
    if (!signal.aborted) {
      await shareSheet.shareFile(file);
    }
  }

  return (
    <View style={styles.link}>
      <LinkButton
        label={label}
        disabled={Boolean(runningName)}
        onPress={() => runTask('share', sharePdf)}
      />
      {errorMessage && <FieldError message={errorMessage} align="right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%', alignItems: 'flex-end' },
});
