/** The limits of an outbound message. The server enforces the same values. */
export const MAX_MESSAGE_CHARACTERS = 1_600;
export const MAX_NOTE_CHARACTERS = 5_000;
export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 5_000_000;
export const MAX_RECIPIENT_COUNT = 10;

/** Carriers refuse far less than `MAX_ATTACHMENT_BYTES`, so pictures are shrunk toward this total. */
export const TARGET_ATTACHMENT_BYTES = 600_000;
