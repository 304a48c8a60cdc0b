import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { pdfPage } from './page';
import script from './script';

const DRAWING_MS = 30_000;
const SEND_PAGE = `ReactNativeWebView.postMessage(document.querySelector('canvas').toDataURL('image/jpeg', 0.95)); true`;

interface Job {
  html: string;
  finish: (address: string | null) => void;
}

const drawers: ((job: Job | undefined) => void)[] = [];

/** A PDF's first page as a `data:` address. It needs a `PdfDrawer` on screen. */
export async function drawFirstPage(pdf: ArrayBuffer): Promise<string> {
  const show = drawers.at(-1);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const address = await new Promise<string | null>(finish => {
    timer = setTimeout(() => finish(null), DRAWING_MS);
    show?.({ html: pdfPage(pdf, script, 1), finish });
  });
  clearTimeout(timer);
  show?.(undefined);
  if (!address) throw new Error('The PDF could not be drawn.');
  return address;
}

/** Phones have no PDF renderer that the app can call, so pdf.js runs in a WebView out of sight. */
export function PdfDrawer(): ReactNode {
  const [job, setJob] = useState<Job>();
  const view = useRef<WebView>(null);
  useEffect(() => {
    drawers.push(setJob);
    return () => void drawers.splice(drawers.indexOf(setJob), 1);
  }, []);
  if (!job) return null;
  const fail = (): void => job.finish(null);
  return (
    <View aria-hidden style={styles.unseen}>
      <WebView
        ref={view}
        source={{ html: job.html }}
        originWhitelist={['about:*']}
        onMessage={({ nativeEvent: { data } }) => {
          if (data === 'drawn') view.current?.injectJavaScript(SEND_PAGE);
          else job.finish(data.startsWith('data:image/') ? data : null);
        }}
        onError={fail}
        onRenderProcessGone={fail}
        onContentProcessDidTerminate={fail}
      />
    </View>
  );
}

// pdf.js draws in animation frames, which a WebView with no size is not given.
const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
