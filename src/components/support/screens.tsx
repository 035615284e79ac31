import type { TicketTransaction } from '../../api';
import { Stack } from '../../navigation/stack';
import { ContactUsScreen } from './ContactUsScreen';
import { NewTicketScreen } from './NewTicketScreen';
import { TicketScreen } from './TicketScreen';

export type SupportParamList = {
  ContactUs: undefined;
  NewTicket: { transaction: TicketTransaction } | undefined;
  Ticket: { ticketId: string };
};

export const supportScreens = (
  <>
    <Stack.Screen name="ContactUs" component={ContactUsScreen} />
    <Stack.Screen name="NewTicket" component={NewTicketScreen} />
    <Stack.Screen name="Ticket" component={TicketScreen} />
  </>
);
