import type { Instant } from '@portal/contract';
import { DateTime } from 'luxon';
import type { Reader } from '../../i18n/reader';
import type { NoticeFacts, OutageFacts } from './facts';

function wordOutage(facts: OutageFacts, reader: Reader): string[] {
  const { outage } = reader.words.notices;
  const { stage, message, startsAt, expectedEnd, timezone: zone } = facts;
  if (stage === 'resolved' || stage === 'called_off') return outage[stage](message);
  const time = (instant: Instant): string =>
    DateTime.fromISO(instant, { zone, locale: reader.locale }).toLocaleString(
      DateTime.DATETIME_MED,
    );
  const lines = [
    message,
    stage === 'planned' && outage.starts(time(startsAt)),
    expectedEnd && outage.ends(time(expectedEnd)),
  ];
  return [outage[stage], lines.filter(Boolean).join('\n')];
}

function wordStatus(facts: Extract<NoticeFacts, { event: 'status' }>, reader: Reader): string[] {
  const { notices } = reader.words;
  const { serviceStatus, cause, arrears } = facts;
  const [title = '', body] = notices.status[serviceStatus];
  const why = arrears
    ? notices.payToReconnect(reader.money(arrears.amount, arrears))
    : cause === 'on_request' && notices.onRequest;
  return [title, [body, why].filter(Boolean).join(' ')];
}

function word(facts: NoticeFacts, reader: Reader): string[] {
  const { notices } = reader.words;
  if (facts.event === 'status') return wordStatus(facts, reader);
  if (facts.event === 'locked' || facts.event === 'locked_out')
    return reader.words.operations.lockNotices[facts.event];
  if (facts.event === 'outage') return wordOutage(facts, reader);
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
    case 'overdue': {
      // A stored reminder that does not state arrears apart holds the whole balance.
      const whole = facts.event === 'reminder' && facts.arrears === undefined;
      const [title = '', body] = notices[whole ? 'balanceReminder' : facts.event](
        amount,
        reader.day(facts.dueDate, 'long'),
      );
      const late =
        facts.event === 'reminder' && facts.arrears && notices.late(money(facts.arrears));
      return [
        title,
        [late, body, facts.underReview && notices.underReview].filter(Boolean).join(' '),
      ];
    }
    default:
      return notices[facts.event](amount);
  }
}

export function wordNotice(facts: NoticeFacts, reader: Reader): { title: string; body: string } {
  const [title = '', body = ''] = word(facts, reader);
  return { title, body };
}
