import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useGetCatalogQuery } from '../../../api';
import { formatPhoneNumber, removeSeparators } from '../../../utils';
import { IconBadge, ListRow, Notice, QueryPlaceholder } from '../../common';

export function SupportContacts() {
  const { t } = useTranslation();
  const { data: catalog, error, isFetching, refetch } = useGetCatalogQuery();
  const [hasLinkFailed, setHasLinkFailed] = useState(false);

  function openLink(url: string) {
    setHasLinkFailed(false);
    Linking.openURL(url).catch(() => setHasLinkFailed(true));
  }

  return (
    <View style={styles.contacts}>
      {catalog ? (
        <>
          <ListRow
            leading={<IconBadge icon={Phone} color="success" />}
            title={t('auth.help.call')}
            subtitle={formatPhoneNumber(catalog.support.phone)}
            onPress={() =>
              openLink(`tel:${removeSeparators(catalog.support.phone)}`)
            }
          />
          <ListRow
            leading={<IconBadge icon={Mail} />}
            title={t('auth.help.email')}
            // A zero-width space lets a long address wrap after the @.
            subtitle={catalog.support.email.replace('@', '@\u200b')}
            onPress={() => openLink(`mailto:${catalog.support.email}`)}
          />
        </>
      ) : (
        <QueryPlaceholder
          error={error}
          onRetry={refetch}
          isRetrying={isFetching}
          rowCount={2}
        />
      )}
      {hasLinkFailed && <Notice tone="error" message={t('auth.help.noApp')} />}
    </View>
  );
}

const styles = StyleSheet.create({ contacts: { alignSelf: 'stretch' } });
