import { sql } from 'kysely';
import type { Step } from '../steps';
import type { Trx } from '../types';

interface ReleasedBranch {
  id: string;
  name: string;
  bankName: string | null;
  bankAccount: string | null;
  currency: string;
  currencyDigits: number;
}

/** Branches that show customers the same account number share an account. It takes the first one's id. */
async function openAccounts(trx: Trx): Promise<void> {
  const { rows } = await sql<ReleasedBranch>`select * from branches order by id`.execute(trx);
  const uploaders = await sql<{ id: string }>`
    select distinct "branchId" as id from statements`.execute(trx);
  const keyOf = ({ bankAccount }: ReleasedBranch): string | null =>
    /[1-9]\d{3,}/.exec((bankAccount ?? '').replace(/\D/g, ''))?.[0] ?? null;
  const groups = new Map<string, [ReleasedBranch, ...ReleasedBranch[]]>();
  for (const branch of rows) {
    const key = `${branch.currency} ${keyOf(branch) ?? branch.id}`;
    groups.set(key, [...(groups.get(key) ?? []), branch]);
  }
  for (const branches of groups.values()) {
    if (!branches.some(branch => uploaders.rows.some(({ id }) => id === branch.id))) continue;
    const [{ id, name, bankName, bankAccount, currency, currencyDigits }] = branches;
    await sql`insert into bank_accounts values (${id}, ${bankName || name}, ${bankAccount},
      ${keyOf(branches[0])}, ${currency}, ${currencyDigits}, 1)`.execute(trx);
    for (const branch of branches)
      await sql`insert into bank_account_branches values (${branch.id}, ${id})`.execute(trx);
  }
}

/** Both payments of a line that was credited twice stay, and owners are told. */
async function alertToTwiceCredited(trx: Trx): Promise<void> {
  const { rows } = await sql<{ id: string; other: string; text: string; merged: number }>`
    select d."paymentId" as id, o."paymentId" as other, d.text,
      case when c."keptId" = oc."keptId" then 1 else 0 end as merged
    from released_deposits d
    join payments p on p.id = d."paymentId" and p."reversedAt" is null
    join deposit_copies c on c.id = d.id
    join released_deposits o on o."branchId" in (select id from branches) and o.amount = d.amount
      and o.day = d.day and o."textKey" = d."textKey" and o.twin = d.twin and o.id < d.id
    join payments op on op.id = o."paymentId" and op."reversedAt" is null and op.currency = p.currency
    join deposit_copies oc on oc.id = o.id`.execute(trx);
  // In accounts that are not known to be one, only a line with a reference is surely the same.
  for (const { id, other } of rows.filter(row => row.merged || /\d{5}/.test(row.text))) {
    await sql`insert into bank_alerts
        (id, about, kind, "accountId", day, amount, text, "paymentId", "otherPaymentId", "createdAt")
      select p.id, 'credited_twice ' || p.id, 'credited_twice', d."accountId", d.day, d.amount,
        d.text, p.id, ${other}, p."reviewedAt"
      from payments p join deposit_shares s on s."paymentId" = p.id
      join deposits d on d.id = s."depositId" where p.id = ${id}
      on conflict do nothing`.execute(trx);
  }
}

const accounts: Step[] = [
  `CREATE TABLE bank_accounts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    number TEXT,
    numberKey TEXT,
    currency TEXT NOT NULL,
    currencyDigits INTEGER NOT NULL,
    active INTEGER NOT NULL,
    UNIQUE (numberKey, currency)
  )`,
  `CREATE TABLE bank_account_branches (
    branchId TEXT NOT NULL REFERENCES branches (id),
    accountId TEXT NOT NULL REFERENCES bank_accounts (id),
    PRIMARY KEY (branchId, accountId)
  )`,
  openAccounts,
  `ALTER TABLE statements ADD COLUMN accountId TEXT REFERENCES bank_accounts (id)`,
  `UPDATE statements SET accountId =
    (SELECT accountId FROM bank_account_branches b WHERE b.branchId = statements.branchId)`,
  `CREATE INDEX statements_account ON statements (accountId, lastDay)`,
  `CREATE TABLE account_layouts (
    accountId TEXT NOT NULL REFERENCES bank_accounts (id),
    headingsHash TEXT NOT NULL,
    layout TEXT NOT NULL,
    PRIMARY KEY (accountId, headingsHash)
  )`,
  `INSERT INTO account_layouts SELECT accountId, headingsHash, min(layout)
    FROM statement_layouts l JOIN bank_account_branches b ON b.branchId = l.branchId
    GROUP BY accountId, headingsHash`,
  `DROP TABLE statement_layouts`,
];

