import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../../theme';
import { Card, IconBadge, ListRow, SectionHeader } from '../../common';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <View>
      <SectionHeader title={title} />
      <Card>{children}</Card>
    </View>
  );
}

interface SettingsLinkProps {
  title: string;
  icon: LucideIcon;
  color?: ColorName;
  onPress: () => void;
}

/** A row of a section that opens a screen. */
export function SettingsLink({ icon, color, ...rowProps }: SettingsLinkProps) {
  return (
    <ListRow
      {...rowProps}
      leading={<IconBadge icon={icon} color={color} size={36} />}
      hasChevron
    />
  );
}
