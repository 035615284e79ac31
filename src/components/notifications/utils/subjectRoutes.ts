import { CommonActions } from '@react-navigation/native';
import type { Notification, NotificationSubject } from '../../../api';
import type { RootParamList } from '../../../navigation/stack';

type RouteName = keyof RootParamList;

const subjectRoutes: Record<
  NotificationSubject['type'],
  { name: RouteName; idParam: string }
> = {
  transaction: { name: 'Result', idParam: 'transactionId' },
  loan: { name: 'Loan', idParam: 'loanId' },
  request: { name: 'Request', idParam: 'requestId' },
  ticket: { name: 'Ticket', idParam: 'ticketId' },
};

/** Opens the subject, or the inbox without one that this version knows. */
export function createOpenAction(subject: NotificationSubject | undefined) {
  const route = subject && subjectRoutes[subject.type];
  return route
    ? CommonActions.navigate(route.name, { [route.idParam]: subject.id })
    : CommonActions.navigate('Inbox');
}

/** Whether the route already shows what the notification says. */
export function isShownByRoute(
  { subject, isRead }: Notification,
  { name, params = {} }: { name: string; params?: object }
): boolean {
  switch (name) {
    case 'Inbox':
      return true;
    case 'Requests':
      return subject?.type === 'request';
    // The event of the user's own payment can arrive before its response.
    case 'Confirm':
    case 'Checking':
      return isRead;
    default:
      return (
        subject !== undefined && Object.values(params).includes(subject.id)
      );
  }
}
