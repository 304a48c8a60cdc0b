import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { type FileStore, MissingFile, StoreError } from './file-store';
import { sha256 } from './secrets';

/** Under the app's own 15 s, so that the customer gets our refusal and not a time-out. */
const TIMEOUT_MS = 10_000;

export interface Bucket {
  /** In path style: `https://host/bucket`. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface Reply {
  Error?: { Code?: string };
  ListBucketResult?: {
    Contents?: { Key: string; LastModified: string }[];
    NextContinuationToken?: string;
  };
}

const xml = new XMLParser({ parseTagValue: false, isArray: tag => tag === 'Contents' });

export function s3Store({ url, ...credentials }: Bucket): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const base = url.replace(/\/+$/, '');

  async function call(method: string, path: string, body?: Buffer): Promise<Buffer> {
    const { response, bytes } = await client
      .fetch(base + path, {
        method,
        body: body && new Uint8Array(body),
        // With its hash signed, the store refuses a photo that was changed on the way.
        headers: { 'x-amz-content-sha256': sha256(body ?? '') },
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      })
      .then(async response => ({ response, bytes: Buffer.from(await response.arrayBuffer()) }))
      .catch((error: Error) => {
        const { message } = error.cause instanceof Error ? error.cause : error;
        throw new StoreError(`The photo store at S3_URL did not answer: ${message}`);
      });
    if (response.ok) return bytes;
    const isXml = response.headers.get('content-type')?.includes('xml');
    const code = (isXml && (xml.parse(bytes) as Reply).Error?.Code) || response.statusText;
    if (code === 'NoSuchKey') throw new MissingFile(path.slice(1));
    throw new StoreError(`The photo store at S3_URL answered ${response.status} ${code}`);
  }

  return {
    async put(key, bytes) {
      await call('PUT', `/${key}`, bytes);
    },
    get: key => call('GET', `/${key}`),
    async remove(key) {
      await call('DELETE', `/${key}`);
    },
    async *list() {
      let token: string | undefined;
      do {
        const from = token ? `&continuation-token=${encodeURIComponent(token)}` : '';
        const page = (xml.parse(await call('GET', `?list-type=2${from}`)) as Reply)
          .ListBucketResult;
        for (const { Key, LastModified } of page?.Contents ?? [])
          yield { key: Key, modifiedAt: new Date(LastModified) };
        token = page?.NextContinuationToken;
      } while (token);
    },
  };
}
