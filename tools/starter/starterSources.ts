import type {Illustration} from '../illustrations/illustration';
import {illustrations} from '../illustrations/index';
import {listPhotoSources} from '../photos/photos';
import {storyScenes} from '../storyScenes/index';
import {encodeWebp} from './encodeWebp';
import {FEATURED_IDS} from './featuredIds';
import type {ImageSource} from './imageSource';
import {listSymbolSources} from './symbols';

function createIllustrationSource(illustration: Illustration): ImageSource {
  return {
    entry: {
      id: illustration.id,
      name: illustration.name,
      tags: illustration.tags,
      keywords: illustration.keywords,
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
  const illustrationIds = new Set(illustrations.map(({id}) => id));
  return [
    ...illustrations.map(createIllustrationSource),
    ...listSymbolSources().filter(({entry}) => !illustrationIds.has(entry.id)),
    ...storyScenes.map(createIllustrationSource),
    ...listPhotoSources('starter'),
  ].sort((a, b) => getFeaturedRank(a) - getFeaturedRank(b));
}
