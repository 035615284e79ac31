import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/stack';
import { useIsOffline } from '../../store';
import {
  AppText,
  Card,
  IconBadge,
  ListRow,
  Notice,
  QueryScreen,
  Toggle,
} from '../common';
import { PermissionNotice } from './components/PermissionNotice';
import { useCategoryPreferences } from './hooks/useCategoryPreferences';
import { categoryIcons } from './utils/categoryIcons';

const CATEGORIES = ['transactions', 'requests', 'loans', 'promotions'] as const;

export function NotificationSettingsScreen({
  navigation,
}: RootScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { query, saving, hasFailed, submitPreferences } =
    useCategoryPreferences();

  return (
    <QueryScreen
      title={t('notifications.settings.title')}
      onBack={navigation.goBack}
      query={query}
      cardHeights={[240]}
    >
      {(saved) => (
        <>
          <PermissionNotice />
          {isOffline && <Notice message={t('common.offline.disabledReason')} />}
          {hasFailed && (
            <Notice tone="error" message={t('notifications.settings.failed')} />
          )}
          <Card>
            {CATEGORIES.map((category) => (
              <ListRow
                key={category}
                leading={<IconBadge {...categoryIcons[category]} size={36} />}
                title={t(`notifications.categories.${category}`)}
                subtitle={t(`notifications.settings.examples.${category}`)}
                trailing={
                  <Toggle
                    label={t(`notifications.categories.${category}`)}
                    isOn={(saving ?? saved)[category]}
                    disabled={isOffline || saving !== undefined}
                    onChange={(isOn) =>
                      submitPreferences({ ...saved, [category]: isOn })
                    }
                  />
                }
              />
            ))}
          </Card>
          <AppText variant="secondary" color="textSecondary">
            {t('notifications.settings.explanation')}
          </AppText>
        </>
      )}
    </QueryScreen>
  );
}
