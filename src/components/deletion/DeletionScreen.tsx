import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetDeletionStatusQuery, type DeletionStatus } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { spacing } from '../../theme';
import {
  AppText,
  IconBadge,
  QueryScreen,
  useAnnouncement,
  useLanguage,
} from '../common';
import { BlockerCard } from './components/BlockerCard';
import { CancelDeletionButton } from './components/CancelDeletionButton';
import { DeletionTerms } from './components/DeletionTerms';
import { RequestDeletionButton } from './components/RequestDeletionButton';
import { formatUnbrokenDate } from './utils/date';

export function DeletionScreen({ navigation }: RootScreenProps<'Deletion'>) {
  const { t } = useTranslation();
  const query = useGetDeletionStatusQuery();

  function renderAction({ dueAt, blockers }: DeletionStatus) {
    if (dueAt) {
      return <CancelDeletionButton onCancelled={navigation.goBack} />;
    }
    return blockers.length === 0 ? <RequestDeletionButton /> : undefined;
  }

  return (
    <QueryScreen
      query={query}
      cardHeights={[160, 260]}
      title={t('deletion.title')}
      onBack={navigation.goBack}
      footer={query.currentData && renderAction(query.currentData)}
    >
      {(status) => (
        <>
          <DeletionHeading {...status} />
          {status.blockers.map((blocker) => (
            <BlockerCard key={blocker} blocker={blocker} status={status} />
          ))}
          <DeletionTerms />
        </>
      )}
    </QueryScreen>
  );
}

function DeletionHeading({ dueAt, blockers }: DeletionStatus) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isBlocked = blockers.length > 0;
  const states = dueAt
    ? (['scheduled', 'scheduledBlocked'] as const)
    : (['ready', 'blocked'] as const);
  const state = isBlocked ? states[1] : states[0];
  const date = dueAt && formatUnbrokenDate(dueAt, language);
  const title = t(`deletion.states.${state}.title`, { date });
  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <IconBadge
        icon={dueAt ? CalendarClock : UserX}
        color={state === 'ready' ? 'error' : 'warning'}
        size={56}
      />
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t(`deletion.states.${state}.message`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
});
