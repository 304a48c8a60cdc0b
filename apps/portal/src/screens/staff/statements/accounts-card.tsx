import type { BankAccount, Branch } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { ListRow } from '../../../components/list-row';
import { Pill } from '../../../components/pill';
import { Text } from '../../../components/text';
import { useAccount } from '../../../hooks/use-account';
import { AccountDialog } from './account-dialog';

const NEW = 'new';

interface AccountsCardProps {
  branch: Branch;
  accounts: BankAccount[];
}

/** The accounts that a branch's statements go to. Owners add, share and close them here. */
export function AccountsCard({ branch, accounts }: AccountsCardProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const isOwner = useAccount()?.role === 'owner';
  const [opened, setOpened] = useState<string>();
  if (!isOwner && accounts.length === 0) return null;
  const add = isOwner && (
    <Button compact variant="plain" label={t('accounts.add')} onPress={() => setOpened(NEW)} />
  );
  return (
    <Card title={t('accounts.title')} action={add}>
      {accounts.length === 0 && (
        <Text variant="detail" tone="quiet">
          {t('accounts.none')}
        </Text>
      )}
      {accounts.map(({ id, name, number, shared, active }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={[number, shared && t('accounts.shared')].filter(Boolean).join(' · ')}
          trailing={active ? undefined : <Pill tone="quiet" label={t('accounts.closed')} />}
          onPress={isOwner ? () => setOpened(id) : undefined}
        />
      ))}
      {opened && (
        <AccountDialog
          branch={branch}
          account={accounts.find(({ id }) => id === opened)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Card>
  );
}
