import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AlertPreferencesScreen } from '@/screens/alert-preferences/alert-preferences-screen';
import { AlertReviewScreen } from '@/screens/alert-review/alert-review-screen';
import { AlertsScreen } from '@/screens/alerts/alerts-screen';
import { CardCheckScreen } from '@/screens/card-check/card-check-screen';
import { CardDetailScreen } from '@/screens/card-detail/card-detail-screen';
import { CardInsightsScreen } from '@/screens/card-insights/card-insights-screen';
import { CardLinkScreen } from '@/screens/card-link/card-link-screen';
import { ChangePasswordScreen } from '@/screens/change-password/change-password-screen';
import { ControlsScreen } from '@/screens/controls/controls-screen';
import { DevicesScreen } from '@/screens/devices/devices-screen';
import { ForgotPasswordScreen } from '@/screens/forgot-password/forgot-password-screen';
import { LimitFormScreen } from '@/screens/limit-form/limit-form-screen';
import { LimitsScreen } from '@/screens/limits/limits-screen';
import { RecurringScreen } from '@/screens/recurring/recurring-screen';
import { ResetCodeScreen } from '@/screens/reset-code/reset-code-screen';
import { ResetPasswordScreen } from '@/screens/reset-password/reset-password-screen';
import { SecurityActivityScreen } from '@/screens/security-activity/security-activity-screen';
import { SignInScreen } from '@/screens/sign-in/sign-in-screen';
import { TransactionDetailScreen } from '@/screens/transaction-detail/transaction-detail-screen';
import { TransactionListScreen } from '@/screens/transaction-list/transaction-list-screen';
import { TravelNoticeFormScreen } from '@/screens/travel-notice-form/travel-notice-form-screen';
import { TravelNoticesScreen } from '@/screens/travel-notices/travel-notices-screen';
import { VerifyCodeScreen } from '@/screens/verify-code/verify-code-screen';
import { WalletScreen } from '@/screens/wallet/wallet-screen';
import type { RootStackParamList } from '@/shared/routes/routes';
import { useSession } from '@/shared/session/session-context';

import { MainTabs } from './main-tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen may use a modal `presentation`: iOS would draw it above the lock screen. */
export function RootStack(): ReactElement {
  const isSignedIn = useSession((state) => state.token !== null);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="CardLink" component={CardLinkScreen} />
          <Stack.Screen name="CardDetail" component={CardDetailScreen} />
          <Stack.Screen name="Controls" component={ControlsScreen} />
          <Stack.Screen name="Limits" component={LimitsScreen} />
          <Stack.Screen name="LimitForm" component={LimitFormScreen} />
          <Stack.Screen name="TravelNotices" component={TravelNoticesScreen} />
          <Stack.Screen name="TravelNoticeForm" component={TravelNoticeFormScreen} />
          <Stack.Screen name="CardCheck" component={CardCheckScreen} />
          <Stack.Screen name="Wallet" component={WalletScreen} />
          <Stack.Screen name="TransactionList" component={TransactionListScreen} />
          <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
          <Stack.Screen name="CardInsights" component={CardInsightsScreen} />
          <Stack.Screen name="Recurring" component={RecurringScreen} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="AlertReview" component={AlertReviewScreen} />
          <Stack.Screen name="AlertPreferences" component={AlertPreferencesScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="SecurityActivity" component={SecurityActivityScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <Stack.Screen name="ResetCode" component={ResetCodeScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
