import * as contract from '@sekka/contract';
import { sampleOf } from './samples';

jest.mock('ws', () => {
  throw new Error('A test must not open a real socket');
});

// Fixed paths come before those with a parameter, as on the server.
const ENDPOINTS = Object.entries(contract)
  .filter(([name]) => name.endsWith('Api'))
  .flatMap(([, api]) => Object.values(api))
  .sort((a, b) => a.path.includes(':') - b.path.includes(':'));

/** What the app has sent, and which of each field's choices the replies take. */
export const network = { requests: [], sockets: [], turn: 1 };

function replyTo(method, url) {
  const { pathname } = new URL(url);
  const endpoint = ENDPOINTS.find(
    (each) =>
      each.method === method &&
      new RegExp(`^/api${each.path.replace(/:\w+/g, '[^/]+')}$`).test(pathname),
  );
  if (!endpoint) throw new Error(`The contract has no ${method} ${pathname}`);
  if (!endpoint.reply) return '';
  const reply = sampleOf(endpoint.reply, network.turn);
  const id = endpoint.path.endsWith(':id') && { id: pathname.split('/').pop() };
  return JSON.stringify({ ...reply, ...id });
}

// These stand in for the phone's own classes, so that axios and Socket.IO run as they do there.
globalThis.XMLHttpRequest = class {
  headers = {};
  onloadend = null;
  upload = { addEventListener() {}, removeEventListener() {} };
  abort() {}
  getAllResponseHeaders = () => '';
  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader(name, value) {
    this.headers[name] = value;
  }
  send(body) {
    network.requests.push(Object.assign(this, { body }));
    Object.assign(this, { status: 200, responseText: replyTo(this.method, this.url) });
    setTimeout(() => this.onloadend());
  }
};

globalThis.WebSocket = class {
  constructor(url, _protocols, options) {
    network.sockets.push({ url, headers: options?.headers });
  }
  close() {}
};

globalThis.FileReader = class {
  result = 'data:image/jpeg;base64,';
  readAsDataURL() {
    this.onload();
  }
};

globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
globalThis.navigator = { product: 'ReactNative' };
