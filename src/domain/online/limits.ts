export const MAX_REPLY_BYTES = 5 * 1024 * 1024;
export const REPLY_TOO_LARGE = `The reply is larger than ${MAX_REPLY_BYTES / 1024 / 1024} MB.`;
export const MAX_REPLY_RECORDS = 2000;
export const MAX_RECORD_CHARACTERS = 20_000;
export const MAX_RECORD_INGREDIENTS = 100;
export const MAX_BASE_SERVINGS = 100;
