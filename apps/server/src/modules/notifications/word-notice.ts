import type { ServiceStatus } from '@portal/contract';
import type { Reader, Text } from '../../i18n/reader';
import type { NoticeFacts } from './facts';

type Worded = Text<[title: string, body: string]>;

const STATUS: Record<ServiceStatus, Worded> = {
  active: {
    en: ['Service active', 'Your internet service is now active.'],
    es: ['Servicio activo', 'Tu servicio de internet ya está activo.'],
  },
  suspended: {
    en: ['Service suspended', 'Your internet service has been suspended.'],
    es: ['Servicio suspendido', 'Tu servicio de internet ha sido suspendido.'],
  },
  cut_off: {
    en: ['Service cut off', 'Your internet service has been cut off.'],
    es: ['Servicio cortado', 'Tu servicio de internet ha sido cortado.'],
  },
};

function word(facts: NoticeFacts, reader: Reader): Worded {
  if (facts.event === 'status') return STATUS[facts.serviceStatus];
  const amount = reader.money(facts.amount, facts);
  switch (facts.event) {
    case 'approved': {
      const claim =
        facts.claimedAmount === facts.amount ? '' : reader.money(facts.claimedAmount, facts);
      return {
        en: [
          'Payment approved',
          `We received ${amount}.${claim && ` You had recorded ${claim}.`} Your receipt is ready.`,
        ],
        es: [
          'Pago aprobado',
          `Recibimos ${amount}.${claim && ` Habías registrado ${claim}.`} Tu recibo está listo.`,
        ],
      };
    }
    case 'rejected':
      return {
        en: ['Payment rejected', `Your ${amount} transfer was rejected. Open it to see why.`],
        es: [
          'Pago rechazado',
          `Tu transferencia de ${amount} fue rechazada. Ábrela para ver el motivo.`,
        ],
      };
    case 'reversed':
      return {
        en: ['Payment reversed', `Your ${amount} payment was reversed. Open it to see why.`],
        es: ['Pago revertido', `Tu pago de ${amount} fue revertido. Ábrelo para ver el motivo.`],
      };
    case 'invoice': {
      const due = reader.day(facts.dueDate, 'long');
      const { number, paidByCredit } = facts;
      return {
        en: [
          'New invoice',
          `Invoice ${number} for ${amount} ${paidByCredit ? 'was paid from your credit' : `is due on ${due}`}.`,
        ],
        es: [
          'Nueva factura',
          `La factura ${number} de ${amount} ${paidByCredit ? 'se pagó con tu saldo a favor' : `vence el ${due}`}.`,
        ],
      };
    }
    case 'reminder': {
      const due = reader.day(facts.dueDate, 'long');
      const { underReview } = facts;
      return {
        en: [
          'Payment reminder',
          `You owe ${amount}. Your next payment is due on ${due}.${underReview ? ' Your transfer is under review.' : ''}`,
        ],
        es: [
          'Recordatorio de pago',
          `Debes ${amount}. Tu próximo pago vence el ${due}.${underReview ? ' Tu transferencia está en revisión.' : ''}`,
        ],
      };
    }
  }
}

export function wordNotice(facts: NoticeFacts, reader: Reader): { title: string; body: string } {
  const [title, body] = reader.say(word(facts, reader));
  return { title, body };
}
