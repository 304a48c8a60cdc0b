// Stands in for react-native-vision-camera, with the permission states that its native side reports.
import { useEffect } from 'react';
import type { PermissionStatus } from 'react-native-vision-camera';
import { disk } from './disk';

const working = () => ({
  present: true,
  status: 'not-determined' as PermissionStatus,
  /** The status after the system's question. Android gives `not-determined` after a first no. */
  answer: 'authorized' as PermissionStatus,
  /** What the lens sees. Null makes the capture fail. */
  scene: null as Buffer | null,
});

export const camera = { ...working(), reset: () => void Object.assign(camera, working()) };

export const VisionCamera = {
  get cameraPermissionStatus() {
    return camera.status;
  },
  async requestCameraPermission() {
    camera.status = camera.answer;
    return camera.status === 'authorized';
  },
};

export const getDefaultCameraDevice = async () => (camera.present ? { id: 'back' } : undefined);

export const usePhotoOutput = () => ({
  async capturePhotoToFile() {
    if (!camera.scene) throw new Error('The capture failed');
    disk.files.set('file:///tmp/shot.jpg', camera.scene);
    return { filePath: '/tmp/shot.jpg' };
  },
});

export function Camera({ isActive, onStarted }: { isActive: boolean; onStarted(): void }) {
  useEffect(() => {
    if (isActive) onStarted();
  }, [isActive, onStarted]);
  return null;
}
