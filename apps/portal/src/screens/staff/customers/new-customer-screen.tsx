import type { NewCustomer } from '@portal/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/button';
import { Card } from '../../../components/card';
import { Page } from '../../../components/page';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { space } from '../../../theme/theme';
import { useBranches } from '../branch-choice';
import { PageOnceLoaded } from '../parts/form-screen';
import type { StaffScreenProps } from '../routes';
import { CustomerForm } from './customer-form';
import { SignInDetails } from './sign-in-details';

export default function NewCustomerScreen({
  navigation,
}: StaffScreenProps<'NewCustomer'>): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const branches = useBranches();
  const [created, setCreated] = useState<NewCustomer>();
  const [done, setDone] = useState(false);
  useDiscardGuard(created !== undefined && !done);
  // Only once the guard is off.
  useEffect(() => {
    if (done && created) navigation.replace('Customer', { id: created.id });
  }, [done, created, navigation]);
  const title = t('customers.new');
  if (!created) {
    return (
      <PageOnceLoaded title={title} read={branches}>
        {all => <CustomerForm title={title} branches={all} onCreated={setCreated} />}
      </PageOnceLoaded>
    );
  }
  // The buttons follow the card, away from the one just pressed, so a double tap can't lose the PIN.
  return (
    <Page title={t('customers.created')} subtitle={created.name}>
      <Card gap={space.l}>
        <SignInDetails {...created} />
      </Card>
      <ButtonRow
        buttons={[
          {
            label: t('customers.another'),
            variant: 'secondary',
            onPress: () => setCreated(undefined),
          },
          {
            label: t('common:action.done'),
            onPress: () => setDone(true),
          },
        ]}
      />
    </Page>
  );
}
