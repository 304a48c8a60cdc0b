// Rewrites the table of calls in docs/api.md from the server's routes.
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import type { z } from 'zod';
import { jsonSchema, openApiRoute } from '../apps/server/src/http/openapi';
import { ROUTES } from '../apps/server/src/http/routes';
import type { Access, Route } from '../apps/server/src/modules/route';

export const API_PAGE = fileURLToPath(new URL('../docs/api.md', import.meta.url));

const MARK = '<!-- The rest of this page is written by scripts/api-reference.ts. -->';

const WHO: Record<Access, string> = {
  public: 'anyone',
  anyToken: 'any token',
  feedKey: 'a feed key',
  anyCustomer: 'customer, even with a one-time PIN',
  signedIn: 'customer or staff',
  customer: 'customer',
  staff: 'staff',
  owner: 'owner',
};

interface ObjectSchema {
  properties?: Record<string, { type?: string; enum?: unknown[] }>;
  required?: string[];
}

function fields(label: string, schema: z.ZodType | undefined): string[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchema(schema, 'input') as ObjectSchema;
  const names = Object.entries(properties).map(([name, field]) => {
    const marks = (field.type === 'array' ? '[]' : '') + (required.includes(name) ? '' : '?');
    return `\`${name}${marks}\`${field.enum ? ` (${field.enum.join(', ')})` : ''}`;
  });
  return [`${label}: ${names.join(', ')}`];
}

function row(route: Route): string {
  const { returns } = route;
  const cells = [
    `\`${route.method} ${route.url.replace(/:(\w+)/g, '{$1}')}\``,
    WHO[route.access],
    route.summary + (typeof returns === 'string' ? ` (\`${returns}\`)` : ''),
    [
      ...fields('Query', route.query),
      ...fields('JSON', route.body),
      ...fields('Multipart', route.multipart),
    ].join('. '),
  ];
  return `| ${cells.join(' | ')} |`;
}

/** `page` with everything after its mark written afresh. */
export async function withReference(page: string): Promise<string> {
  const sections = Object.entries({ ...ROUTES, Reference: [openApiRoute] }).flatMap(
    ([heading, routes]) => {
      const rows = routes.filter(route => !route.page).map(row);
      const table = ['| Call | Who | Does | Takes |', '| - | - | - | - |', ...rows].join('\n');
      return rows.length > 0 ? [`### ${heading}`, table] : [];
    },
  );
  const [written] = page.split(MARK);
  const options = { ...(await resolveConfig(API_PAGE)), filepath: API_PAGE };
  return format([written, MARK, ...sections].join('\n\n'), options);
}

if (process.argv[1] === fileURLToPath(import.meta.url))
  writeFileSync(API_PAGE, await withReference(readFileSync(API_PAGE, 'utf8')));
