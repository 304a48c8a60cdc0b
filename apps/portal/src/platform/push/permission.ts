import { onForegroundChange } from '../foreground';
import { tray } from './tray';
import type { NoticePermission } from './types';

type Watcher = (permission: NoticePermission) => void;

const watchers = new Set<Watcher>();

export async function requestPermission(): Promise<NoticePermission> {
  const permission = await tray.requestPermission();
  watchers.forEach(watcher => watcher(permission));
  return permission;
}

/** Reports it now, after each request, and on each return, since the system's settings change it too. */
export function watchPermission(watcher: Watcher): () => void {
  const check = (): void => void tray.permission().then(watcher);
  check();
  watchers.add(watcher);
  const stop = onForegroundChange(check);
  return () => {
    watchers.delete(watcher);
    stop();
  };
}
