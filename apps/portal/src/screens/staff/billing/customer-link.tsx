import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { ListRow } from '../../../components/list-row';
import { useStaffNavigation } from '../routes';

export function CustomerLink({ id, name }: { id: string; name: string }): ReactNode {
  const { t } = useTranslation('staff');
  const navigation = useStaffNavigation();
  return (
    <Card spacing="rows">
      <ListRow
        icon="user"
        title={name}
        subtitle={t('field.customer')}
        onPress={() => navigation.push('Customer', { id })}
      />
    </Card>
  );
}
