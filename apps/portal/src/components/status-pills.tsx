import {
  invoiceLabel,
  type InvoiceSummary,
  type PaymentSummary,
  type ServiceStatus,
} from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from './pill';

const SERVICE_LOOKS = {
  active: { tone: 'good', icon: 'check-circle' },
  suspended: { tone: 'warning', icon: 'pause-circle' },
  cut_off: { tone: 'bad', icon: 'x-circle' },
} as const;

const PAYMENT_TONES = {
  pending: 'warning',
  processing: 'brand',
  approved: 'good',
  rejected: 'bad',
  failed: 'bad',
  reversed: 'quiet',
  cancelled: 'quiet',
} as const;

const INVOICE_TONES = {
  open: 'warning',
  partPaid: 'warning',
  paid: 'good',
  void: 'quiet',
} as const;

export function ServicePill({ status }: { status: ServiceStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`serviceStatus.${status}`)} {...SERVICE_LOOKS[status]} />;
}

export function PaymentPill({
  payment: { label },
}: {
  payment: Pick<PaymentSummary, 'label'>;
}): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`paymentStatus.${label}`)} tone={PAYMENT_TONES[label]} />;
}

interface InvoicePillProps {
  invoice: Pick<InvoiceSummary, 'status' | 'amount' | 'remaining'>;
}

export function InvoicePill({ invoice }: InvoicePillProps): ReactNode {
  const { t } = useTranslation();
  const status = invoiceLabel(invoice);
  return <Pill label={t(`invoiceStatus.${status}`)} tone={INVOICE_TONES[status]} />;
}
