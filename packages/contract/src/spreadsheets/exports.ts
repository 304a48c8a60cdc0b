import { z } from 'zod';
import { id } from '../schemas/fields';

export const EXPORTS = ['customers', 'invoices', 'payments'] as const;
export type ExportName = (typeof EXPORTS)[number];

export const exportQuery = z.object({
  branchId: id.optional(),
  /** `semicolon` also writes decimal commas, as a spreadsheet set to most of Europe or Latin America expects. */
  separator: z.enum(['comma', 'semicolon']).default('comma'),
});
export type ExportQuery = z.output<typeof exportQuery>;
