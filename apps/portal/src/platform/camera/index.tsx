import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getDefaultCameraDevice,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import { photoFrom } from '../photo';
import type { OriginalOutcome } from '../photo/types';
import type { ReceiptCamera } from './types';
import { Viewfinder } from './viewfinder';

interface Shot {
  device: CameraDevice;
  finish(outcome: OriginalOutcome): void;
}

async function cameraAccess(): Promise<'authorized' | 'denied' | 'blocked'> {
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  const status = VisionCamera.cameraPermissionStatus;
  if (status === 'authorized') return status;
  // After a refusal that it may ask about again, Android still reports "not-determined".
  return status === 'not-determined' ? 'denied' : 'blocked';
}

export function useCamera(): ReceiptCamera {
  // Loaded with the screen, so that opening the viewfinder doesn't suspend it.
  useTranslation('device');
  const [shot, setShot] = useState<Shot | null>(null);

  async function shoot(): Promise<OriginalOutcome> {
    const device = await getDefaultCameraDevice('back');
    if (!device) return { status: 'no_camera' };
    const access = await cameraAccess();
    if (access !== 'authorized') return { status: access };
    const outcome = await new Promise<OriginalOutcome>(finish => setShot({ device, finish }));
    setShot(null);
    return outcome;
  }

  return {
    available: true,
    takePhoto: onPreparing => photoFrom(shoot(), onPreparing),
    view: shot && <Viewfinder device={shot.device} onFinish={shot.finish} />,
  };
}
