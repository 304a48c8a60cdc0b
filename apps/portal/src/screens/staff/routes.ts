import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { WithTabs } from '../route-types';

export type StaffTab = 'DashboardTab';

export type StaffScreens = {
  Dashboard: undefined;
  Statements: undefined;
  Import: undefined;
};

type Routes = WithTabs<StaffScreens, StaffTab>;

export type StaffScreenProps<Name extends keyof StaffScreens> = StackScreenProps<Routes, Name>;

export function useStaffNavigation(): StackNavigationProp<Routes> {
  return useNavigation<StackNavigationProp<Routes>>();
}
