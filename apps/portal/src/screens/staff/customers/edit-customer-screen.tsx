import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../../hooks/use-read';
import { customersApi } from '../../../store/staff-customers-api';
import { useBranches } from '../branch-choice';
import { PageOnceLoaded } from '../parts/form-screen';
import type { StaffScreenProps } from '../routes';
import { CustomerForm } from './customer-form';

export default function EditCustomerScreen({ route }: StaffScreenProps<'EditCustomer'>): ReactNode {
  const title = useTranslation('staff').t('customer.editTitle');
  const read = useRead(customersApi.endpoints.customer, route.params.id);
  const branches = useBranches().data ?? [];
  return (
    <PageOnceLoaded {...{ title, read }}>
      {customer => <CustomerForm {...{ title, branches, customer }} />}
    </PageOnceLoaded>
  );
}
