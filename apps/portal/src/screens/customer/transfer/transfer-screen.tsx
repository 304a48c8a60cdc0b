import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';
import { Empty, Loaded, Loading } from '../../../components/states';
import { useHome } from '../../../hooks/use-home';
import { useRead } from '../../../hooks/use-read';
import { useTransferDraft } from '../../../hooks/use-transfer-draft';
import { monthsAheadApi } from '../../../store/months-ahead-api';
import { payApi } from '../../../store/pay-api';
import type { CustomerScreenProps } from '../routes';
import { AlreadyReceived } from './already-received';
import { BankCard } from './bank-card';
import { outlivedItsDebt } from './draft-rules';
import { leastMonths } from './entries';
import { type Opening, TransferFormPage } from './transfer-form-page';

export default function TransferScreen({ navigation }: CustomerScreenProps<'Transfer'>): ReactNode {
  const { t } = useTranslation(['pay', 'proof', 'problems', 'device']);
  const read = useHome();
  const ahead = useRead(monthsAheadApi.endpoints.monthsAhead, undefined);
  const home = read.data && { ...read.data, ahead: ahead.data };
  const { saved, replace } = useTransferDraft();
  const [opening, setOpening] = useState<Opening>(saved ? 'resumed' : 'fresh');
  const [inDoubt, setInDoubt] = useState(saved?.sent ?? false);
  const [round, setRound] = useState(0);

  const outlived = Boolean(saved && home && read.fresh && outlivedItsDebt(saved, home));
  const sent = useRead(payApi.endpoints.paymentWithKey, saved?.idempotencyKey ?? '', {
    skip: !saved?.sent || !(inDoubt || outlived),
  });

  function startAgain(as: Opening = 'fresh'): void {
    setOpening(as);
    setInDoubt(false);
    setRound(round + 1);
  }

  // A draft that was sent may be what paid the debt, so the server is asked first.
  const drop = outlived && (!saved?.sent || (sent.fresh && sent.data === null));
  const dropDraft = useEffectEvent(() => {
    replace(null);
    startAgain('outlived');
  });
  useEffect(() => {
    if (drop) dropDraft();
  }, [drop]);

  if (home && saved && sent.data)
    return (
      <AlreadyReceived home={home} payment={sent.data} draft={saved} onStartAgain={startAgain} />
    );
  // Until Home is known to be current, a draft for a debt that it no longer lists is not shown.
  const doubtful = saved && home && outlivedItsDebt(saved, home) && !read.error && !sent.error;
  if (home && !doubtful && (home.balance > 0 || leastMonths(home) > 0)) {
    return (
      <TransferFormPage
        key={round}
        home={home}
        opening={opening}
        onSentBefore={() => setInDoubt(true)}
        onDiscarded={startAgain}
      />
    );
  }
  return (
    <Page title={t('transfer.title')} read={read}>
      <Loaded read={read}>
        {({ branch }) =>
          doubtful ? (
            <Loading />
          ) : (
            <Loaded read={ahead}>
              {() => (
                <>
                  <Empty
                    icon="check"
                    tone="good"
                    title={t('transfer.paidUp')}
                    message={t('problems:nothingOwed')}
                    action={{ label: t('goBack'), onPress: navigation.goBack }}
                  />
                  <BankCard branch={branch} invoiceNumbers={[]} />
                </>
              )}
            </Loaded>
          )
        }
      </Loaded>
    </Page>
  );
}
