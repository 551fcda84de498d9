import {readFileSync} from 'node:fs';
import path from 'node:path';

import {getPhotoId, photoRows} from '../photos/photos';

function readLicenseText(fileName: string): string {
  return readFileSync(path.join(__dirname, '../../licenses', fileName), 'utf8');
}

/** Returns the data that app/content/credits.ts imports. */
export function createCreditsData() {
  return {
    photos: photoRows
      .filter(row => row.library === 'starter')
      .map(row => ({
        imageId: getPhotoId(row),
        name: row.name,
        author: row.author,
        license: row.license,
        sourceUrl: row.sourceUrl,
      })),
    licenseTexts: {
      apache: readLicenseText('Apache-2.0.txt'),
      lexend: readLicenseText('Lexend-OFL-1.1.txt'),
    },
  };
}
