import { pathToFileURL } from 'node:url';
import type { Db } from '../db/types';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';
import type { CardProcessor, CardProcessorModule } from './card-processor';

const METHODS = ['startCheckout', 'lookUp', 'cancel', 'readCallback'] as const;

export async function importCardProcessor(path: string): Promise<CardProcessorModule> {
  const module: Partial<CardProcessorModule> = await import(pathToFileURL(path).href).catch(
    (error: Error) => {
      const [reason] = String(error.message).split('\n');
      throw new StartError(`CARD_PROCESSOR ${path} could not be loaded: ${reason}`);
    },
  );
  const processor = module.default;
  const missing = [
    ...(typeof processor?.name === 'string' ? [] : ['name']),
    ...METHODS.filter(method => typeof processor?.[method] !== 'function'),
  ];
  if (!processor || missing.length > 0) {
    throw new StartError(
      `The default export of CARD_PROCESSOR ${path} lacks ${missing.join(', ')}. See docs/card-processor.md.`,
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
