// The native module behind the system's Open and Save dialogs. The library's JavaScript runs for real.
import { Platform } from 'react-native';
import { disk } from './disk';

export const DOWNLOADS = 'content://com.android.providers.downloads.documents';

const empty = () => ({
  /** What the customer chooses in each dialog. Null cancels it. */
  folder: null as string | null,
  file: null as { uri: string; name: string } | null,
  writeError: null as string | null,
});

export const documents = {
  ...empty(),
  reset: () => void Object.assign(documents, empty()),
  /** Android's address for a file ends in an id, and only its provider knows the name. */
  offer(name: string, bytes: Buffer) {
    const uri = Platform.OS === 'ios' ? `file:///tmp/${name}` : `${DOWNLOADS}/document/msf%3A31`;
    disk.files.set(uri, bytes);
    documents.file = { uri, name };
    return uri;
  },
};

function chosen<Choice>(choice: Choice | null): Choice {
  if (choice) return choice;
  throw Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
}

interface Saving {
  sourceUris: [string];
  fileName?: string;
  /** What Android's dialog gave. */
  uri?: string;
}

export const RNDocumentPicker = {
  async pick() {
    const file = chosen(documents.file);
    return [{ ...file, size: disk.read(file.uri).length, type: null, nativeType: null }];
  },
  saveDocument: async ({ sourceUris, fileName }: Saving) => ({
    sourceUris,
    uri: `${chosen(documents.folder)}/${fileName}`,
  }),
  // iOS shows its dialog here, and keeps the source's name.
  async writeDocuments({ sourceUris: [source], uri }: Saving) {
    const target = uri ?? `${chosen(documents.folder)}/${source.split('/').at(-1)}`;
    if (!documents.writeError) disk.files.set(target, disk.read(source));
    return [{ uri: target, error: documents.writeError }];
  },
};
