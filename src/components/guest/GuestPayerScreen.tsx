import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { RootScreenProps } from '../../navigation/stack';
import { Button, Screen } from '../common';
import { PhoneFields, resolvePhone, type PhoneValues } from '../payment';

export function GuestPayerScreen({
  navigation,
  route,
}: RootScreenProps<'GuestPayer'>) {
  const { t } = useTranslation();
  const { details, recipientName } = route.params;
  // The number that gets the airtime or the token is usually the one that pays.
  const [initialValues] = useState(() => {
    const { type, account, network } = details.target;
    return {
      owner: 'other',
      account: type === 'airtime' ? account : details.smsPhone,
      networkOverride: network && { phone: account, network },
    } satisfies PhoneValues;
  });

  function openConfirm(values: PhoneValues) {
    const { phone, network } = resolvePhone(values);
    Keyboard.dismiss();
    navigation.navigate('GuestConfirm', {
      order: { details, payerPhone: phone, payerNetwork: network },
      recipientName,
    });
  }

  return (
    <Form<PhoneValues> initialValues={initialValues} onSubmit={openConfirm}>
      {({ form }) => (
        <Screen
          title={t('guest.payer.title')}
          onBack={navigation.goBack}
          footer={<Button label={t('common.continue')} onPress={form.submit} />}
        >
          <PhoneFields
            label={t('guest.payer.label')}
            hint={t('guest.payer.hint')}
          />
        </Screen>
      )}
    </Form>
  );
}
