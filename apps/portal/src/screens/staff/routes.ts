import type { CustomerFilter, FigureQuery, ReportQuery } from '@portal/contract';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { WithTabs } from '../route-types';

export type StaffTab = 'DashboardTab' | 'ReviewTab' | 'ServiceTab' | 'CustomersTab' | 'MoreTab';

/** A list, with the record that is open beside it or in its place. */
type Listed = { id?: string } | undefined;

export type StaffScreens = {
  Dashboard: undefined;
  Collections: Listed;
  CardAlerts: undefined;
  /** `q` is searched for at once. `paid` is the payment just recorded, and `change` its change. */
  Counter: { q?: string; paid?: string; change?: string } | undefined;
  RecordPayment: { id: string };
  Report: Pick<ReportQuery, 'from' | 'to'> | undefined;
  ReportRows: FigureQuery;
  Review: undefined;
  ReviewItem: { id: string };
  /** `list` comes from the query string, so it may hold any text. */
  Service: { list?: string } | undefined;
  Outages: undefined;
  Outage: { id: string };
  Routers: undefined;
  Customers: { id?: string; filter?: CustomerFilter } | undefined;
  Customer: { id: string; filter?: CustomerFilter };
  NewCustomer: undefined;
  EditCustomer: { id: string };
  IssueInvoice: { id: string };
  Invoice: { id: string };
  Payment: { id: string };
  More: undefined;
  CreditMany: undefined;
  Plans: Listed;
  Branches: Listed;
  Staff: Listed;
  Audit: undefined;
  Provider: undefined;
  Operations: undefined;
  Password: undefined;
  Statements: undefined;
  StatementUpload: undefined;
  BankAlerts: undefined;
  Import: undefined;
};

type Routes = WithTabs<StaffScreens, StaffTab>;

export type StaffScreenProps<Name extends keyof StaffScreens> = StackScreenProps<Routes, Name>;

export function useStaffNavigation(): StackNavigationProp<Routes> {
  return useNavigation<StackNavigationProp<Routes>>();
}
