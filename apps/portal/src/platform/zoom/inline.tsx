import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { IconButton } from '../../components/button';
import { makeStyles, space } from '../../theme/theme';
import type { Size } from '../photo/types';
import { ZoomSurface } from './surface';
import type { InlineZoomProps } from './types';
import { adjust, fitInside, FITTED, turn, type Adjustment } from './view';

const BUTTON_STEP = 1.6;

/** A photo that fills its parent and can be zoomed, dragged and rotated in place. */
export function InlineZoom({ uri, label }: InlineZoomProps): ReactNode {
  const { t } = useTranslation('device');
  const styles = useStyles();
  const [photo, setPhoto] = useState<Size>();
  const [frame, setFrame] = useState<Size>();
  const [turns, setTurns] = useState(0);
  const [view, setView] = useState(FITTED);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setPhoto({ width, height }));
  }, [uri]);

  const fitted = photo && frame?.width && frame.height && fitInside(turn(photo, turns), frame);
  const change = (adjustment: Adjustment) => {
    if (fitted) setView(current => adjust(current, adjustment, fitted, frame));
  };
  const rotate = () => {
    setTurns(turns + 1);
    setView(FITTED);
  };
  const transform = [
    { translateX: view.x },
    { translateY: view.y },
    { scale: view.scale },
    { rotate: `${(turns % 4) * 90}deg` },
  ];
  return (
    <View style={styles.viewer}>
      <View style={styles.frame} onLayout={event => setFrame(event.nativeEvent.layout)}>
        <ZoomSurface label={label} zoomed={view.scale > 1} onAdjust={change}>
          <View style={styles.centre}>
            <Image
              aria-hidden
              source={{ uri }}
              // Android would otherwise decode the photo at the size of its view.
              resizeMethod="none"
              resizeMode="contain"
              style={fitted ? [turn(fitted, turns), { transform }] : styles.unmeasured}
            />
          </View>
        </ZoomSurface>
      </View>
      <View style={styles.tools}>
        <IconButton
          icon="zoom-out"
          label={t('zoom.out')}
          onPress={() => change({ factor: 1 / BUTTON_STEP })}
        />
        <IconButton
          icon="zoom-in"
          label={t('zoom.in')}
          onPress={() => change({ factor: BUTTON_STEP })}
        />
        <IconButton icon="minimize" label={t('zoom.fit')} onPress={() => setView(FITTED)} />
        <IconButton icon="rotate-cw" label={t('zoom.rotate')} onPress={rotate} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(colours => ({
  viewer: { flex: 1, minHeight: 0, backgroundColor: colours.quietTint },
  frame: { flex: 1, minHeight: 0, overflow: 'hidden' },
  centre: { height: '100%', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  unmeasured: { width: '100%', height: '100%' },
  tools: { flexDirection: 'row', justifyContent: 'center', gap: space.s, padding: space.xs },
}));
