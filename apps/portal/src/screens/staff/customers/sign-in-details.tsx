import { groupCode, type NewCustomer } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { CopyButton } from '../../../components/copy-button';
import { Column, Row } from '../../../components/layout';
import { ShareMessage } from '../../../components/share-message';
import { Text } from '../../../components/text';
import { usePortal } from '../../../hooks/use-portal';

export type Credentials = Pick<NewCustomer, 'name' | 'code' | 'oneTimePin'>;

function Credential(props: { label: string; value: string; testID: string }): ReactNode {
  const { label, value, testID } = props;
  return (
    <Row>
      <Column grow gap={0}>
        <Text variant="detail" tone="quiet">
          {label}
        </Text>
        <Text selectable variant="amount" testID={testID}>
          {value}
        </Text>
      </Column>
      <CopyButton {...{ label, value }} />
    </Row>
  );
}

/** What a customer needs for a first sign-in. The server keeps no readable copy of the PIN. */
export function SignInDetails({ name, code, oneTimePin }: Credentials): ReactNode {
  const { t } = useTranslation('staff');
  const portal = usePortal();
  return (
    <>
      <Credential label={t('field.code')} value={code} testID="customer-code" />
      <Credential label={t('pin.oneTime')} value={oneTimePin} testID="one-time-pin" />
      <Banner tone="warning" message={t('pin.shownOnce')} />
      {portal && (
        <ShareMessage
          text={t('pin.message', {
            ...{ name, provider: portal.providerName, code: groupCode(code), pin: oneTimePin },
            address: `${portal.publicUrl}/sign-in?code=${code}`,
          })}
        />
      )}
    </>
  );
}
