import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/layout';
import type { RemotePhoto } from '../../../platform/photo/remote';
import { space, useIsWide } from '../../../theme/theme';
import { TransferPhoto } from '../billing/transfer-photo';
import { Pane } from '../parts/pane';
import type { PhotoFold } from './use-photo-fold';

interface ReviewLayoutProps {
  photo: RemotePhoto;
  fold: PhotoFold;
  claim: ReactNode;
  outcome: ReactNode;
  /** Stays in view at the bottom. */
  actions: ReactNode;
}

/** The photo beside the figures on a wide window, and between them on a phone. */
export function ReviewLayout(props: ReviewLayoutProps): ReactNode {
  const { photo, fold, claim, outcome, actions } = props;
  const wide = useIsWide();
  return (
    <View style={styles.split}>
      {wide && <TransferPhoto fill photo={photo} />}
      <Column gap={space.s} style={wide ? styles.figures : styles.fill}>
        <Pane {...(!wide && fold.pane)}>
          <View style={styles.claim} onLayout={fold.onClaimLayout}>
            {claim}
          </View>
          {!wide && <TransferPhoto photo={photo} />}
          {outcome}
        </Pane>
        {actions}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, minHeight: 0, flexDirection: 'row', gap: space.l, paddingBottom: space.l },
  claim: { gap: space.m + 2 },
  figures: { width: 350 },
  fill: { flex: 1, minWidth: 0 },
});
