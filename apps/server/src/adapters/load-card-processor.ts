import { pathToFileURL } from 'node:url';
import { payerDetail } from '@portal/contract';
import { z } from 'zod';
import type { Db } from '../db/types';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';
import type { CardProcessor, CardProcessorModule } from './card-processor';

const method = z.function();

/** A method that the processor has no use for is null, so that a misspelt one is still caught. */
const adapter = z.object({
  name: z.string(),
  currencies: z.array(z.string().regex(/^[A-Z]{3}$/)).optional(),
  payerDetails: z.array(payerDetail).optional(),
  findsByReference: z.boolean().optional(),
  startCheckout: method,
  lookUp: method,
  cancel: method.nullable(),
  readCallback: method.nullable(),
  confirmReturn: method.optional(),
  refund: method.optional(),
  checkAccount: method.optional(),
});

export async function importCardProcessor(path: string): Promise<CardProcessorModule> {
  const module: Partial<CardProcessorModule> = await import(pathToFileURL(path).href).catch(
    (error: Error) => {
      const [reason] = String(error.message).split('\n');
      throw new StartError(`CARD_PROCESSOR ${path} could not be loaded: ${reason}`);
    },
  );
  const processor = module.default;
  const issues = adapter.safeParse(processor ?? {}).error?.issues ?? [];
  const faults = [...new Set(issues.map(({ path }) => path[0] as keyof CardProcessor))].map(part =>
    processor?.[part] === undefined ? `lacks ${part}` : `has an unusable ${part}`,
  );
  if (!processor || faults.length > 0) {
    throw new StartError(
      `The default export of CARD_PROCESSOR ${path} ${faults.join(', ')}. See docs/card-processor.md.`,
    );
  }
  return { default: processor, testCards: module.testCards };
}

/** The operator's adapter. Without one, a sandbox has the stand-in and a live installation none. */
export async function loadCardProcessor(settings: Settings, db: Db): Promise<CardProcessor | null> {
  if (settings.CARD_PROCESSOR) return (await importCardProcessor(settings.CARD_PROCESSOR)).default;
  if (settings.PORTAL_MODE !== 'sandbox') return null;
  const { createStandIn } = await import('./stand-in');
  return createStandIn(db);
}
