// The native side of React Native's XMLHttpRequest. It reaches the test server and nothing else.
import { DeviceEventEmitter, Platform } from 'react-native';
import { fetchFromPortal } from '../support/server';
import { disk } from './disk';

interface Part {
  fieldName: string;
  string?: string;
  uri?: string;
  name?: string;
  type?: string;
}

interface Call {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; formData?: Part[] };
  responseType: string;
}

export const network = {
  online: true,
  /** The server gets the next call to this path, and its reply is lost. */
  loseReplyTo: null as string | null,
  reset: () => void Object.assign(network, { online: true, loseReplyTo: null }),
};

/** Taken before React Native's own replaces it. */
export const NodeFormData = FormData;

function bodyOf({ data, headers }: Call) {
  if (!data.formData) return data.string;
  // Android builds the body from this header, and throws unless it is multipart.
  if (Platform.OS === 'android' && /^(?!multipart)./.test(headers['content-type'] ?? '')) {
    throw new Error('multipart != application');
  }
  delete headers['content-type'];
  const form = new NodeFormData();
  for (const { fieldName, string, uri, name, type } of data.formData) {
    if (uri) form.append(fieldName, new Blob([disk.read(uri)], { type }), name);
    else form.append(fieldName, string!);
  }
  return form;
}

// A reply that comes after a file's last test has no app left to hear it.
let running = true;
afterAll(() => void (running = false));

async function perform(id: number, call: Call) {
  const emit = (event: string, ...values: unknown[]) =>
    running && DeviceEventEmitter.emit(event, [id, ...values]);
  const { method, url, headers, responseType } = call;
  const lost = network.loseReplyTo !== null && url.endsWith(network.loseReplyTo);
  if (lost) network.loseReplyTo = null;
  const send = async () => {
    if (!network.online) throw new Error('The Internet connection appears to be offline.');
    const reply = await fetchFromPortal(url, { method, body: bodyOf(call), headers });
    if (lost) throw new Error('The network connection was lost.');
    return { reply, bytes: Buffer.from(await reply.arrayBuffer()) };
  };
  await send().then(
    ({ reply, bytes }) => {
      emit('didReceiveNetworkResponse', reply.status, Object.fromEntries(reply.headers), url);
      emit('didReceiveNetworkData', bytes.toString(responseType === 'text' ? 'utf8' : 'base64'));
      emit('didCompleteNetworkResponse', null, false);
    },
    (error: Error) => emit('didCompleteNetworkResponse', error.message, false),
  );
}

let lastId = 0;

const SEND = {
  ios(call: Call, onId: (id: number) => void) {
    onId(++lastId);
    void perform(lastId, call);
  },
  android(
    method: string,
    url: string,
    id: number,
    headers: [string, string][],
    data: Call['data'],
    responseType: string,
  ) {
    void perform(id, { method, url, headers: Object.fromEntries(headers), data, responseType });
  },
};

export const Networking = {
  sendRequest: SEND[Platform.OS as 'ios' | 'android'],
  abortRequest() {},
};
