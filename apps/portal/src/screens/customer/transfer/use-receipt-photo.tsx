import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useScreenFocused } from '../../../hooks/use-screen-focused';
import { useCamera } from '../../../platform/camera';
import { onForegroundChange } from '../../../platform/foreground';
import { photoFrom, pickPdf, pickPhoto, usePhotoDrop } from '../../../platform/photo';
import { PdfDrawer } from '../../../platform/pdf/drawer';
import { sharedProofs } from '../../../platform/photo/shared';
import type { Photo, PhotoFailure, PhotoOutcome } from '../../../platform/photo/types';

export interface ReceiptPhoto {
  /** Undefined on a device with no camera to offer. */
  take: (() => void) | undefined;
  pick: () => void;
  /** Undefined where `pick` offers PDFs as well. */
  pickPdf: (() => void) | undefined;
  /** Attaches what `obtain` gives, as if the customer had picked it. */
  attach: (obtain: (onPreparing: () => void) => Promise<PhotoOutcome>) => void;
  /** The viewfinder, which can be drawn anywhere. */
  view: ReactNode;
  preparing: boolean;
  dragging: boolean;
  failure: PhotoFailure | undefined;
}

/** Every way of attaching the photo. A failed or cancelled attempt leaves the earlier photo. */
export function useReceiptPhoto(onPhoto: (photo: Photo) => void, enabled: boolean): ReceiptPhoto {
  const camera = useCamera();
  const [preparing, setPreparing] = useState(false);
  const [failure, setFailure] = useState<PhotoFailure>();
  const latest = useRef(onPhoto);
  latest.current = onPhoto;

  function onPreparing(): void {
    setFailure(undefined);
    setPreparing(true);
  }

  function finish(outcome: PhotoOutcome): void {
    setPreparing(false);
    if (outcome.status === 'ready') latest.current(outcome.photo);
    else if (outcome.status !== 'cancelled') setFailure(outcome.status);
  }

  const attach: ReceiptPhoto['attach'] = obtain => void obtain(onPreparing).then(finish);
  const focused = useScreenFocused();
  const dragging = usePhotoDrop(finish, { enabled: enabled && focused && !preparing, onPreparing });
  return {
    take: camera.available ? () => attach(camera.takePhoto) : undefined,
    pick: () => attach(pickPhoto),
    pickPdf: pickPdf ? () => attach(pickPdf!) : undefined,
    attach,
    view: (
      <>
        {camera.view}
        <PdfDrawer />
      </>
    ),
    preparing,
    dragging,
    failure,
  };
}

/** Attaches a receipt that was shared from another app, before the form opened or while it is open. */
export function useSharedReceipt({ attach }: ReceiptPhoto, enabled: boolean): void {
  const ready = useScreenFocused() && enabled;
  const take = useEffectEvent(async () => {
    const original = await sharedProofs.take();
    if (original)
      attach(onPreparing =>
        photoFrom(Promise.resolve({ status: 'chosen', original }), onPreparing),
      );
  });
  useEffect(() => {
    if (!ready) return;
    void take();
    return onForegroundChange(active => void (active && take()));
  }, [ready]);
}
