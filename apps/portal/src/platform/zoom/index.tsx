import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ImageViewing from 'react-native-image-viewing';
import { overlay } from '../../theme/overlay';
import { FullScreenBar } from '../full-screen';
import type { PhotoZoomProps } from './types';

export function PhotoZoom({ uri, visible, onClose }: PhotoZoomProps): ReactNode {
  const { t } = useTranslation('device');
  // The library measures the photo again whenever this array's item is a new object.
  const images = useMemo(() => [{ uri }], [uri]);
  if (!uri || !visible) return null;
  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={0}
      onRequestClose={onClose}
      backgroundColor={overlay.ground}
      // The library's own close button has no label and ignores Android's status bar.
      HeaderComponent={() => <FullScreenBar title={t('zoom.title')} onClose={onClose} />}
    />
  );
}
