import { useNoticeSync } from '../hooks/use-notice-sync';

/** A component, so that the web can fetch this code after Home is drawn. */
export default function NoticeSync({ openPath }: { openPath: (path: string) => void }): null {
  useNoticeSync(openPath);
  return null;
}
