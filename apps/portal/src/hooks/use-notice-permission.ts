import { useEffect, useState } from 'react';
import { requestPermission, watchPermission } from '../platform/push/permission';
import type { NoticePermission } from '../platform/push/types';

export function useNoticePermission(): [NoticePermission | undefined, () => void] {
  const [permission, setPermission] = useState<NoticePermission>();
  useEffect(() => watchPermission(setPermission), []);
  return [permission, () => void requestPermission()];
}