const tables: Step[] = [
  `DROP INDEX deposits_day`,
  `DROP INDEX deposits_open`,
  `DROP INDEX deposits_statement`,
  `ALTER TABLE deposits RENAME TO released_deposits`,
  `CREATE TABLE deposits (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL REFERENCES bank_accounts (id),
    day TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount > 0),
    remaining INTEGER NOT NULL CHECK (remaining BETWEEN 0 AND amount),
    text TEXT NOT NULL,
    reference TEXT NOT NULL,
    textKey TEXT NOT NULL,
    twin INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('open', 'aside', 'withdrawn')),
    bankId TEXT,
    time TEXT,
    balance INTEGER,
    returnedOn TEXT,
    returnRuledBy TEXT REFERENCES staff (id),
    UNIQUE (amount, day, textKey, twin, accountId)
  )`,
  `CREATE INDEX deposits_day ON deposits (day, id, accountId)`,
  `CREATE INDEX deposits_free ON deposits (day, id, accountId) WHERE remaining > 0`,
  `CREATE TABLE deposit_shares (
    paymentId TEXT PRIMARY KEY REFERENCES payments (id),
    depositId TEXT NOT NULL REFERENCES deposits (id),
    amount INTEGER NOT NULL CHECK (amount >= 0),
    freedAt TEXT
  )`,
  `CREATE INDEX deposit_shares_deposit ON deposit_shares (depositId)`,
  `CREATE TABLE statement_deposits (
    depositId TEXT NOT NULL REFERENCES deposits (id),
    statementId TEXT NOT NULL REFERENCES statements (id),
    PRIMARY KEY (depositId, statementId)
  ) WITHOUT ROWID`,
  `CREATE INDEX statement_deposits_statement ON statement_deposits (statementId)`,
  `CREATE TABLE withdrawals (
    id TEXT PRIMARY KEY,
    statementId TEXT NOT NULL REFERENCES statements (id),
    day TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount > 0),
    text TEXT NOT NULL,
    twin INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('outgoing', 'undone'))
  )`,
  `CREATE INDEX withdrawals_day ON withdrawals (day, id)`,
  `CREATE TABLE bank_alerts (
    id TEXT PRIMARY KEY,
    about TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    accountId TEXT NOT NULL REFERENCES bank_accounts (id),
    depositId TEXT REFERENCES deposits (id),
    day TEXT NOT NULL,
    amount INTEGER NOT NULL,
    text TEXT NOT NULL,
    paymentId TEXT REFERENCES payments (id),
    otherPaymentId TEXT REFERENCES payments (id),
    createdAt TEXT NOT NULL,
    resolvedAt TEXT
  )`,
];

const deposits: Step[] = [
  // Each branch held its own copy of a shared account's line. One that backs a payment is kept.
  `CREATE TABLE deposit_copies (id TEXT PRIMARY KEY, keptId TEXT NOT NULL, accountId TEXT NOT NULL)`,
  `INSERT INTO deposit_copies
    SELECT d.id, first_value(d.id) OVER (PARTITION BY accountId, d.amount, day, textKey, twin
      ORDER BY CASE WHEN p.id IS NOT NULL THEN 0 WHEN state = 'withdrawn' THEN 3
        WHEN state = 'aside' THEN 2 ELSE 1 END, d.id), accountId
    FROM released_deposits d JOIN bank_account_branches b ON b.branchId = d.branchId
    LEFT JOIN payments p ON p.id = d.paymentId AND p.reversedAt IS NULL`,
  `INSERT INTO deposits (id, accountId, day, amount, remaining, text, reference, textKey, twin, state)
    SELECT d.id, accountId, day, d.amount, CASE WHEN p.id IS NULL THEN d.amount ELSE 0 END,
      text, reference, textKey, twin, CASE WHEN state = 'aside' THEN 'aside' ELSE 'open' END
    FROM released_deposits d JOIN deposit_copies c ON c.id = d.id AND c.keptId = d.id
    LEFT JOIN payments p ON p.id = d.paymentId AND p.reversedAt IS NULL`,
  `INSERT INTO deposit_shares
    SELECT paymentId, keptId,
      CASE WHEN keptId = d.id OR reversedAt IS NOT NULL THEN d.amount ELSE 0 END, reversedAt
    FROM released_deposits d JOIN deposit_copies c ON c.id = d.id JOIN payments p ON p.id = paymentId`,
  // Only the first upload of a line was noted. One with as many lines as its days hold had them all.
  `INSERT INTO statement_deposits
    SELECT keptId, statementId FROM released_deposits d JOIN deposit_copies c ON c.id = d.id
    UNION SELECT keptId, s.id FROM (
      SELECT * FROM statements t WHERE added < t.deposits AND t.deposits = (SELECT count(*)
        FROM released_deposits WHERE branchId = t.branchId AND day BETWEEN firstDay AND lastDay)) s
    JOIN released_deposits d ON d.branchId = s.branchId AND day BETWEEN firstDay AND lastDay
    JOIN deposit_copies c ON c.id = d.id`,
  `UPDATE deposits SET state = 'withdrawn' WHERE NOT EXISTS (
    SELECT 1 FROM statement_deposits JOIN statements s ON s.id = statementId
    WHERE depositId = deposits.id AND withdrawnAt IS NULL)`,
  alertToTwiceCredited,
  `DROP TABLE deposit_copies`,
  `DROP TABLE released_deposits`,
];

export const bankAccounts: Step[] = [...accounts, ...tables, ...deposits];
