import { type ReactNode, useRef, useState } from 'react';
import { useScreenFocused } from '../../../hooks/use-screen-focused';
import { useCamera } from '../../../platform/camera';
import { pickPhoto, usePhotoDrop } from '../../../platform/photo';
import type { Photo, PhotoFailure, PhotoOutcome } from '../../../platform/photo/types';

export interface ReceiptPhoto {
  /** Undefined on a device with no camera to offer. */
  take: (() => void) | undefined;
  pick: () => void;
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

  const focused = useScreenFocused();
  const dragging = usePhotoDrop(finish, { enabled: enabled && focused && !preparing, onPreparing });
  return {
    take: camera.available ? () => void camera.takePhoto(onPreparing).then(finish) : undefined,
    pick: () => void pickPhoto(onPreparing).then(finish),
    view: camera.view,
    preparing,
    dragging,
    failure,
  };
}
