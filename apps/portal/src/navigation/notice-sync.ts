import { useNoticeSync } from '../hooks/use-notice-sync';
import { useSharedProof } from './shared-proof';

/** A component, so that the web can fetch this code after Home is drawn. */
export default function NoticeSync({ openPath }: { openPath: (path: string) => void }): null {
  useNoticeSync(openPath);
  useSharedProof(openPath);
  return null;
}
