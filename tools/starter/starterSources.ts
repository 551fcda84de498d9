import path from 'node:path';
import type {Illustration} from '../illustrations/illustration';
import {illustrations} from '../illustrations/index';
import {listPhotoSources} from '../photos/photos';
import {storyScenes} from '../storyScenes/index';
import {encodeWebp} from './encodeWebp';
import {createSlug, type ImageSource} from './imageSource';
import {NOTO_ATTRIBUTION, readNotoSvg} from './noto';
import {readTable, splitList} from './readTable';

/** The Noto icons of the starter library. An icon's id is the slug of `name`. */
export const symbolRows = readTable(path.join(__dirname, 'symbols.tsv'), [
  'name',
  'icon',
  'tags',
  'keywords',
]);

function createIllustrationSource(illustration: Illustration): ImageSource {
  return {
    entry: {
      id: illustration.id,
      name: illustration.name,
      tags: [...illustration.tags],
      keywords: [...illustration.keywords],
      kind: 'illustration',
      attribution: null,
    },
    renderWebp: () => encodeWebp(Buffer.from(illustration.renderSvg())),
  };
}

function createSymbolSource(row: (typeof symbolRows)[number]): ImageSource {
  return {
    entry: {
      id: createSlug(row.name),
      name: row.name,
      tags: splitList(row.tags),
      keywords: splitList(row.keywords),
      kind: 'illustration',
      attribution: NOTO_ATTRIBUTION,
    },
    renderWebp: () => encodeWebp(readNotoSvg(row.icon)),
  };
}

/** Lists the starter library in picker order. */
export function listStarterSources(): ImageSource[] {
  const illustrationIds = new Set(illustrations.map(({id}) => id));
  return [
    ...illustrations.map(createIllustrationSource),
    ...symbolRows
      .map(createSymbolSource)
      .filter(({entry}) => !illustrationIds.has(entry.id)),
    ...storyScenes.map(createIllustrationSource),
    ...listPhotoSources('starter'),
  ];
}
