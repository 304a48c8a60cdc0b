export interface EarlyReply {
  status: number;
  /** Parsed where it is JSON, and otherwise text. */
  data: unknown;
}

/** The reply to a call that the web page made before the app ran. It is given out once. */
export type TakeEarlyReply = (url: string, token?: string) => Promise<EarlyReply> | undefined;
