import { type ReactNode, Suspense } from 'react';
import { onDemand } from './on-demand';
import type { SheetBodyProps } from './sheet-body';

/** The sheet's libraries weigh half as much as the rest of the app, so they load on demand. */
const SheetBody = onDemand(() => import('./sheet-body'));

export function Sheet({ open, ...body }: SheetBodyProps & { open: boolean }): ReactNode {
  return (
    open && (
      <Suspense>
        <SheetBody {...body} />
      </Suspense>
    )
  );
}
