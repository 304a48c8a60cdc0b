import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Camera, usePhotoOutput, type CameraDevice } from 'react-native-vision-camera';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { overlay } from '../../theme/overlay';
import { space } from '../../theme/theme';
import { onForegroundChange } from '../foreground';
import { FullScreen } from '../full-screen';
import { chosenCopy } from '../photo/sources';
import type { OriginalOutcome } from '../photo/types';

interface ViewfinderProps {
  device: CameraDevice;
  onFinish(outcome: OriginalOutcome): void;
}

export function Viewfinder({ device, onFinish }: ViewfinderProps): ReactNode {
  const { t } = useTranslation('device');
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  const [foreground, setForeground] = useState(true);
  const [started, setStarted] = useState(false);
  const [shooting, setShooting] = useState(false);
  useEffect(() => onForegroundChange(setForeground), []);
  const fail = () => onFinish({ status: 'failed' });

  function shoot() {
    setShooting(true);
    // A flash would glare on thermal paper and on screens.
    output
      .capturePhotoToFile({ flashMode: 'off' }, {})
      .then(({ filePath }) => onFinish(chosenCopy(`file://${filePath}`)), fail);
  }

  return (
    <FullScreen title={t('camera.hint')} onClose={() => onFinish({ status: 'cancelled' })}>
      <View style={styles.ground}>
        <Camera
          device={device}
          outputs={[output]}
          isActive={foreground}
          // A phone held flat over a receipt has no usable tilt, so the photo follows the screen.
          orientationSource="interface"
          resizeMode="contain"
          enableNativeTapToFocusGesture
          onStarted={() => setStarted(true)}
          onStopped={() => setStarted(false)}
          onError={fail}
          style={styles.preview}
        />
        <Touchable disabled={!started || shooting} onPress={shoot} style={styles.shutter}>
          <View style={styles.disc}>
            {shooting && <ActivityIndicator color={overlay.ground} />}
          </View>
          <Text variant="label" style={styles.caption}>
            {t('camera.shoot')}
          </Text>
        </Touchable>
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: overlay.ground },
  preview: { flex: 1 },
  shutter: { alignSelf: 'center', alignItems: 'center', gap: space.s, padding: space.l },
  disc: {
    justifyContent: 'center',
    width: 68,
    height: 68,
    borderRadius: 34,
    backgroundColor: overlay.text,
  },
  caption: { color: overlay.text },
});
