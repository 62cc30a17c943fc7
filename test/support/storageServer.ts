import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer as readBody } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '../../dev/addresses';

/** The second part of a multipart/related upload. The first one holds the metadata. */
function extractContent(body: Buffer, contentType: string): Buffer {
  const delimiter = `\r\n--${/boundary=(.+)$/.exec(contentType)[1]}`;
  const start = body.indexOf('\r\n\r\n', body.indexOf(delimiter)) + 4;
  return body.subarray(start, body.lastIndexOf(delimiter));
}

function buildMetadata(name: string, content: Buffer) {
  return {
    name,
    size: String(content.length),
    timeCreated: new Date().toISOString(),
    md5Hash: createHash('md5').update(content).digest('base64'),
  };
}

/** The object insert, get, list and delete methods of the Cloud Storage JSON API, on loopback. */
export async function startStorageServer() {
  const objects = new Map();

  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, `http://${LOOPBACK_HOST}`);
    const objectName = decodeURIComponent(pathname.split('/o/')[1] ?? '');
    const object = objects.get(objectName);
    const sendJson = (status, body) =>
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));

    if (request.method === 'POST') {
      const content = extractContent(await readBody(request), request.headers['content-type']);
      const metadata = buildMetadata(searchParams.get('name'), content);
      objects.set(metadata.name, { metadata, content });
      sendJson(200, metadata);
    } else if (objectName === '') {
      const items = [...objects.values()]
        .map(({ metadata }) => metadata)
        .filter(({ name }) => name.startsWith(searchParams.get('prefix') ?? ''));
      sendJson(200, items.length > 0 ? { items } : {});
    } else if (!object) {
      sendJson(404, { error: { code: 404, message: `No such object: ${objectName}` } });
    } else if (request.method === 'DELETE') {
      objects.delete(objectName);
      response.writeHead(204).end();
    } else if (searchParams.get('alt') === 'media') {
      response.writeHead(200, {
        'x-goog-hash': `md5=${object.metadata.md5Hash}`,
        'x-goog-stored-content-encoding': 'identity',
      });
      response.end(object.content);
    } else {
      sendJson(200, object.metadata);
    }
  });

  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
