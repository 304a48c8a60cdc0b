import { z } from 'zod';
import { named } from '../problems';

export const sandboxClockRequest = z.object({
  now: z.iso
    .datetime({ offset: true })
    .refine(text => text >= '2000' && text < '2101', named('dayInvalid')),
});
