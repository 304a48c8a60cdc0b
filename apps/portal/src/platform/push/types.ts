import type { Notice } from '@portal/contract';

export type NoticePermission = 'granted' | 'denied' | 'undecided' | 'unsupported';

/** How notices reach the device. The polling version needs no push vendor. */
export interface PushChannel {
  register(token: string): Promise<void>;
  /** Calls `handler` once for each new notice, until the returned function is called. */
  onMessage(handler: (notice: Notice) => void): () => void;
  permission(): Promise<NoticePermission>;
}

export interface OpenedNotice {
  /** A path of the app. */
  route: string;
  /** The inbox entry. A reminder that the phone scheduled has none. */
  noticeId?: string;
}

export interface TrayNotice extends OpenedNotice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
}

/** The system's notification tray. */
export interface Tray {
  permission(): Promise<NoticePermission>;
  requestPermission(): Promise<NoticePermission>;
  show(notice: TrayNotice): Promise<void>;
  /** Reports taps from now on, and the one that started the app. Call it once. */
  watchTaps(onTap: (opened: OpenedNotice) => void): void;
  /** Removes every notice, shown or scheduled. */
  clear(): Promise<void>;
  /** Null where nothing can fire while the app is closed. */
  alarms: {
    set(notice: TrayNotice, time: number): Promise<void>;
    waiting(): Promise<string[]>;
    cancel(id: string): Promise<void>;
  } | null;
}
