import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreen } from '../full-screen';
import { InlineZoom } from './inline';
import type { PhotoZoomProps } from './types';

export function PhotoZoom({ uri, visible, onClose }: PhotoZoomProps): ReactNode {
  const { t } = useTranslation('device');
  if (!uri || !visible) return null;
  return (
    <FullScreen title={t('zoom.title')} onClose={onClose}>
      <InlineZoom uri={uri} label={t('zoom.title')} />
    </FullScreen>
  );
}
