import { once } from 'node:events';
import { createServer } from 'node:http';
import { createImage } from '../support/media.js';

/** Serves grass for any bounding box, and resets connections while unavailable. */
export const startImageryService = async () => {
  const tile = await createImage({ width: 512, height: 512 }).png().toBuffer();
  let isAvailable = true;
  const httpServer = createServer((request, response) =>
    isAvailable ? response.end(tile) : response.destroy(),
  );
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    urlTemplate: `http://127.0.0.1:${httpServer.address().port}/{bbox}`,
    setAvailable: value => {
      isAvailable = value;
    },
    close: () => httpServer.close().closeAllConnections(),
  };
};
