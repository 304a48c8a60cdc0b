import type { Reader } from '../../i18n/reader';
import type { NoticeFacts } from './facts';

function word(facts: NoticeFacts, reader: Reader): string[] {
  const { notices } = reader.words;
  if (facts.event === 'status') return notices.status[facts.serviceStatus];
  const money = (amount: number): string => reader.money(amount, facts);
  const amount = money(facts.amount);
  switch (facts.event) {
    case 'approved':
      return notices.approved(
        amount,
        facts.claimedAmount === facts.amount ? '' : money(facts.claimedAmount),
      );
    case 'invoice': {
      const { number, remaining = facts.amount } = facts;
      const due = reader.day(facts.dueDate, 'long');
      if (remaining === 0) return notices.invoicePaid(number, amount);
      if (remaining < facts.amount)
        return notices.invoicePartPaid(number, amount, money(remaining), due);
      return notices.invoice(number, amount, due);
    }
    case 'invoice_voided':
      return notices.invoiceVoided(facts.number, amount);
    case 'reminder':
      return notices.reminder(amount, reader.day(facts.dueDate, 'long'), facts.underReview);
    default:
      return notices[facts.event](amount);
  }
}

export function wordNotice(facts: NoticeFacts, reader: Reader): { title: string; body: string } {
  const [title = '', body = ''] = word(facts, reader);
  return { title, body };
}
