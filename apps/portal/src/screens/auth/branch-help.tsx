import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Column } from '../../components/layout';
import { Text } from '../../components/text';
import { useRead } from '../../hooks/use-read';
import { homeApi } from '../../store/home-api';
import { callBranch } from '../customer/call-branch';

/** Whom to call about a lost code or PIN. Before sign-in, the customer's branch is not known. */
export function BranchHelp(): ReactNode {
  const { t } = useTranslation('auth');
  const branches = useRead(homeApi.endpoints.branchPhones, undefined).data?.items ?? [];
  return (
    <Column gap={0}>
      <Text variant="detail" tone="quiet" align="center">
        {t('customer.forgot')}
      </Text>
      {branches.map(({ name, phone }) => (
        <Button
          key={`${name} ${phone}`}
          compact
          variant="plain"
          icon="phone"
          label={t('customer.call', { name, phone })}
          onPress={() => callBranch(phone)}
        />
      ))}
    </Column>
  );
}
