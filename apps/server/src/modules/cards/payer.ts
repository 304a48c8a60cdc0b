import type { CardPayer, FieldProblems, Payer } from '@portal/contract';
import type { CardProcessor } from '../../adapters/card-processor';
import type { Db } from '../../db/types';
import { invalidFields } from '../../refusal';
import { requestOf } from './open-checkout';

/** What the processor needs, as the customer last gave it or else as the provider has it. */
export async function knownPayer(
  db: Db,
  cards: CardProcessor | null,
  customerId: string,
): Promise<CardPayer> {
  if (!cards?.payerDetails?.length) return { details: [] };
  const onRecord = await db
    .selectFrom('customers')
    .select(['name', 'phone', 'idNumber'])
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  const last = await db
    .selectFrom('payments')
    .innerJoin('card_checkouts', 'card_checkouts.paymentId', 'payments.id')
    .select('request')
    .where('customerId', '=', customerId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  const known = { email: null, ...onRecord, ...(last && requestOf(last).payer) };
  return { details: cards.payerDetails.map(detail => ({ detail, value: known[detail] })) };
}

/** Only what the processor needs. What the customer left out is taken from what is known. */
export function payerFor({ details }: CardPayer, given: Payer = {}): Payer | undefined {
  const payer: Payer = {};
  const missing: FieldProblems = {};
  for (const { detail, value } of details) {
    payer[detail] = given[detail] ?? value ?? undefined;
    if (!payer[detail]) missing[detail] = { key: 'required' };
  }
  if (Object.keys(missing).length > 0) throw invalidFields(missing);
  return details.length > 0 ? payer : undefined;
}
