import fc from 'fast-check';

export interface Schema {
  type?: string;
  format?: string;
  enum?: unknown[];
  minimum?: number;
  properties?: Record<string, Schema>;
  items?: Schema;
  required?: string[];
}

/** One route, as the OpenAPI document describes it. */
export interface Operation {
  method: string;
  /** From the root, with `{name}` for each parameter. */
  path: string;
  'x-access': string;
  parameters?: { name: string; in: string; required?: boolean; schema?: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface BadRequest {
  operation: Operation;
  /** Replaces the path's parameter. */
  id?: string;
  query?: string;
  /** Replace fields of a good body. `list.name` is a field of a list's one item. */
  fields?: Record<string, unknown>;
  /** Replaces the whole body. */
  raw?: { type: string; bytes: Uint8Array | string };
  headers?: Record<string, string>;
}

// prettier-ignore
const ODD_TEXT = [
  '', ' ', '\0', 'a\0b', '\ud800', '\u202e\u200b', '\r\nx: y', '😀'.repeat(50), 'x'.repeat(3000), '%', '_', '\\', '"',
  "' or 1=1 --", '<script>', '=1+1', '{{a}}$t(a)', '__proto__', 'constructor', 'null', 'NaN', '-1', '0', '1e309',
  '0x10', '9'.repeat(30), '0000-00-00', '0001-01-01', '2027-02-30', '9999-12-31', '2027-13-01',
  '00000000-0000-0000-0000-000000000000',
];
const ODD_NUMBERS = [0, -1, 1.5, 29, 2 ** 31, 2 ** 53, 999_999_999_999, 1e300];

const oddText = fc.oneof(
  { arbitrary: fc.constantFrom(...ODD_TEXT), weight: 4 },
  fc.string({ unit: 'binary' }),
);
const oddValue = fc.oneof(
  { arbitrary: oddText, weight: 3 },
  fc.constantFrom(...ODD_NUMBERS, null, undefined, true),
  fc.array(oddText, { maxLength: 3 }),
  fc.jsonValue({ maxDepth: 2 }),
);

const escape = (text: string): string => encodeURIComponent(Buffer.from(text).toString());
const oddId = fc.oneof(
  oddText.map(text => `x${escape(text)}`),
  fc.constantFrom('%', '%ff', '%00'),
);

const brokenBody = fc.record({
  type: fc.constantFrom(
    'application/json',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'multipart/form-data; boundary=cut',
    'text/plain',
    ';;',
  ),
  bytes: fc.oneof(
    fc.uint8Array({ minLength: 8, maxLength: 300 }),
    fc.constantFrom('{', '[[]]', '"a"', '{"__proto__":{"a":1}}', '--cut\r\n', '--cut\r\nx\r\n\r\n'),
    fc.constant(
      '--cut\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\ncut off',
    ),
  ),
});

const headerText = oddText.map(text => escape(text).slice(0, 2000));

export function bodySchema({ requestBody }: Operation): [string, Schema] | undefined {
  const [entry] = Object.entries(requestBody?.content ?? {});
  return entry && [entry[0], entry[1].schema];
}

function withField(schema: Schema | undefined, value: fc.Arbitrary<unknown>) {
  const names = Object.entries(schema?.properties ?? {}).flatMap(([name, { items }]) => [
    name,
    ...Object.keys(items?.properties ?? {}).map(inner => `${name}.${inner}`),
  ]);
  if (names.length === 0) return [];
  return [
    fc.tuple(fc.constantFrom(...names), value).map(([name, to]) => ({ fields: { [name]: to } })),
  ];
}

/** Requests that cannot be right, so that no record may change. */
export function wrongRequest(operation: Operation): fc.Arbitrary<BadRequest> {
  const [type, schema] = bodySchema(operation) ?? [];
  const wrongType = fc.constantFrom({ a: 1 }, [[1]], [{}]);
  const ways: fc.Arbitrary<Partial<BadRequest>>[] = [
    ...(type === 'application/json' ? withField(schema, wrongType) : []),
    ...(operation.path.includes('{') ? [fc.record({ id: oddId })] : []),
    ...(schema?.required?.length || (!schema && operation['x-access'] === 'public')
      ? [fc.record({ raw: brokenBody })]
      : []),
    headerText.map(token => ({ headers: { authorization: `Bearer x${token}` } })),
  ];
  return fc.oneof(...ways).map(way => ({ operation, ...way }));
}

/** Requests with one strange value, which the server may take or refuse. */
export function oddRequest(operation: Operation): fc.Arbitrary<BadRequest> {
  const names = (operation.parameters ?? [])
    .filter(each => each.in === 'query')
    .map(each => each.name);
  const query = fc
    .array(fc.tuple(fc.constantFrom(...names, 'other'), oddText), { minLength: 1, maxLength: 2 })
    .map(pairs => ({ query: pairs.map(([name, text]) => `${name}=${escape(text)}`).join('&') }));
  const header = fc.constantFrom('accept-language', 'idempotency-key', 'range', 'origin');
  const fields = withField(bodySchema(operation)?.[1], oddValue);
  const ways: fc.WeightedArbitrary<Partial<BadRequest>>[] = [
    ...fields.map(arbitrary => ({ arbitrary, weight: 12 })),
    { arbitrary: query, weight: names.length > 0 ? 12 : 1 },
    {
      arbitrary: fc
        .tuple(header, headerText)
        .map(([name, text]) => ({ headers: { [name]: text } })),
      weight: 1,
    },
  ];
  return fc.oneof(...ways).map(way => ({ operation, ...way }));
}
