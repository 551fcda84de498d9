export type Paper = 'a4' | 'letter';

/** In points, at 72 to the inch. */
export interface Size {
  width: number;
  height: number;
}

export const PAPER_SIZES: Record<Paper, Size> = {
  a4: {width: 595, height: 842},
  letter: {width: 612, height: 792},
};

const LETTER_REGION_CODES = new Set(
  'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '),
);

/** `regionCode` is an ISO 3166-1 alpha-2 code, or null when the device has none. */
export function getRegionPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGION_CODES.has(regionCode)
    ? 'letter'
    : 'a4';
}
