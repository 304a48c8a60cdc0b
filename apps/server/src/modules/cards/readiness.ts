import { randomUUID } from 'node:crypto';
import { BlockList, isIPv6 } from 'node:net';
import type { CardReadiness } from '@portal/contract';
import type { CardProcessor } from '../../adapters/card-processor';
import { guard, NoAnswer } from '../../adapters/guard-card-processor';
import { isStandIn } from '../../adapters/stand-in';
import type { Context } from '../../runtime/context';
import { readInstallation } from '../installation/queries';

const PRIVATE = new BlockList();
for (const range of [
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::1/128',
  'fc00::/7',
]) {
  const [network = '', bits] = range.split('/');
  PRIVATE.addSubnet(network, Number(bits), isIPv6(network) ? 'ipv6' : 'ipv4');
}

/** Whether a processor can send callbacks and payers there. Nothing is fetched to find out. */
function isPublic(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  const host = hostname.replace(/^\[|\]$/g, '');
  const local = /(^|\.)(localhost|local|lan|internal)$/.test(host);
  return protocol === 'https:' && !local && !PRIVATE.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');
}

function takes({ currencies }: CardProcessor, currency: string): boolean {
  return currencies?.includes(currency) ?? true;
}

/** Whether a branch's customers are offered cards. */
export function offersCards(
  cards: CardProcessor | null,
  branch: { cardEnabled: number; currency: string },
): boolean {
  return cards !== null && branch.cardEnabled === 1 && takes(cards, branch.currency);
}

/** Makes one call that changes nothing, and gives what went wrong with it. */
async function tryKeys(cards: CardProcessor): Promise<string | null> {
  const processor = guard(cards);
  try {
    await (cards.checkAccount
      ? processor.checkAccount()
      : processor.lookUp({ reference: randomUUID(), processorRef: null }));
    return null;
  } catch (error) {
    if (error instanceof NoAnswer) return error.message;
    throw error;
  }
}

/** What stands between a branch with this currency and a card payment. */
export async function cardReadiness(
  { db, cards, sandbox }: Context,
  currency?: string,
): Promise<CardReadiness> {
  if (!cards) {
    const problems = [{ kind: 'no_adapter', detail: null } as const];
    return { name: null, standIn: false, tested: false, refunds: false, problems };
  }
  const problems: CardReadiness['problems'] = [];
  const failure = await tryKeys(cards);
  if (failure) problems.push({ kind: 'no_answer', detail: failure });
  if (currency && !takes(cards, currency))
    problems.push({ kind: 'currency', detail: cards.currencies?.join(', ') ?? null });
  const { publicUrl } = await readInstallation(db);
  // A sandbox sends payers back to whatever address they used.
  if (!sandbox && publicUrl && !isPublic(publicUrl))
    problems.push({ kind: 'address', detail: publicUrl });
  return {
    name: cards.name,
    standIn: isStandIn(cards),
    tested: Boolean(cards.checkAccount) || cards.findsByReference !== false,
    refunds: Boolean(cards.refund),
    problems,
  };
}
