import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { s3Store } from '../../apps/server/src/adapters/s3-store';
import { freePort, scratchFolder, start, until } from './processes';
import type { Environment } from './server';

/** Starts SeaweedFS (`weed` on PATH) on loopback, and gives the settings of a new bucket on it. */
export async function startSeaweedFs(): Promise<Environment> {
  const folder = scratchFolder();
  const [accessKey, secretKey] = ['drill', 'drill-secret'];
  const config = join(folder, 's3.json');
  const identity = { name: 'portal', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  writeFileSync(config, JSON.stringify({ identities: [identity] }));

  const s3Port = await freePort();
  const command = ['weed', 'server', `-dir=${folder}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1'];
  command.push('-master.telemetry=false', '-master.volumeSizeLimitMB=64', '-volume.max=20');
  command.push('-s3', `-s3.config=${config}`, `-s3.port=${s3Port}`, '-s3.port.iceberg=0');
  for (const part of ['master', 'volume', 'filer'])
    command.push(`-${part}.port=${await freePort()}`);
  for (const part of ['master', 'volume', 'filer', 's3'])
    command.push(`-${part}.port.grpc=${await freePort()}`);
  start(command, { cwd: folder, env: { PATH: process.env.PATH } });

  const url = `http://127.0.0.1:${s3Port}/photos`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
  });
  await until('SeaweedFS to make a bucket', () =>
    client.fetch(url, { method: 'PUT' }).then(
      response => response.ok,
      () => false,
    ),
  );
  // A new SeaweedFS takes one write, then stalls for some 15 s while it makes its volumes.
  const store = s3Store({
    url,
    region: 'us-east-1',
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
  });
  for (const key of ['ready/1', 'ready/2'])
    await until('SeaweedFS to store a file', () =>
      store.put(key, Buffer.from('yes')).then(
        () => true,
        () => false,
      ),
    );
  return { S3_URL: url, S3_ACCESS_KEY: accessKey, S3_SECRET_KEY: secretKey };
}
