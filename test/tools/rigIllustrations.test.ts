import sharp from 'sharp';

import {illustrations as topicIllustrations} from '../../tools/illustrations';
import {
  ILLUSTRATION_SIZE,
  type Illustration,
} from '../../tools/illustrations/illustration';
import {storyScenes} from '../../tools/storyScenes';

const illustrations = [...topicIllustrations, ...storyScenes];

const RASTERIZE_TIMEOUT_MS = 120_000;

interface Extent {
  id: string;
  /** The longer side of the painted area, in pixels. */
  length: number;
  /** The least distance from the painted area to an edge, in pixels. */
  margin: number;
}

async function measureExtent({id, renderSvg}: Illustration): Promise<Extent> {
  const {info} = await sharp(Buffer.from(renderSvg()))
    .trim({background: 'transparent', threshold: 64})
    .raw()
    .toBuffer({resolveWithObject: true});
  const left = -(info.trimOffsetLeft ?? 0);
  const top = -(info.trimOffsetTop ?? 0);
  return {
    id,
    length: Math.max(info.width, info.height),
    margin: Math.min(
      left,
      top,
      ILLUSTRATION_SIZE - left - info.width,
      ILLUSTRATION_SIZE - top - info.height,
    ),
  };
}

describe('illustrations', () => {
  let extents: Extent[];

  beforeAll(async () => {
    extents = await Promise.all(illustrations.map(measureExtent));
  }, RASTERIZE_TIMEOUT_MS);

  it('have unique ids', () => {
    expect(new Set(illustrations.map(({id}) => id)).size).toBe(
      illustrations.length,
    );
  });

  it('contain no missing coordinate or color', () => {
    const invalid = illustrations.filter(({renderSvg}) =>
      /NaN|undefined/.test(renderSvg()),
    );
    expect(invalid.map(({id}) => id)).toEqual([]);
  });

  it('are not cut off by the edge of the picture', () => {
    expect(extents.filter(({margin}) => margin < 1)).toEqual([]);
  });

  it('span at least 90% of the picture', () => {
    expect(
      extents.filter(({length}) => length < 0.9 * ILLUSTRATION_SIZE),
    ).toEqual([]);
  });
});
