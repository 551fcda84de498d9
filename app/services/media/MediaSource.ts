/** A URI, or an asset that was loaded with `require()`. */
export type MediaSource = string | number;
