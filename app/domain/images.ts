/** A bundled image is an `illustration` or a `photo`; a caregiver's is `own`. */
export type ImageKind = 'illustration' | 'photo' | 'own';

/** What search, suggestions and the picker know about an image. */
export interface ImageEntry {
  id: string;
  name: string;
  tags: string[];
  /** Synonyms, UK spellings and phrases that the image depicts. */
  keywords: string[];
  kind: ImageKind;
  attribution: string | null;
}
