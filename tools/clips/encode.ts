import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {pipeline} from 'node:stream/promises';
import sharp from 'sharp';

import type {Clip} from './clip';
import {
  FRAME_HEIGHT,
  FRAME_WIDTH,
  renderFrameSvg,
  renderPosterSvg,
} from './frame';

const FRAME_RATE = 24;
const POSTER_WIDTH = 960;
const FONT_PATH =
  require.resolve('@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf');

const FFMPEG_OPTIONS = [
  '-y -loglevel error',
  `-f rawvideo -pixel_format rgba -video_size ${FRAME_WIDTH}x${FRAME_HEIGHT} -framerate ${FRAME_RATE} -i -`,
  '-vf scale=out_color_matrix=bt709,format=yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc bt709',
  '-c:v libx264 -preset slow -tune animation -crf 30 -g 360 -profile:v high -level 3.1',
  // The output of x264 depends on its thread count.
  '-threads 2 -fflags +bitexact -movflags +faststart',
].flatMap(options => options.split(' '));

/** Adds Lexend to the fonts of this process, which sharp does for the `fontfile` of a text image. */
export async function registerFont(): Promise<void> {
  await sharp({text: {text: 'a', font: 'Lexend', fontfile: FONT_PATH}})
    .raw()
    .toBuffer();
}

/** Yields RGBA frames. A frame whose SVG equals the previous one is not rasterized again. */
async function* renderFrames(clip: Clip): AsyncGenerator<Buffer> {
  let previous: {svg: string; pixels: Buffer} | undefined;
  for (let index = 0; index < clip.durationSec * FRAME_RATE; index += 1) {
    const svg = renderFrameSvg(clip, index / FRAME_RATE);
    if (svg !== previous?.svg) {
      previous = {svg, pixels: await sharp(Buffer.from(svg)).raw().toBuffer()};
    }
    yield previous.pixels;
  }
}

export async function writeVideo(
  clip: Clip,
  outputPath: string,
): Promise<void> {
  const ffmpeg = spawn('ffmpeg', [...FFMPEG_OPTIONS, outputPath], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(renderFrames(clip), ffmpeg.stdin),
  ]);
  if (exitCode !== 0) {
    throw new Error(
      `ffmpeg exited with code ${exitCode} for clip "${clip.id}"`,
    );
  }
}

export async function writePoster(
  clip: Clip,
  outputPath: string,
): Promise<void> {
  await sharp(Buffer.from(renderPosterSvg(clip)))
    .resize(POSTER_WIDTH)
    .webp({quality: 82})
    .toFile(outputPath);
}
