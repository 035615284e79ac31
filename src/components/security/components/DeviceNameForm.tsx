import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import {
  useRenameDeviceMutation,
  type DeviceUpdate,
  type TrustedDevice,
} from '../../../api';
import { useIsOffline } from '../../../store';
import { spacing } from '../../../theme';
import { FormTextField, SubmitButton } from '../../common';

interface DeviceNameFormProps {
  device: TrustedDevice;
  onClose: () => void;
}

export function DeviceNameForm({ device, onClose }: DeviceNameFormProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [renameDevice] = useRenameDeviceMutation();

  // The form omits an emptied field.
  async function submitName({ name = '' }: Partial<DeviceUpdate>) {
    const { error } = await renameDevice({
      id: device.id,
      deviceUpdate: { name },
    });
    if (error) {
      return { name: error };
    }
    AccessibilityInfo.announceForAccessibility(t('security.devices.renamed'));
    onClose();
    return undefined;
  }

  return (
    <Form<Partial<DeviceUpdate>>
      initialValues={{ name: device.name }}
      onSubmit={submitName}
    >
      {({ form, submitting }) => (
        <>
          <FormTextField
            name="name"
            label={t('security.devices.nameLabel')}
            autoFocus
            autoComplete="off"
            autoCorrect={false}
            selectTextOnFocus
            returnKeyType="done"
            onSubmitEditing={() => isOffline || form.submit()}
          />
          <SubmitButton
            label={t('security.devices.save')}
            onPress={form.submit}
            isLoading={submitting}
            style={styles.submit}
          />
        </>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: spacing.sm } });
