// Hosted sessions, entered by redirect. Each change is announced by a webhook whose query string is signed.
import { createHmac, randomUUID } from 'node:crypto';

const ENDINGS = { approve: 'paid', decline: 'declined' };

export function signedWebhook({ url, key, orders }) {
  function webhook({ id, webhook_url }) {
    const time = String(Date.now());
    const signature = createHmac('sha256', key).update(`${id};${time}`).digest('hex');
    const headers = { 'x-time': time, 'x-signature': signature };
    return { to: webhook_url, headers, query: `session=${id}`, body: '{"type":"session"}' };
  }

  return {
    api({ method, path: [area, id, action], headers, body }) {
      if (headers.authorization !== `Bearer ${key}`) return [401];
      if (area === 'account') return [200, { active: true }];
      if (method === 'POST' && !id) {
        const session = { ...JSON.parse(body), id: randomUUID(), status: 'open' };
        orders.set(session.id, session);
        return [200, { ...session, url: `${url}/sheet?token=${session.id}` }];
      }
      const session = orders.get(id);
      if (!session) return [404];
      if (action === 'expire' && session.status === 'open') session.status = 'expired';
      if (action === 'refunds') {
        const { charge } = session;
        const { amount } = JSON.parse(body);
        if (!charge || amount > charge.amount - charge.amount_refunded - charge.amount_disputed)
          return [422, { error: 'The amount is more than is left of the charge.' }];
        charge.amount_refunded += amount;
      }
      return [200, session];
    },
    opens: session => session.status === 'open',
    press(session, card) {
      const { amount, currency, return_url } = session;
      if (card === 'chargeback' && session.charge) session.charge.amount_disputed = amount;
      // A payer who goes back leaves the session open.
      if (session.status === 'open') session.status = ENDINGS[card] ?? 'open';
      const untouched = { amount_refunded: 0, amount_disputed: 0 };
      if (session.status === 'paid')
        session.charge ??= { id: randomUUID(), amount, currency, ...untouched };
      const returned = { to: return_url, method: 'GET', query: '', body: '' };
      return { returned, callback: webhook(session) };
    },
  };
}
