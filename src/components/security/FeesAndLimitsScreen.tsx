import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetFeesAndLimitsQuery } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { Card, Notice, QueryScreen, SectionHeader } from '../common';
import { DailyLimitCard } from './components/DailyLimitCard';
import { FeeRows } from './components/FeeRows';

const SECTIONS = [
  {
    name: 'send',
    feeTypes: [
      'transfer_user',
      'request_pay',
      'transfer_mobile_money',
      'transfer_bank',
      'transfer_ewallet',
    ],
  },
  {
    name: 'pay',
    feeTypes: [
      'airtime',
      'bundle',
      'electricity',
      'tax',
      'merchant',
      'loan_repayment',
    ],
  },
  { name: 'cash', feeTypes: ['topup', 'cashout'] },
] as const;

export function FeesAndLimitsScreen({
  navigation,
}: RootScreenProps<'FeesAndLimits'>) {
  const { t } = useTranslation();
  const query = useGetFeesAndLimitsQuery();

  return (
    <QueryScreen
      query={query}
      cardHeights={[156, 220, 220]}
      title={t('security.fees.title')}
      onBack={navigation.goBack}
    >
      {({ dailyLimit, pinResetCap, feeTiers }) => (
        <>
          <DailyLimitCard {...dailyLimit} />
          {pinResetCap && (
            <Notice
              tone="warning"
              message={t(
                `security.fees.${pinResetCap.endsAt ? 'capTemporary' : 'capUntilVerified'}`
              )}
              action={
                pinResetCap.endsAt
                  ? undefined
                  : {
                      label: t('support.action'),
                      onPress: () => navigation.navigate('ContactUs'),
                    }
              }
            />
          )}
          {SECTIONS.map(({ name, feeTypes }) => (
            <View key={name}>
              <SectionHeader title={t(`security.fees.sections.${name}`)} />
              <Card>
                {feeTypes.map((feeType) => (
                  <FeeRows
                    key={feeType}
                    label={t(`security.fees.types.${feeType}`)}
                    feeType={feeType}
                    tiers={feeTiers}
                  />
                ))}
              </Card>
            </View>
          ))}
        </>
      )}
    </QueryScreen>
  );
}
