// Writes assets/clips: <id>.mp4 and <id>.webp for each clip, and cues.json.
// Usage: tsx tools/clips/build.ts [id...]. Requires ffmpeg with libx264.
import {mkdirSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {format, resolveConfig} from 'prettier';

import type {Clip} from './clip';
import {registerFont, writePoster, writeVideo} from './encode';
import {clips} from './index';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/clips');

function getClip(id: string): Clip {
  const clip = clips.find(candidate => candidate.id === id);
  if (!clip) {
    const knownIds = clips.map(candidate => candidate.id).join(', ');
    throw new Error(`Unknown clip id "${id}". Expected one of: ${knownIds}`);
  }
  return clip;
}

async function writeCueFile(): Promise<void> {
  const filepath = path.join(OUTPUT_DIRECTORY, 'cues.json');
  const entries = clips.map(({id, title, durationSec, cues}) => [
    id,
    {title, durationSec, cues},
  ]);
  const options = await resolveConfig(filepath);
  const json = JSON.stringify(Object.fromEntries(entries));
  writeFileSync(filepath, await format(json, {...options, filepath}));
}

async function buildClips(ids: string[]): Promise<void> {
  const selectedClips = ids.length > 0 ? ids.map(getClip) : clips;
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  await registerFont();
  await writeCueFile();
  for (const clip of selectedClips) {
    const videoPath = path.join(OUTPUT_DIRECTORY, `${clip.id}.mp4`);
    await writeVideo(clip, videoPath);
    await writePoster(clip, path.join(OUTPUT_DIRECTORY, `${clip.id}.webp`));
    console.log(
      `${clip.id}: ${clip.durationSec} s, ${statSync(videoPath).size} bytes`,
    );
  }
}

void buildClips(process.argv.slice(2));
