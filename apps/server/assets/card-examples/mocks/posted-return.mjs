// Orders that need the payer's e-mail, made with signed form fields. The processor posts the order's
// token to the merchant, and then returns the payer with the same POST. Refunds are made later.
import { createHmac, randomUUID } from 'node:crypto';

const [PENDING, PAID, REJECTED, VOIDED] = [1, 2, 3, 4];
const ENDINGS = { approve: PAID, decline: REJECTED, cancel: VOIDED };

const refusal = message => [400, { message }];

export function postedReturn({ url, key, orders, faults }) {
  const refunds = new Map();

  const calls = {
    'payment/create'({ amount, timeout, ...fields }) {
      if (!fields.email?.includes('@')) return refusal('The email is not valid');
      const token = randomUUID();
      const order = { ...fields, token, amount: Number(amount), orderNumber: orders.size + 1 };
      orders.set(token, { ...order, status: PENDING, expiresAt: Date.now() + timeout * 1000 });
      return [200, { url: `${url}/sheet`, token }];
    },
    'payment/getStatus': ({ token }) =>
      orders.has(token) ? [200, orders.get(token)] : refusal('Transaction not found'),
    'refund/create'({ orderNumber, amount, receiverEmail }) {
      const order = [...orders.values()].find(each => String(each.orderNumber) === orderNumber);
      const asked = (order?.asked ?? 0) + Number(amount);
      if (order?.status !== PAID || !receiverEmail || asked > order.amount)
        return refusal('The refund is not possible');
      order.asked = asked;
      const token = randomUUID();
      refunds.set(token, Number(amount));
      return [200, { token, status: 'created' }];
    },
    'refund/getStatus': ({ token }) => [
      200,
      { amount: refunds.get(token), status: faults.slowRefunds ? 'created' : 'refunded' },
    ],
  };

  return {
    api({ method, path, query, body }) {
      const { s, ...fields } = Object.fromEntries(
        new URLSearchParams(method === 'GET' ? query : body),
      );
      const signed = Object.keys(fields)
        .sort()
        .map(name => name + fields[name]);
      if (s !== createHmac('sha256', key).update(signed.join('')).digest('hex')) return [401];
      return calls[path.join('/')]?.(fields) ?? [404];
    },
    opens: order => order.status === PENDING && Date.now() < order.expiresAt,
    press(order, card) {
      if (order.status === PENDING) order.status = ENDINGS[card] ?? PENDING;
      const form = { query: '', body: `token=${order.token}` };
      const headers = { 'content-type': 'application/x-www-form-urlencoded' };
      return {
        returned: { to: order.urlReturn, method: 'POST', ...form },
        callback: { to: order.urlConfirmation, headers, ...form },
      };
    },
  };
}
