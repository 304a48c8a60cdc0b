/**
 * Each query gives one `problem` line for every record that breaks a rule. Figures are worked out
 * afresh from the rows, with none of the ledger's code, so that a fault there cannot hide itself.
 */

const INVOICE = `'Invoice ' || i.number || ' (' || i.id || '): '`;
const PAYMENT = `'Payment ' || p.id || ': '`;
const CUSTOMER = `'Customer ' || c.id || ': '`;

/** The payment's money is ours. */
const COUNTS = `(p.status = 'approved' and p."reversedAt" is null)`;

function appliedBy(column: string): string {
  return `(select "${column}" as id, sum("appliedAmount") as total from allocations
    where "undoneAt" is null group by "${column}")`;
}

const invoices = `
  with figures as (
    select i.id, i.number, i.status, i.amount, i.remaining, coalesce(a.total, 0) as applied,
      case when i.status = 'void' then 0 else i.amount end as owed
    from invoices i left join ${appliedBy('invoiceId')} a on a.id = i.id)
  select ${INVOICE} || case
      when applied > owed then applied || ' is applied to it, but it is '
        || case when status = 'void' then 'void' else 'for ' || amount end
      when remaining <> owed - applied then 'remaining is ' || remaining || ', but should be ' || (owed - applied)
      else 'it is ' || status || ' with ' || remaining || ' remaining'
    end as problem
  from figures i
  where remaining <> owed - applied or applied > owed or (status = 'open') <> (remaining > 0)`;

const payments = `
  with figures as (
    select p.id, case when ${COUNTS} then p.amount else 0 end as brought,
      case when k."cancelledAt" is null then coalesce(k.amount, 0) else 0 end as credited
    from payments p left join credits k on k.id = p.id)
  select ${PAYMENT} || 'it brought ' || brought || ', but ' || credited || ' was credited' as problem
  from figures p where brought <> credited`;

function drawnBy(column: string): string {
  return `(select "${column}" as id, sum(amount) as total from refund_draws
    where "undoneAt" is null group by "${column}")`;
}

const credits = `
  with figures as (
    select k.id, k.unspent, coalesce(a.total, 0) as applied, coalesce(d.total, 0) as refunded,
      case when k."cancelledAt" is null then k.amount else 0 end as worth
    from credits k left join ${appliedBy('creditId')} a on a.id = k.id
    left join ${drawnBy('creditId')} d on d.id = k.id)
  select 'Credit ' || id || ': it is worth ' || worth || ', but ' || applied || ' is applied, '
    || refunded || ' is refunded and ' || unspent || ' is left' as problem
  from figures where worth <> applied + refunded + unspent`;

const refunds = `
  with figures as (
    select r.id, coalesce(d.total, 0) as drawn,
      case when r."cancelledAt" is null then r.amount else 0 end as paid
    from refunds r left join ${drawnBy('refundId')} d on d.id = r.id)
  select 'Refund ' || id || ': it paid back ' || paid || ', but drew ' || drawn || ' of credit' as problem
  from figures where paid <> drawn`;

const unusedDays = `
  with figures as (
    select i.id, i.number, sum(k.amount) as credited,
      case when i.status = 'void' or i."creditedFrom" is null then 0 else i.amount end as most
    from credits k join invoices i on i.id = k."invoiceId"
    where k."paymentId" is null and k."cancelledAt" is null
    group by i.id, i.number, i.status, i."creditedFrom", i.amount)
  select ${INVOICE} || credited || ' is credited for its unused days, but at most ' || most || ' can be' as problem
  from figures i where credited > most`;

const standing = `
  with figures as (
    select c.id, c.balance, coalesce(c."oldestDueDate", 'none') as stored,
      coalesce(i.oldest, 'none') as oldest, coalesce(i.total, 0) as debt,
      coalesce(p.total, 0) as credit
    from customers c
    left join (select "customerId" as id, sum(remaining) as total, min("dueDate") as oldest
      from invoices where status = 'open' group by "customerId") i on i.id = c.id
    left join (select "customerId" as id, sum(unspent) as total
      from credits where unspent > 0 group by "customerId") p on p.id = c.id)
  select ${CUSTOMER} || 'the balance is ' || balance || ', but should be ' || (debt - credit) as problem
    from figures c where balance <> debt - credit
  union all
  select ${CUSTOMER} || 'the oldest due date is ' || stored || ', but should be ' || oldest
    from figures c where stored <> oldest
  union all
  select ${CUSTOMER} || credit || ' is credit while ' || debt || ' is owed'
    from figures c where credit > 0 and debt > 0`;

const strayAllocations = `
  select 'Allocation ' || a.id || ': it mixes customers or currencies' as problem
  from allocations a
  join invoices i on i.id = a."invoiceId"
  join credits p on p.id = a."creditId"
  where i."customerId" <> a."customerId" or p."customerId" <> a."customerId" or p.currency <> i.currency`;

