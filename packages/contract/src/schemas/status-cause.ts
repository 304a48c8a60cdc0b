import { z } from 'zod';

/** Why a service is suspended or cut off. `left` marks someone who is no longer a customer. */
export const statusCause = z.enum(['unpaid', 'on_request', 'not_installed', 'left']);
export type StatusCause = z.output<typeof statusCause>;
