import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type PickedFile, useServices } from '../../../services';
import { spacing } from '../../../theme';
import {
  AppText,
  Button,
  Card,
  IconBadge,
  IconButton,
  Notice,
} from '../../common';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_MEGABYTES,
} from '../utils/limits';

const LIMITS = {
  maxCount: MAX_ATTACHMENT_COUNT,
  maxMegabytes: MAX_ATTACHMENT_MEGABYTES,
};

const ERROR_KEYS = {
  tooLarge: 'errors.codes.attachment_too_large',
  tooMany: 'errors.codes.attachment_limit',
  pickerFailed: 'support.attachments.pickerFailed',
} as const;

function isWithinSizeLimit({ sizeBytes }: PickedFile) {
  return (sizeBytes ?? 0) <= MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;
}

interface AttachmentFieldProps {
  files: PickedFile[];
  onChange: (files: PickedFile[]) => void;
  disabled: boolean;
}

export function AttachmentField({
  files,
  onChange,
  disabled,
}: AttachmentFieldProps) {
  const { t } = useTranslation();
  const { attachmentPicker } = useServices();
  const [errorKind, setErrorKind] = useState<keyof typeof ERROR_KEYS>();

  async function pickFiles() {
    setErrorKind(undefined);
    try {
      const picked = await attachmentPicker.pickFiles();
      const accepted = [...files, ...picked.filter(isWithinSizeLimit)];
      onChange(accepted.slice(0, MAX_ATTACHMENT_COUNT));
      if (!picked.every(isWithinSizeLimit)) {
        setErrorKind('tooLarge');
      } else if (accepted.length > MAX_ATTACHMENT_COUNT) {
        setErrorKind('tooMany');
      }
    } catch {
      setErrorKind('pickerFailed');
    }
  }

  function removeFile(removed: PickedFile) {
    setErrorKind(undefined);
    onChange(files.filter((file) => file !== removed));
  }

  return (
    <View style={styles.field}>
      {errorKind && (
        <Notice tone="error" message={t(ERROR_KEYS[errorKind], LIMITS)} />
      )}
      {files.map((file, index) => (
        <Card key={index} style={styles.file}>
          <IconBadge icon={FileText} size={36} />
          <AppText
            weight="medium"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.fileName}
          >
            {file.name}
          </AppText>
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('support.attachments.remove', { name: file.name })}
            disabled={disabled}
            onPress={() => removeFile(file)}
          />
        </Card>
      ))}
      {files.length < MAX_ATTACHMENT_COUNT && (
        <Button
          variant="secondary"
          icon={Paperclip}
          label={t('support.attachments.add')}
          disabled={disabled}
          onPress={pickFiles}
        />
      )}
      <AppText variant="secondary" color="textSecondary">
        {t('support.attachments.hint', LIMITS)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xs,
  },
  fileName: { flex: 1 },
});
