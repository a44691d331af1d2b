import sharp from 'sharp';
import { getSuccessBody } from './accounts.js';

/** Returns a sharp pipeline of one color. */
export const createImage = ({ width = 120, height = 80, alpha = 1 } = {}) =>
  sharp({
    create: {
      width,
      height,
      channels: 4,
      background: { r: 30, g: 120, b: 60, alpha },
    },
  });

export const postImage = (api, bytes, fileName = 'image.png') =>
  api.post('/media').attach('file', bytes, fileName);

/** Returns the URL of the stored image, by default a small opaque one. */
export const uploadImage = async (api, image = createImage().png()) =>
  (await getSuccessBody(postImage(api, await image.toBuffer()))).url;
