import type { Adjustment, Home, Invoice, Payment, PaymentLabel } from '@portal/contract';
import type { PagedRead } from '../../../components/read';
import { useHome } from '../../../hooks/use-home';
import { usePagedRead, useSavedRead } from '../../../hooks/use-read';
import { creditsApi } from '../../../store/credits-api';
import { historyApi } from '../../../store/history-api';
import { payApi } from '../../../store/pay-api';

interface Lists {
  payments: PagedRead<Payment>;
  invoices: PagedRead<Invoice>;
  credits: PagedRead<Adjustment>;
}

export interface History extends Lists {
  /** The account's standing, from the same moment as the list in view, or else not at all. */
  home: Home | undefined;
}

/** The server's list and balance once it has given both, and until then the device's copy of both. */
export function useHistory(tab: keyof Lists, label: PaymentLabel | undefined): History {
  const live: Lists = {
    payments: usePagedRead(payApi.endpoints.payments, { label }, { skip: tab !== 'payments' }),
    invoices: usePagedRead(payApi.endpoints.invoices, undefined, { skip: tab !== 'invoices' }),
    credits: usePagedRead(creditsApi.endpoints.adjustments, {}, { skip: tab !== 'credits' }),
  };
  const home = useHome();
  const copy = useSavedRead(historyApi.endpoints.historyCopy, undefined);
  if (live[tab].fresh && home.fresh) return { ...live, home: home.data };
  if (!copy || tab === 'credits') return { ...live, home: undefined };

  const { data, fetchedAt: updatedAt } = copy;
  const saved = { updatedAt, error: live[tab].error ?? home.error, fresh: false, hasMore: false };
  const matching = data.payments.filter(payment => !label || payment.label === label);
  return {
    ...live,
    payments: { ...live.payments, ...saved, data: matching },
    invoices: { ...live.invoices, ...saved, data: data.invoices },
    home: data.home,
  };
}
