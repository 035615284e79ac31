import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AuthParamList } from '../components/auth';
import type { BillsParamList } from '../components/bills';
import type { CashOutParamList } from '../components/cashout';
import type { DocumentsParamList } from '../components/documents';
import type { DeletionParamList } from '../components/deletion';
import type { GuestParamList } from '../components/guest';
import type { HistoryParamList } from '../components/history';
import type { LoansParamList } from '../components/loans';
import type { NotificationsParamList } from '../components/notifications';
import type { PartnerParamList } from '../components/partner';
import type { PaymentParamList } from '../components/payment';
import type { RecipientsParamList } from '../components/recipients';
import type { ScanParamList } from '../components/scan';
import type { RequestsParamList } from '../components/requests';
import type { SecurityParamList } from '../components/security';
import type { SupportParamList } from '../components/support';
import type { TransferParamList } from '../components/transfer';

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Loans: undefined;
  Profile: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  BillsParamList &
  CashOutParamList &
  ScanParamList &
  DeletionParamList &
  GuestParamList &
  DocumentsParamList &
  HistoryParamList &
  LoansParamList &
  RecipientsParamList &
  NotificationsParamList &
  PartnerParamList &
  PaymentParamList &
  RequestsParamList &
  SecurityParamList &
  SupportParamList &
  TransferParamList;

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type RootScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;