const validReceipts = `
  with figures as (
    select p.id, coalesce(r.total, 0) as held, case when ${COUNTS} then 1 else 0 end as due
    from payments p left join (select "paymentId" as id, "payerId", count(*) as total
      from receipts where "voidedAt" is null group by "payerId", "paymentId") r
      on r.id = p.id and r."payerId" = p."customerId")
  select ${PAYMENT} || 'it has ' || held || ' valid receipts, but should have ' || due as problem
  from figures p where held <> due`;

/** The counter stands in for the number after the last, so a lost last document is a gap too. Gaps that a restore recorded are allowed. */
function gaplessNumbers(kind: 'invoice' | 'receipt'): string {
  return `
  with numbers as (
    select "branchId", sequence from ${kind}s
    union all select "branchId", "lastNumber" + 1 from counters where kind = '${kind}'),
  steps as (
    select "branchId", sequence,
      coalesce(lag(sequence) over (partition by "branchId" order by sequence), 0) as previous
    from numbers)
  select 'Branch ' || b.name || ' (' || b.id || '): ' || case
      when sequence = previous then '${kind} number ' || sequence || ' is ahead of the counter'
      else '${kind} numbers ' || (previous + 1) || ' to ' || (sequence - 1) || ' are missing'
    end as problem
  from steps join branches b on b.id = "branchId"
  where sequence <> previous + 1 + (
    select coalesce(sum(g."lastNumber" - g."firstNumber" + 1), 0) from number_gaps g
    where g."branchId" = steps."branchId" and g.kind = '${kind}'
      and g."firstNumber" > previous and g."lastNumber" < sequence)`;
}

/** Days from `creditedFrom` on were given back, and may be billed again. */
const daysBilledOnce = `
  with periods as (
    select id, number, "periodStart",
      max(case when "creditedFrom" is null then "periodEnd" end) over earlier as reached,
      max("creditedFrom") over earlier as stopped
    from invoices where status <> 'void' and "periodStart" is not null
      and ("creditedFrom" is null or "creditedFrom" > "periodStart")
    window earlier as (partition by "customerId" order by "periodStart", id
      rows between unbounded preceding and 1 preceding))
  select ${INVOICE} || 'another invoice also bills ' || "periodStart" as problem
  from periods i where "periodStart" <= reached or "periodStart" < stopped`;

/** Staff may record a transfer without a photo. */
const transferPhotos = `
  select ${PAYMENT} || 'it is a transfer with no photo' as problem
  from payments p where method = 'transfer' and "receiptPhotoKey" is null
  and "recordedBy" is null`;

const moves = `
  select ${PAYMENT} || 'it replaces ' || p."movedFrom" || ', which is not a reversed payment of its amount' as problem
  from payments p left join payments was on was.id = p."movedFrom"
  where p."movedFrom" is not null and (was."reversedAt" is null or was.amount <> p.amount)`;

const deposits = `
  with figures as (
    select d.id, d.amount, d.remaining, coalesce(s.total, 0) as backing
    from deposits d left join (select "depositId" as id, sum(amount) as total
      from deposit_shares where "freedAt" is null group by "depositId") s on s.id = d.id)
  select 'Deposit ' || id || ': it brought ' || amount || ', but backs ' || backing || ' and has '
      || remaining || ' left' as problem
    from figures where amount <> backing + remaining
  union all
  select ${PAYMENT} || 'its share of a bank line does not fit it'
    from deposit_shares s join payments p on p.id = s."paymentId"
    where method <> 'transfer' or s.amount > p.amount or (s."freedAt" is null) <> ${COUNTS}`;

const cards = `
  select ${PAYMENT} || 'it is an approved card payment with no capture' as problem
    from payments p where method = 'card' and status = 'approved'
    and not exists (select 1 from card_captures where "paymentId" = p.id)
  union all
  select ${PAYMENT} || 'it is ' || status || ', but still holds invoice ' || "invoiceId"
    from card_holds join payments p on p.id = "paymentId" where status <> 'processing'
  union all
  select 'Refund ' || r.id || ': it is ' || case when r."cancelledAt" is null then 'standing' else 'cancelled' end
      || ', but at the card processor it is ' || coalesce(c.status, 'not on record')
    from refunds r left join card_refunds c on c."refundId" = r.id
    where r.method = 'card' and (c.status is null or (c.status = 'not_made') <> (r."cancelledAt" is not null))`;

export const INVARIANTS: string[] = [
  invoices,
  payments,
  credits,
  refunds,
  unusedDays,
  standing,
  strayAllocations,
  validReceipts,
  gaplessNumbers('invoice'),
  gaplessNumbers('receipt'),
  daysBilledOnce,
  transferPhotos,
  moves,
  deposits,
  cards,
];
