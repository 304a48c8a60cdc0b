/** Phones have no such event without another library; their next poll finds the network. */
export function onReconnect(_handler: () => void): () => void {
  return () => undefined;
}
