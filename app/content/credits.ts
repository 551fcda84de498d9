import creditsData from '../../assets/starter/credits.json';

export interface Credit {
  name: string;
  author: string;
  license: string;
  /** Null for a work in the public domain. */
  licenseUrl: string | null;
  sourceUrl: string;
}

export interface SourceCredit extends Credit {
  /** What Steplight takes from the source, and what it changed. */
  usage: string;
  /** Set where the license requires that a copy of it ships with the work. */
  licenseText: string | null;
}

export interface PhotoCredit extends Credit {
  imageId: string;
}

const LICENSE_URLS: Record<string, string | null> = {
  'Apache 2.0': 'https://www.apache.org/licenses/LICENSE-2.0',
  'CC BY 2.0': 'https://creativecommons.org/licenses/by/2.0/',
  'CC BY 3.0': 'https://creativecommons.org/licenses/by/3.0/',
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
  'CC BY-SA 4.0': 'https://creativecommons.org/licenses/by-sa/4.0/',
  'CC0 1.0': 'https://creativecommons.org/publicdomain/zero/1.0/',
  MIT: 'https://opensource.org/license/mit',
  'Public domain': null,
  'SIL Open Font License 1.1': 'https://openfontlicense.org',
};

function addLicenseUrl<Fields extends {license: string}>(fields: Fields) {
  return {...fields, licenseUrl: LICENSE_URLS[fields.license]};
}

export const sourceCredits: SourceCredit[] = [
  {
    name: 'Noto Emoji',
    author: 'Google',
    usage: 'Pictures of objects, food, places and animals, resized and renamed',
    license: 'Apache 2.0',
    licenseText: creditsData.licenseTexts.apache,
    sourceUrl: 'https://github.com/googlefonts/noto-emoji',
  },
  {
    name: 'OpenMoji',
    author: 'The OpenMoji contributors',
    usage: 'Pictures in web search, resized',
    license: 'CC BY-SA 4.0',
    licenseText: null,
    sourceUrl: 'https://openmoji.org',
  },
  {
    name: 'Emojibase',
    author: 'Miles Johnson, with data from Unicode',
    usage: 'Names and keywords in web search',
    license: 'MIT',
    licenseText: null,
    sourceUrl: 'https://emojibase.dev',
  },
  {
    name: 'Lexend',
    author: 'The Lexend Project Authors',
    usage: 'The typeface',
    license: 'SIL Open Font License 1.1',
    licenseText: creditsData.licenseTexts.lexend,
    sourceUrl: 'https://github.com/googlefonts/lexend',
  },
  {
    name: 'Font Awesome Free',
    author: 'Fonticons, Inc.',
    usage: 'Icons on buttons and menus',
    license: 'CC BY 4.0',
    licenseText: null,
    sourceUrl: 'https://fontawesome.com',
  },
].map(addLicenseUrl);

/** The bundled photos. GCompris collected them; we resized and cropped them. */
export const photoCredits: PhotoCredit[] =
  creditsData.photos.map(addLicenseUrl);
