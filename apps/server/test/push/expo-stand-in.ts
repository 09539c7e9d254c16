import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const failure = (error: string) => ({
  status: 'error',
  message: 'Not delivered',
  details: { error },
});

/**
 * Expo's push service on loopback, with replies shaped as its SDK's types shape them. A token
 * that holds "gone" or "busy" fails at once, and one that holds "late" fails in its receipt.
 */
export async function startExpoStandIn() {
  const sends = [];

  function ticketFor({ to }) {
    if (to.includes('gone')) return failure('DeviceNotRegistered');
    if (to.includes('busy')) return failure('MessageRateExceeded');
    return { status: 'ok', id: `ticket for ${to}` };
  }
  const receiptFor = (id) =>
    id.includes('late') ? failure('DeviceNotRegistered') : { status: 'ok' };

  function answer(request, body) {
    if (request.url === '/--/api/v2/push/getReceipts') {
      return Object.fromEntries(body.ids.map((id) => [id, receiptFor(id)]));
    }
    sends.push({ messages: body, authorization: request.headers.authorization });
    return body.map(ticketFor);
  }

  const server = createServer(async (request, response) => {
    const isZipped = request.headers['content-encoding'] === 'gzip';
    const body = await json(isZipped ? request.pipe(createGunzip()) : request);
    response.end(JSON.stringify({ data: answer(request, body) }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return { url: `http://127.0.0.1:${server.address().port}`, sends, close: () => server.close() };
}
