import {
  amountToText,
  type BillingChange,
  type Branch,
  type Customer,
  customerCreateRequest,
  customerEditRequest,
  type Day,
  type NewCustomer,
  type Plan,
  type ServiceStatus,
  type StatusCause,
} from '@portal/contract';
import { useTranslation } from 'react-i18next';
import type { Read } from '../../../components/read';
import { showToast } from '../../../components/toast';
import type { Form } from '../../../hooks/use-form';
import { usePagedRead, useRead } from '../../../hooks/use-read';
import { adminApi } from '../../../store/staff-admin-api';
import { customersApi } from '../../../store/staff-customers-api';
import { useLikelyBranch } from '../branch-choice';
import { typedAmount, typedNumber } from '../parts/typed-values';
import { useEveryPage } from '../parts/use-every-page';
import { useRecordForm } from '../parts/use-record-form';
import { useStaffNavigation } from '../routes';

export const OPTIONAL_TEXTS = ['address', 'sector', 'idNumber', 'routerUser'] as const;

type Typed = 'name' | 'phone' | 'monthlyPrice' | 'dueDay' | (typeof OPTIONAL_TEXTS)[number];

interface Values extends Record<Typed, string> {
  branchId: string | null;
  planId: string | null;
  firstDueDate: Day | '';
  serviceStatus: ServiceStatus;
  statusCause: StatusCause;
  prorate: boolean;
}

function valuesOf(customer: Customer | undefined, likely: Branch | undefined): Values {
  return {
    name: customer?.name ?? '',
    phone: customer?.phone ?? '',
    address: customer?.address ?? '',
    sector: customer?.sector ?? '',
    idNumber: customer?.idNumber ?? '',
    routerUser: customer?.routerUser ?? '',
    branchId: customer?.branchId ?? likely?.id ?? null,
    planId: customer?.planId ?? null,
    monthlyPrice: customer?.monthlyPrice
      ? amountToText(customer.monthlyPrice, customer.currencyDigits)
      : '',
    prorate: false,
    dueDay: customer ? String(customer.dueDay) : '',
    firstDueDate: customer?.firstDueDate ?? '',
    serviceStatus: 'active',
    statusCause: 'not_installed',
  };
}

export interface CustomerFormOptions {
  branches: Branch[];
  customer?: Customer;
  onCreated?: (customer: NewCustomer) => void;
}

interface CustomerFormState {
  form: Form<Values>;
  branch: Branch | undefined;
  plans: Read<Plan[]>;
  /** Given when the edit changes the price in a way that can apply from today. */
  planChange: Read<BillingChange> | undefined;
}

export function useCustomerForm({
  branches,
  customer,
  onCreated,
}: CustomerFormOptions): CustomerFormState {
  const { t } = useTranslation('staff');
  const navigation = useStaffNavigation();
  const [create] = customersApi.useCreateCustomerMutation();
  const [edit] = customersApi.useEditCustomerMutation();
  const branchOf = (values: Values): Branch | undefined =>
    branches.find(({ id }) => id === values.branchId);
  function ownPrice(values: Values): ReturnType<typeof typedAmount> {
    const digits = (branchOf(values) ?? customer)?.currencyDigits ?? 2;
    return values.monthlyPrice.trim() ? typedAmount(values.monthlyPrice, digits) : { amount: null };
  }

  const form: Form<Values> = useRecordForm({
    defaults: valuesOf(customer, useLikelyBranch(branches)),
    toInput: values => {
      const { serviceStatus, statusCause, prorate, ...details } = values;
      return {
        ...details,
        ...(customer ? { prorate: prorate && repriced } : { serviceStatus, statusCause }),
        monthlyPrice: ownPrice(values).amount,
        dueDay: typedNumber(values.dueDay),
        firstDueDate: values.firstDueDate || undefined,
      };
    },
    problems: values => ({
      monthlyPrice: ownPrice(values).problem,
      prorate: values.prorate && repriced && !bill.fresh ? t('prorate.unseen') : undefined,
    }),
    create: {
      schema: customerCreateRequest,
      send: input => create(input).unwrap().then(onCreated),
    },
    edit: customer && {
      schema: customerEditRequest,
      send: changes => edit({ id: customer.id, ...changes }).unwrap(),
    },
    onSaved() {
      if (!customer) return;
      showToast(t('saved'));
      navigation.goBack();
    },
  });

  const { branchId, planId, dueDay, prorate } = form.values;
  const plans = useEveryPage(
    usePagedRead(adminApi.endpoints.plans, { branchId: branchId ?? '' }, { skip: !branchId }),
  );
  const own = ownPrice(form.values);
  const price = own.problem
    ? undefined
    : (own.amount ?? plans.data?.find(({ id }) => id === planId)?.monthlyPrice);
  // The preview knows only the present branch and due day, so it is offered only with them.
  const repriced: boolean =
    customer?.branchId === branchId &&
    customer.serviceStatus !== 'cut_off' &&
    customer.dueDay === typedNumber(dueDay) &&
    price !== undefined &&
    price !== (customer.monthlyPrice ?? customer.plan.monthlyPrice);
  const bill: Read<BillingChange> = useRead(
    customersApi.endpoints.planChange,
    { id: customer?.id ?? '', planId: planId ?? '', monthlyPrice: own.amount ?? undefined },
    { skip: !repriced || !prorate },
  );
  return { form, branch: branchOf(form.values), plans, planChange: repriced ? bill : undefined };
}
