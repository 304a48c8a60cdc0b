import { useEffect, useRef, type ReactElement } from 'react';
import type { PdfPagesProps } from './types';

export function PdfPages({ bytes, label, onState }: PdfPagesProps): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  useEffect(() => {
    let wanted = true;
    import('./worker.web')
      // A copy, since the same bytes are saved and shared afterwards.
      .then(({ drawPages, pixelsFor }) =>
        drawPages(new Uint8Array(bytes.slice(0)), pixelsFor(holder.current)),
      )
      .then(pages => {
        if (!wanted) return;
        holder.current?.replaceChildren(...pages);
        onState('drawn');
      })
      .catch(() => wanted && onState('failed'));
    return () => {
      wanted = false;
    };
  }, [bytes, onState]);
  return (
    <div
      ref={holder}
      role="img"
      aria-label={label}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflowY: 'auto' }}
    />
  );
}
