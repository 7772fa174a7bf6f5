import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { paths } from '@/shared/api/schema';

/** The query of `GET /transactions`, without its paging. */
export type TransactionFilter = Omit<
  NonNullable<paths['/transactions']['get']['parameters']['query']>,
  'cursor' | 'pageSize'
>;

type CardParams = { cardId: string };

export type TabParamList = {
  Cards: undefined;
  Transactions: undefined;
  Insights: undefined;
  Settings: undefined;
};

/** Params hold ids and prefilled values. A screen loads everything else through its queries. */
export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { challengeId: string };
  ForgotPassword: { username: string };
  ResetCode: { challengeId: string; username: string };
  ResetPassword: { challengeId: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  CardLink: undefined;
  CardDetail: CardParams;
  Wallet: CardParams;
  CardCheck: CardParams;

  Controls: CardParams;
  Limits: CardParams;
  /** Edits the limit `limitId`, or creates one. */
  LimitForm: CardParams & { limitId?: string };
  TravelNotices: CardParams;
  /** Edits the notice `noticeId`, or creates one that starts with the ISO codes `destinations`. */
  TravelNoticeForm: CardParams & { noticeId?: string; destinations?: string[] };

  /** One card's transactions, or those behind an insight's figure, which `title` then names. */
  TransactionList: { filter: TransactionFilter; title?: string };
  TransactionDetail: Partial<CardParams> & { transactionId: string };
  CardInsights: CardParams;
  Recurring: CardParams;

  Alerts: undefined;
  /** `response` is the answer given with a notification's button. */
  AlertReview: { alertId: string; response?: 'mine' | 'notMine' };

  AlertPreferences: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  SecurityActivity: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

// Types `useNavigation()` in every component.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
