import Archive from 'lucide-react-native/icons/archive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconBadge, ListRow, SectionHeader } from '../../common';

const TERMS = [
  { name: 'erased', icon: Trash, color: 'error' },
  { name: 'retained', icon: Archive, color: 'brandGold' },
  { name: 'freed', icon: Smartphone, color: 'accent' },
] as const;

export function DeletionTerms() {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t('deletion.terms.title')} />
      <Card>
        {TERMS.map(({ name, ...badge }) => (
          <ListRow
            key={name}
            title={t(`deletion.terms.${name}.title`)}
            subtitle={t(`deletion.terms.${name}.message`)}
            leading={<IconBadge {...badge} size={36} />}
          />
        ))}
      </Card>
    </View>
  );
}
