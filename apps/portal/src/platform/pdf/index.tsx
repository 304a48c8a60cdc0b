import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Empty, Loading } from '../../components/states';
import { PdfPages } from './pages';
import type { PdfPagesProps, PdfState } from './types';

/** Fills its parent and scrolls by itself. */
export function PdfPreview(props: Omit<PdfPagesProps, 'onState'>): ReactNode {
  const { t } = useTranslation(['device', 'common']);
  const [state, setState] = useState<PdfState>('drawing');
  if (state === 'failed') {
    const action = { label: t('common:action.retry'), onPress: () => setState('drawing') };
    return (
      <Empty
        icon="file-text"
        title={t('pdf.failedTitle')}
        message={t('pdf.failed')}
        action={action}
      />
    );
  }
  return (
    <View style={styles.preview}>
      <PdfPages {...props} onState={setState} />
      {state === 'drawing' && (
        <View style={StyleSheet.absoluteFill}>
          <Loading />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, minHeight: 120 } });
