import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { PhotoZoom } from '../platform/zoom';
import { makeStyles, radius, useTheme } from '../theme/theme';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface PhotoThumbProps {
  /** Undefined while the photo loads. */
  uri: string | undefined;
  size: number;
  failed?: boolean;
  onRetry?: () => void;
}

/** A receipt photo in small, which opens full screen. */
export function PhotoThumb({ uri, size, failed, onRetry }: PhotoThumbProps): ReactNode {
  const { t } = useTranslation('pay');
  const { colours } = useTheme();
  const frame = [useStyles().frame, { width: size, height: size }];
  const [zoomed, setZoomed] = useState(false);
  if (failed) {
    return (
      <Touchable aria-label={t('photo.reload')} onPress={onRetry} style={frame}>
        <Icon name="refresh-cw" tone="quiet" />
      </Touchable>
    );
  }
  if (!uri) {
    return (
      <View style={frame}>
        <ActivityIndicator aria-label={t('photo.loading')} color={colours.fill} />
      </View>
    );
  }
  return (
    <>
      <Touchable aria-label={t('photo.enlarge')} onPress={() => setZoomed(true)} style={frame}>
        <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
        <Lens />
      </Touchable>
      <PhotoZoom uri={uri} visible={zoomed} onClose={() => setZoomed(false)} />
    </>
  );
}

function Lens(): ReactNode {
  return (
    <View style={useStyles().lens}>
      <Icon name="maximize-2" size={12} />
    </View>
  );
}

const useStyles = makeStyles(colours => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.control,
    backgroundColor: colours.quietTint,
  },
  lens: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    padding: 4,
    borderRadius: 8,
    backgroundColor: colours.card,
  },
}));
