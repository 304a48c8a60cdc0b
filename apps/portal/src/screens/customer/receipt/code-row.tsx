import { groupCode, type Receipt } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyButton } from '../../../components/copy-button';
import { DetailRow } from '../../../components/detail-row';

export function CodeRow({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation('pay');
  const code = { label: t('receipt.code'), value: groupCode(receipt.verificationCode) };
  return (
    <DetailRow {...code}>
      <CopyButton {...code} />
    </DetailRow>
  );
}
