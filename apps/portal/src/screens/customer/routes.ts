import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { WithTabs } from '../route-types';
import type { PaymentScreens } from './payment-routes';

export type CustomerTab = 'HomeTab' | 'HistoryTab' | 'InboxTab' | 'SettingsTab';

export type CustomerScreens = PaymentScreens & {
  Home: undefined;
  Inbox: undefined;
  Settings: undefined;
  ChangePin: undefined;
};

type Routes = WithTabs<CustomerScreens, CustomerTab>;

export type CustomerScreenProps<Name extends keyof CustomerScreens> = StackScreenProps<
  Routes,
  Name
>;

export function useCustomerNavigation(): StackNavigationProp<Routes> {
  return useNavigation<StackNavigationProp<Routes>>();
}
