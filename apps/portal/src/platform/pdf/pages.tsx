import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { pdfPage } from './page';
import script from './script';
import type { PdfPagesProps } from './types';

export function PdfPages({ bytes, label, onState }: PdfPagesProps): ReactElement {
  const source = useMemo(() => ({ html: pdfPage(bytes, script) }), [bytes]);
  const fail = () => onState('failed');
  return (
    <WebView
      source={source}
      originWhitelist={['about:*']}
      accessibilityLabel={label}
      style={styles.pages}
      setBuiltInZoomControls
      onMessage={event => onState(event.nativeEvent.data === 'drawn' ? 'drawn' : 'failed')}
      onError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}

const styles = StyleSheet.create({ pages: { backgroundColor: 'transparent' } });
