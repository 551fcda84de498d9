export const ILLUSTRATION_SIZE = 512;

export type IllustrationTag =
  | 'routine'
  | 'food'
  | 'school'
  | 'play'
  | 'place'
  | 'health'
  | 'feeling'
  | 'people'
  | 'core'
  | 'clothes'
  | 'home'
  | 'transport';

export interface Illustration {
  /** Saved items refer to this id, so it never changes. */
  id: string;
  /** The caption, in a caregiver's words. */
  name: string;
  tags: IllustrationTag[];
  /** Synonyms, UK spellings and short phrases for what the picture depicts. */
  keywords: string[];
  /** Returns a square SVG document with a transparent background. */
  renderSvg(): string;
}
