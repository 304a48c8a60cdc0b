import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';
import { Empty, Loaded } from '../../../components/states';
import { useHome } from '../../../hooks/use-home';
import { useRead } from '../../../hooks/use-read';
import { useTransferDraft } from '../../../hooks/use-transfer-draft';
import { payApi } from '../../../store/pay-api';
import type { CustomerScreenProps } from '../routes';
import { AlreadyReceived } from './already-received';
import { TransferFormPage } from './transfer-form-page';

export default function TransferScreen({ navigation }: CustomerScreenProps<'Transfer'>): ReactNode {
  const { t } = useTranslation(['pay', 'problems', 'device']);
  const read = useHome();
  const home = read.data;
  const { saved } = useTransferDraft();
  const [resumed, setResumed] = useState(saved !== null);
  const [inDoubt, setInDoubt] = useState(saved?.sent ?? false);
  const [round, setRound] = useState(0);
  const paidUp = home !== undefined && home.balance <= 0;
  const received = useRead(payApi.endpoints.paymentWithKey, saved?.idempotencyKey ?? '', {
    skip: !saved?.sent || !(inDoubt || paidUp),
  }).data;

  function startAgain(): void {
    setResumed(false);
    setInDoubt(false);
    setRound(round + 1);
  }

  if (saved && received)
    return <AlreadyReceived payment={received} draft={saved} onStartAgain={startAgain} />;
  if (home && !paidUp) {
    return (
      <TransferFormPage
        key={round}
        home={home}
        resumed={resumed}
        onSentBefore={() => setInDoubt(true)}
        onDiscarded={startAgain}
      />
    );
  }
  return (
    <Page title={t('transfer.title')} read={read}>
      <Loaded read={read}>
        {() => (
          <Empty
            icon="check"
            tone="good"
            title={t('transfer.paidUp')}
            message={t('problems:nothingOwed')}
            action={{ label: t('goBack'), onPress: navigation.goBack }}
          />
        )}
      </Loaded>
    </Page>
  );
}
