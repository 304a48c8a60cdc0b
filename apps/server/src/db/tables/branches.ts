import type { StaffRole } from '@portal/contract';
import type { Flag } from './flag';

export interface BranchRow {
  id: string;
  name: string;
  /** Starts the branch's invoice and receipt numbers. */
  numberPrefix: string;
  currency: string;
  currencyDigits: number;
  timezone: string;
  cardEnabled: Flag;
  active: Flag;
  phone: string | null;
  legalName: string | null;
  taxId: string | null;
  bankName: string | null;
  bankAccount: string | null;
  bankHolder: string | null;
}

export interface PlanRow {
  id: string;
  branchId: string;
  name: string;
  speedMbps: number;
  monthlyPrice: number;
  active: Flag;
}

export interface StaffRow {
  id: string;
  signInSubject: string;
  passwordHash: string;
  displayName: string;
  role: StaffRole;
  active: Flag;
}

export interface BranchTables {
  branches: BranchRow;
  plans: PlanRow;
  staff: StaffRow;
  staff_branches: { staffId: string; branchId: string };
}
