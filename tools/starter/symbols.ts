import path from 'node:path';

import {encodeWebp} from './encodeWebp';
import {createSlug, type ImageSource} from './imageSource';
import {getNotoCharacter, NOTO_ATTRIBUTION, readNotoSvg} from './noto';
import {readTable, splitList} from './readTable';

/** The Noto icons of the starter library. An icon's id is the slug of `name`. */
export const symbolRows = readTable(path.join(__dirname, 'symbols.tsv'), [
  'name',
  'icon',
  'tags',
  'keywords',
]);

export function listSymbolSources(): ImageSource[] {
  return symbolRows.map(row => ({
    entry: {
      id: createSlug(row.name),
      name: row.name,
      tags: splitList(row.tags),
      keywords: [...splitList(row.keywords), getNotoCharacter(row.icon)],
      kind: 'illustration',
      attribution: NOTO_ATTRIBUTION,
    },
    renderWebp: () => encodeWebp(readNotoSvg(row.icon)),
  }));
}
