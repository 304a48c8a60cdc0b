import { useEffect, useState } from 'react';
import { onForegroundChange } from '../platform/foreground';
import { tray } from '../platform/push/tray';
import type { NoticePermission } from '../platform/push/types';
import { useScreenFocused } from './use-screen-focused';

/** Read again on each return, since the user changes it in the system's settings. */
export function useNoticePermission(): [NoticePermission | undefined, () => void] {
  const [permission, setPermission] = useState<NoticePermission>();
  const focused = useScreenFocused();
  useEffect(() => {
    if (!focused) return;
    const check = (): void => void tray.permission().then(setPermission);
    check();
    return onForegroundChange(check);
  }, [focused]);
  return [permission, () => void tray.requestPermission().then(setPermission)];
}
