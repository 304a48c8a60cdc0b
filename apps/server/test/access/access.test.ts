import { expect, test } from 'vitest';
import type { Access } from '../../src/modules/route';
import type { Reply } from '../support/client';
import type { Sample } from './sample';
import { samplesFor } from './samples';
import { type Actor, uploadForm, useWorld, type World } from './world';

type Outsider = keyof World['outsiders'];

const NO_TOKEN = {
  stranger: 'not_signed_in',
  formerAdmin: 'not_signed_in',
  otherRouter: 'not_signed_in',
};
const NO_KEY = Object.fromEntries(
  ['stranger', 'formerAdmin', 'newcomer', 'neighbour', 'otherAdmin'].map(who => [
    who,
    'not_signed_in',
  ]),
);
const NO_PIN = { ...NO_TOKEN, newcomer: 'pin_change_required' };

/** Whom each rule turns away before it looks at any record, and whom it is meant for. */
const RULES: Record<
  Access,
  { refuses: Partial<Record<Outsider, string>>; for: (keyof World['insiders'])[] }
> = {
  public: { refuses: {}, for: ['customer'] },
  feedKey: { refuses: NO_KEY, for: ['router'] },
  anyToken: { refuses: NO_TOKEN, for: ['owner'] },
  anyCustomer: { refuses: { ...NO_TOKEN, otherAdmin: 'wrong_role' }, for: ['customer'] },
  signedIn: { refuses: NO_PIN, for: ['customer', 'admin'] },
  customer: { refuses: { ...NO_PIN, otherAdmin: 'wrong_role' }, for: ['customer'] },
  staff: { refuses: { ...NO_PIN, neighbour: 'wrong_role' }, for: ['admin'] },
  owner: {
    refuses: { ...NO_PIN, neighbour: 'wrong_role', otherAdmin: 'wrong_role' },
    for: ['owner'],
  },
};

async function operationsOf({ portal }: World): Promise<Record<string, any>> {
  const { paths } = await portal.stranger.read('/openapi.json');
  const operations = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, about]) => [`${method.toUpperCase()} ${path}`, about]),
  );
  return Object.fromEntries(operations);
}

/** The path, query and body fields of an operation that name a record. */
function idFields({ parameters = [], requestBody }: any): string[] {
  const bodies = Object.values<any>(requestBody?.content ?? {});
  return [
    ...parameters.map((parameter: any) => parameter.name),
    ...bodies.flatMap(({ schema }) => Object.keys(schema.properties ?? {})),
  ].filter(name => /(^i|I)ds?$/.test(name));
}

function call(name: string, { path = {}, query, body }: Sample, actor: Actor): Promise<Reply> {
  const [method = '', pattern = ''] = name.split(' ');
  const address = pattern.replace(/{(\w+)}/g, (_match, key) => path[key]!);
  const fields = typeof body === 'function' ? body(actor) : body;
  const content = fields?.photo || fields?.file ? uploadForm(fields) : fields;
  return actor.api.send(method, `${address}?${new URLSearchParams(query)}`, content);
}

function leaks({ body, headers }: Reply, secrets: string[]): string[] {
  const text = JSON.stringify([Buffer.isBuffer(body) ? body.toString() : body, [...headers]]);
  return [...secrets, '$argon2'].filter(secret => text.includes(secret));
}

test('every route states its rule, and keeps outsiders from other people’s records', async () => {
  const world = await useWorld();
  const samples = await samplesFor(world);
  const operations = await operationsOf(world);
  const entries = Object.entries(samples);
  expect(
    Object.entries(operations)
      .map(([name, about]) => `${name}: ${about['x-access']}`)
      .sort(),
  ).toEqual(entries.map(([name, [rule]]) => `${name}: ${rule}`).sort());
  for (const [name, [, ...calls]] of entries) {
    const sent = calls.flatMap(({ path, query, body }) =>
      Object.keys({ ...path, ...query, ...body }),
    );
    const untried = idFields(operations[name]).filter(field => !sent.includes(field));
    expect.soft(untried, `${name}: ids with no sample`).toEqual([]);
    expect.soft(calls.length, `${name}: samples`).toBeGreaterThan(0);
  }
  const walk = entries.flatMap(([name, [rule, ...calls]]) =>
    calls.map((sample, index) => ({
      name,
      sample,
      rule: RULES[rule],
      label: `${name} #${index + 1}`,
    })),
  );

  const hashes = await world.storedHashes();
  const rowsBefore = await world.targetRows();
  for (const [who, actor] of Object.entries(world.outsiders)) {
    for (const { name, sample, rule, label } of walk) {
      const reply = await call(name, sample, actor);
      const refusal = rule.refuses[who as Outsider];
      const answers = refusal
        ? [refusal === 'not_signed_in' ? 401 : 403]
        : [sample.outsider].flat();
      expect.soft(reply.status, `${label} as ${who}`).toBeOneOf(answers);
      if (refusal) expect.soft(reply.body.code, `${label} as ${who}`).toBe(refusal);
      const secrets = [...world.secretsFrom(who), ...hashes];
      expect.soft(leaks(reply, secrets), `${label} tells ${who}`).toEqual([]);
    }
  }
  expect(await world.targetRows()).toEqual(rowsBefore);

  // The same calls work for those they are meant for, so no refusal above was a sample's mistake.
  for (const { name, sample, rule, label } of walk) {
    for (const who of rule.for) {
      const reply = await call(name, sample, world.insiders[who]);
      expect
        .soft(reply.status, `${label} as ${who}: ${reply.body.message}`)
        .toBe(sample.insider ?? 200);
      expect.soft(leaks(reply, hashes), `${label} tells ${who}`).toEqual([]);
    }
  }
});

test('a review flag does not name a payment of another branch', async () => {
  const { outsiders, insiders, elsewhere, secretsFrom } = await useWorld();
  const path = `/payments/${elsewhere.lookalike.id}`;
  const secrets = secretsFrom('otherAdmin');
  expect(leaks(await insiders.owner.api.get(path), secrets)).toContain('Private');
  const reply = await outsiders.otherAdmin.api.get(path);
  expect(reply.status).toBe(200);
  expect(leaks(reply, secrets)).toEqual([]);
});
