import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TicketTransaction } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { LinkButton } from '../../common';

interface GetHelpButtonProps {
  transaction: TicketTransaction;
}

export function GetHelpButton({
  transaction: { id, reference },
}: GetHelpButtonProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <View style={styles.centered}>
      <LinkButton
        icon={LifeBuoy}
        label={t('support.getHelp')}
        onPress={() =>
          navigation.navigate('NewTicket', { transaction: { id, reference } })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flexDirection: 'row', justifyContent: 'center' },
});
