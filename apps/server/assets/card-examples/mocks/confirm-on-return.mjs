// Transactions whose token is posted to the sheet within 5 minutes. A card is only authorised there,
// and the money is taken when the merchant commits. There is no callback and no way to cancel.
import { randomUUID } from 'node:crypto';

const TOKEN_MS = 5 * 60_000;

const refusal = error_message => [422, { error_message }];

export function confirmOnReturn({ url, key, orders }) {
  return {
    api({ method, path: [, token, action], headers, body }) {
      if (headers['api-key'] !== key) return [401];
      if (!token) {
        const order = { ...JSON.parse(body), token: randomUUID(), status: 'INITIALIZED' };
        if (order.buy_order.length > 26) return refusal('buy_order is too long');
        orders.set(order.token, { ...order, expiresAt: Date.now() + TOKEN_MS });
        return [200, { token: order.token, url: `${url}/sheet` }];
      }
      const order = orders.get(token);
      if (!order) return refusal('Invalid value for parameter: token');
      if (method === 'PUT') {
        if (order.status !== 'INITIALIZED' || !['approve', 'decline'].includes(order.card))
          return refusal('The transaction cannot be committed');
        order.status = order.card === 'approve' ? 'AUTHORIZED' : 'FAILED';
      }
      if (action === 'refunds') {
        const balance = (order.balance ?? order.amount) - JSON.parse(body).amount;
        if (!order.card || order.status === 'FAILED' || balance < 0)
          return refusal('The amount is more than the balance');
        Object.assign(order, { balance, status: balance ? 'PARTIALLY_NULLIFIED' : 'NULLIFIED' });
      }
      const { status, amount, balance, buy_order, session_id } = order;
      return [200, { status, amount, balance, buy_order, session_id }];
    },
    opens: (order, method) => method === 'POST' && !order.card && Date.now() < order.expiresAt,
    press(order, card) {
      order.card ??= card;
      const { token, return_url: to } = order;
      return order.card === 'cancel'
        ? { returned: { to, method: 'POST', query: '', body: `aborted_token=${token}` } }
        : { returned: { to, method: 'GET', query: `token=${token}`, body: '' } };
    },
  };
}
