import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';

const badges = {
  done: { icon: Check, color: 'success' },
  current: { icon: Clock, color: 'warning' },
  upcoming: { icon: Circle, color: 'textSecondary' },
  failed: { icon: X, color: 'error' },
} as const;

export interface TimelineStep {
  title: string;
  subtitle?: string;
  state: keyof typeof badges;
  trailing?: ReactNode;
}

interface TimelineProps {
  steps: readonly TimelineStep[];
}

export function Timeline({ steps }: TimelineProps) {
  const { t } = useTranslation();
  return (
    <Card role="list">
      {steps.map(({ state, ...rowProps }, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          accessibilityValue={{ text: t(`common.step.${state}`) }}
        >
          <ListRow
            {...rowProps}
            titleColor={state === 'upcoming' ? 'textSecondary' : 'text'}
            leading={<IconBadge {...badges[state]} size={32} />}
          />
        </View>
      ))}
    </Card>
  );
}
