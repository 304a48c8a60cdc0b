import { z } from 'zod';
import type { Brand } from '../../src/config/brand';

function isHttpsOrigin(text: string): boolean {
  return text.startsWith('https://') && URL.canParse(text) && new URL(text).origin === text;
}

const brandRules = z.object({
  name: z
    .string()
    .regex(/^\S.{0,29}$/u, 'must have 1 to 30 characters')
    .refine(name => !/\/\/|\$[({]|[;\\]$/.test(name), 'holds characters that Xcode reads as code'),
  // Android refuses hyphens and iOS underscores. The id is also the app's link scheme.
  appId: z
    .string()
    .regex(
      /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/,
      'must be like com.example.pay: a-z, 0-9 and dots',
    ),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i, 'must be like #1a73e8'),
  logo: z.string().regex(/\.(svg|png)$/i, 'must be an SVG or PNG file'),
  serverUrl: z
    .string()
    .refine(isHttpsOrigin, 'must be like https://pay.example.com, with no path or final slash'),
  appleTeamId: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be ten capital letters and digits')
    .optional(),
  androidCertificateSha256: z
    .string()
    .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 pairs like 14:6D:E9')
    .optional(),
});

export function brandProblems(brand: Brand): string[] {
  const issues = brandRules.safeParse(brand).error?.issues ?? [];
  return issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
}
