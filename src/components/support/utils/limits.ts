// The server enforces the same limits; checking them first avoids an upload.
export const MAX_LENGTHS = { subject: 100, body: 4_000 } as const;
export const MAX_ATTACHMENT_COUNT = 3;
export const MAX_ATTACHMENT_MEGABYTES = 5;

/** Five megabytes take this long on a slow mobile network. */
export const TRANSFER_TIMEOUT_MS = 5 * 60 * 1_000;
