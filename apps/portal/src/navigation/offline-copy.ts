import { useOfflineCopy } from '../hooks/use-offline-copy';

/** A component, so that the web can fetch this code after Home is drawn. */
export default function OfflineCopy(): null {
  useOfflineCopy();
  return null;
}
