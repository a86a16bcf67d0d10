import { ApiError, invalidField, LIMITS } from '@taste-archive/contract';
import { limitAsync } from 'es-toolkit';
import type Sharp from 'sharp';

const SIDE = 512;
/** The largest pictures take hundreds of megabytes to decode. */
const AT_ONCE = 1;
const DECODERS = ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((name) => `VipsForeignLoad${name}Buffer`);

let loading: Promise<typeof Sharp> | undefined;

/** sharp costs memory and start-up time, so it waits for the first upload. */
async function loadSharp(): Promise<typeof Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // No other decoder, least of all SVG's, gets to read a member's bytes.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: DECODERS });
  return sharp;
}

function refuse(): never {
  throw invalidField('file', 'Choose a JPEG, PNG, WebP or GIF picture');
}

/** A square JPEG made from the pixels alone, so no location or other metadata comes along. */
async function redraw(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) refuse();
  const sharp = await (loading ??= loadSharp());
  const picture = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuse);
  if (width * height > LIMITS.avatarPixels) {
    throw new ApiError('too_large', {
      message: `The picture has more than ${LIMITS.avatarPixels / 1e6} megapixels`,
    });
  }
  return picture
    .resize(SIDE, SIDE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .timeout({ seconds: 20 })
    .toBuffer()
    .catch(refuse);
}

export const toAvatar = limitAsync(redraw, AT_ONCE);
