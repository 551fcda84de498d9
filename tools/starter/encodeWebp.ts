import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

/** The longest edge, in pixels, of a bundled image and a full catalog image. */
export const IMAGE_EDGE = 512;

const WEBP_OPTIONS = {quality: 82, effort: 2};
const CACHE_DIRECTORY = path.join(
  __dirname,
  '../../node_modules/.cache/steplight-images',
);

/**
 * Encodes `original` as a WebP whose longest edge is `edge` pixels. Results are
 * cached by input, so a rebuild renders only the images that changed.
 */
export async function encodeWebp(
  original: Buffer,
  edge = IMAGE_EDGE,
): Promise<Buffer> {
  const cacheKey = createHash('sha256')
    .update(JSON.stringify([edge, WEBP_OPTIONS, sharp.versions]))
    .update(original)
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
  if (existsSync(cachePath)) {
    return readFileSync(cachePath);
  }

  const webp = await sharp(original)
    .resize(edge, edge, {fit: 'inside'})
    .webp(WEBP_OPTIONS)
    .toBuffer();
  // The rename keeps an interrupted build from caching a partial file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(CACHE_DIRECTORY, {recursive: true});
  writeFileSync(temporaryPath, webp);
  renameSync(temporaryPath, cachePath);
  return webp;
}
