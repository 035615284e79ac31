import { useTranslation } from 'react-i18next';
import { useDiscardPrompt } from '../common';
import { CodeStep } from './components/CodeStep';
import { FormStep } from './components/FormStep';
import { NationalIdField } from './components/NationalIdField';
import { NewPinStep } from './components/NewPinStep';
import { PinResetDone } from './components/PinResetDone';
import { PinResetOverview } from './components/PinResetOverview';
import { usePinReset } from './hooks/usePinReset';

interface PinResetScreenProps {
  phone: string;
  onClose: () => void;
}

export function PinResetScreen({ phone, onClose }: PinResetScreenProps) {
  const { t } = useTranslation();
  const flow = usePinReset(phone);
  const { requestLeave, discardSheet } = useDiscardPrompt({
    hasUnsavedInput: Boolean(flow.nationalId),
    onLeave: onClose,
  });

  switch (flow.step.name) {
    case 'intro':
      return (
        <FormStep
          key="intro"
          progress={flow.progress}
          title={t('auth.pinReset.title')}
          description={t('auth.pinReset.description')}
          submitLabel={t('auth.pinReset.sendCode')}
          initialValues={{}}
          initialRefusal={flow.step.refusal}
          onSubmit={flow.startReset}
          onBack={requestLeave}
        >
          {() => (
            <>
              <PinResetOverview phone={phone} />
              {discardSheet}
            </>
          )}
        </FormStep>
      );
    case 'code':
      return (
        <CodeStep
          progress={flow.progress}
          oneTimeCode={flow.oneTimeCode}
          onVerified={flow.acceptVerification}
          onBack={() => flow.openStep('intro')}
        />
      );
    case 'nationalId':
      return (
        <FormStep
          key="nationalId"
          progress={flow.progress}
          title={t('auth.pinReset.nationalIdTitle')}
          description={t('auth.pinReset.nationalIdDescription')}
          initialValues={{ nationalId: flow.nationalId }}
          initialRefusal={flow.step.refusal}
          onSubmit={({ nationalId }) => flow.leaveNationalId(nationalId, 'pin')}
          onBack={({ nationalId = '' }) =>
            flow.leaveNationalId(nationalId, 'intro')
          }
        >
          {({ submit, getRefusalMessage }) => (
            <NationalIdField
              autoFocus
              errorMessage={getRefusalMessage('nationalId')}
              onSubmitEditing={submit}
            />
          )}
        </FormStep>
      );
    case 'pin':
      return (
        <NewPinStep
          progress={flow.progress}
          title={t('auth.pinReset.newPinTitle')}
          onSubmit={flow.submitPin}
          onBack={() => flow.openStep('nationalId')}
        />
      );
    case 'done':
      return <PinResetDone signInError={flow.step.refusal} onClose={onClose} />;
  }
}
