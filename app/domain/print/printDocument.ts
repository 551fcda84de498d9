import type {PrintLayout} from './layouts';
import type {Paper} from './paper';

export interface PrintPicture {
  dataUri: string;
  attribution: string | null;
}

export interface PrintEntry {
  text: string;
  /** Null prints the text alone. */
  picture: PrintPicture | null;
  /** A second line in a checklist row, such as the duration of a linked timer. */
  note: string | null;
}

export interface PrintDocument {
  title: string;
  layout: PrintLayout;
  paper: Paper;
  entries: PrintEntry[];
  /** The translated label that precedes the picture credits. */
  creditsLabel: string;
  /** The app's typeface. Null prints in the system font. */
  fontDataUri: string | null;
}
