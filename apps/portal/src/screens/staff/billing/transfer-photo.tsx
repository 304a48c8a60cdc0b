import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/button';
import { Empty, Loading } from '../../../components/states';
import { useLoadBytes } from '../../../hooks/use-load-bytes';
import { type RemotePhoto, useRemotePhoto } from '../../../platform/photo/remote';
import { PhotoZoom } from '../../../platform/zoom';
import { InlineZoom } from '../../../platform/zoom/inline';
import { recordUrl } from '../../../store/staff-requests';
import { makeStyles, radius, space } from '../../../theme/theme';

export function useTransferPhoto(paymentId: string | undefined): RemotePhoto {
  const load = useLoadBytes();
  return useRemotePhoto(paymentId, () => load(recordUrl('/payments', paymentId ?? '', 'photo')));
}

interface TransferPhotoProps {
  photo: RemotePhoto;
  /** Takes all the room of its column, in place of a fixed height. */
  fill?: boolean;
}

export function TransferPhoto({ photo, fill }: TransferPhotoProps): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState(false);
  const { uri, failed, retry } = photo;
  return (
    <View style={[styles.frame, fill ? styles.fill : styles.fixed]}>
      {uri && (
        <>
          <InlineZoom key={uri} uri={uri} label={t('photo.label')} />
          <View style={styles.enlarge}>
            <IconButton
              filled
              icon="maximize-2"
              label={t('photo.enlarge')}
              onPress={() => setEnlarged(true)}
            />
          </View>
          <PhotoZoom uri={uri} visible={enlarged} onClose={() => setEnlarged(false)} />
        </>
      )}
      {failed && (
        <Empty
          icon="image"
          tone="warning"
          title={t('photo.failed')}
          action={{ label: t('common:action.retry'), onPress: retry }}
        />
      )}
      {!uri && !failed && <Loading />}
    </View>
  );
}

const useStyles = makeStyles(colours => ({
  frame: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colours.quietTint },
  fill: { flex: 1, minWidth: 0 },
  fixed: { height: 400 },
  enlarge: { position: 'absolute', right: space.xs, top: space.xs },
}));
