import { z } from 'zod';
import { amount, currencyFields, id, name, pageQuery, expected } from './fields';

export const planSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  speedMbps: z.int(),
  monthlyPrice: z.int(),
});

export const planSchema = planSummarySchema.extend({
  branchId: z.string(),
  ...currencyFields,
  active: z.boolean(),
});
export type Plan = z.output<typeof planSchema>;

const editable = { name, speedMbps: z.int().min(1).max(1_000_000), monthlyPrice: amount };

export const planCreateRequest = z.object({ branchId: id, ...editable });
export type PlanCreateRequest = z.input<typeof planCreateRequest>;

export const planEditRequest = z.object({ ...editable, active: z.boolean(), expected }).partial();
export type PlanEditRequest = z.input<typeof planEditRequest>;

export const planListQuery = pageQuery.extend({ branchId: id.optional() });
