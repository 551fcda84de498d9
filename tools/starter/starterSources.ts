import path from 'node:path';

import type {Illustration} from '../illustrations/illustration';
import {illustrations} from '../illustrations/index';
import {listPhotoSources} from '../photos/photos';
import {storyScenes} from '../storyScenes/index';
import {encodeWebp} from './encodeWebp';
import {FEATURED_IDS} from './featuredIds';
import type {ImageSource} from './imageSource';
import {readTable, splitList} from './readTable';
import {listSymbolSources} from './symbols';

/** More ways in which caregivers name our illustrations, for suggestions. */
const extraKeywordsById = new Map(
  readTable(path.join(__dirname, 'extraKeywords.tsv'), ['id', 'keywords']).map(
    row => [row.id, splitList(row.keywords)],
  ),
);

function createIllustrationSource(illustration: Illustration): ImageSource {
  return {
    entry: {
      id: illustration.id,
      name: illustration.name,
      tags: illustration.tags,
      keywords: [
        ...new Set([
          ...illustration.keywords,
          ...(extraKeywordsById.get(illustration.id) ?? []),
        ]),
      ],
      kind: 'illustration',
      attribution: null,
    },
    renderWebp: () => encodeWebp(Buffer.from(illustration.renderSvg())),
  };
}

function getFeaturedRank({entry}: ImageSource): number {
  const index = FEATURED_IDS.indexOf(entry.id);
  return index === -1 ? FEATURED_IDS.length : index;
}

/** Lists the starter library in picker order. */
export function listStarterSources(): ImageSource[] {
  return [
    ...illustrations.map(createIllustrationSource),
    ...listSymbolSources(),
    ...storyScenes.map(createIllustrationSource),
    ...listPhotoSources('starter'),
  ].sort((a, b) => getFeaturedRank(a) - getFeaturedRank(b));
}
