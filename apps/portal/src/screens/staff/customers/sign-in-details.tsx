import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { CopyButton } from '../../../components/copy-button';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';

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
export function SignInDetails(props: { code: string; oneTimePin: string }): ReactNode {
  const { t } = useTranslation('staff');
  return (
    <>
      <Credential label={t('field.code')} value={props.code} testID="customer-code" />
      <Credential label={t('pin.oneTime')} value={props.oneTimePin} testID="one-time-pin" />
      <Banner tone="warning" message={t('pin.shownOnce')} />
    </>
  );
}
