/** Only the web page can ask for something before the app's code has loaded. */
export function takeEarlyReply(_url: string, _token?: string): Promise<unknown> | undefined {
  return undefined;
}
