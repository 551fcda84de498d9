import type {ImageEntry, ImageKind} from './images';
import {parseCaption} from './suggestion/caption';
import {
  createPhraseIndex,
  getNameKey,
  type PhraseIndex,
} from './suggestion/phraseIndex';
import {scorePhrase} from './suggestion/scorePhrase';

/**
 * An own image wins when it matches as many words as a bundled one. A bundled
 * photo wins only when no illustration fits as well.
 */
const KIND_FACTORS: Record<ImageKind, number> = {
  own: 1.5,
  illustration: 1,
  photo: 0.85,
};

const indexCache = new WeakMap<readonly ImageEntry[], PhraseIndex>();

function getPhraseIndex(images: readonly ImageEntry[]): PhraseIndex {
  const index = indexCache.get(images) ?? createPhraseIndex(images);
  indexCache.set(images, index);
  return index;
}

/**
 * Returns the entry of `images` that depicts `text`, a caption or a sentence,
 * or null if none fits. `images` is indexed on first use: do not mutate it.
 */
export function suggestImage<Entry extends ImageEntry>(
  text: string,
  images: readonly Entry[],
): Entry | null {
  const {phrasesByStem, ownIndexesByName} = getPhraseIndex(images);
  const caption = parseCaption(text);
  const stems = new Set(
    caption.words.flatMap(({stem, baseForms}) => [stem, ...baseForms]),
  );
  const [best] = [...stems]
    .flatMap(stem => phrasesByStem.get(stem) ?? [])
    .map(phrase => ({
      imageIndex: phrase.imageIndex,
      score:
        scorePhrase(phrase, caption) *
        KIND_FACTORS[images[phrase.imageIndex].kind],
    }))
    .filter(({score}) => score > 0)
    .sort((a, b) => b.score - a.score || a.imageIndex - b.imageIndex);
  if (!best) {
    return null;
  }

  // An own "Bath" also stands in for the bundled "Bath" that a keyword found.
  const {kind, name} = images[best.imageIndex];
  const ownIndex =
    kind === 'own' ? undefined : ownIndexesByName.get(getNameKey(name));
  return images[ownIndex ?? best.imageIndex];
}
