import { BankAccountScreen } from '@/screens/owner/bank-account-screen';
import { OwnerBookingsScreen } from '@/screens/owner/owner-bookings-screen';
import { OwnerCalendarScreen } from '@/screens/owner/owner-calendar-screen';
import { OwnerDashboardScreen } from '@/screens/owner/owner-dashboard-screen';
import { OwnerPropertiesScreen } from '@/screens/owner/owner-properties-screen';
import { PayoutDetailScreen } from '@/screens/owner/payout-detail-screen';
import { PayoutsScreen } from '@/screens/owner/payouts-screen';
import { PropertyEditorScreen } from '@/screens/owner/property-editor-screen';

import { RootStack } from './navigators';

export type OwnerParamList = {
  OwnerDashboard: undefined;
  OwnerProperties: undefined;
  OwnerBookings: undefined;
  PropertyEditor: { propertyId?: string } | undefined;
  OwnerCalendar: { propertyId?: string } | undefined;
  Payouts: undefined;
  PayoutDetail: { payoutId: string };
  BankAccount: undefined;
};

export const ownerScreens = (
  <>
    <RootStack.Screen name="OwnerDashboard" component={OwnerDashboardScreen} />
    <RootStack.Screen name="OwnerProperties" component={OwnerPropertiesScreen} />
    <RootStack.Screen name="OwnerBookings" component={OwnerBookingsScreen} />
    <RootStack.Screen name="PropertyEditor" component={PropertyEditorScreen} />
    <RootStack.Screen name="OwnerCalendar" component={OwnerCalendarScreen} />
    <RootStack.Screen name="Payouts" component={PayoutsScreen} />
    <RootStack.Screen name="PayoutDetail" component={PayoutDetailScreen} />
    <RootStack.Screen name="BankAccount" component={BankAccountScreen} />
  </>
);
