/** Text limits count Unicode code points. */
export const MAX_TITLE_LENGTH = 60;
export const MAX_CAPTION_LENGTH = 60;
export const MAX_PAGE_TEXT_LENGTH = 500;
export const MAX_NAME_LENGTH = 60;

export const MIN_STEPS_PER_SCREEN = 2;
export const MAX_STEPS_PER_SCREEN = 6;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
/** The most steps in a schedule, and the most pages in a story. */
export const MAX_ENTRY_COUNT = 100;

export const MAX_RECORDING_MS = 60_000;
export const MAX_TIMER_SEC = 24 * 60 * 60 - 1;

export const PREVIEW_IMAGE_COUNT = 4;

/** The server's limit for one file. Share files have it too, so that whatever is imported can be backed up. */
export const MAX_MEDIA_BYTE_COUNT = 1024 ** 3;

export const BYTES_PER_MEGABYTE = 1_000_000;
