export const CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;

/** The server sends one code a minute to an address. */
export const RESEND_INTERVAL_MS = 60_000;

/** Catches typing mistakes only: the server decides which addresses are valid. */
export const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** The digits of a typed or pasted code, without spaces, dashes or other text. */
export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
