import { useLookupGuestRecipientMutation } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { AirtimeEntry, ElectricityEntry } from '../bills';

export function GuestEntryScreen({
  navigation,
  route,
}: RootScreenProps<'GuestEntry'>) {
  const [lookupGuestRecipient] = useLookupGuestRecipientMutation();
  const Entry =
    route.params.type === 'airtime' ? AirtimeEntry : ElectricityEntry;

  return (
    <Entry
      lookupRecipient={lookupGuestRecipient}
      onContinue={(payment) => navigation.navigate('GuestPayer', payment)}
    />
  );
}
