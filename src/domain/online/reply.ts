import {MAX_REPLY_BYTES, MAX_REPLY_RECORDS, REPLY_TOO_LARGE} from './limits';
import {readRecord, type RawRecipe, type RecordResult} from './record';

type ReplyItem = RecordResult & {index: number};

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch (error) {
    const detail = error instanceof Error ? error.message : '';
    const cause = text.trim() === '' ? 'it is empty' : detail.replace(/\s+/g, ' ');
    throw new Error(`The reply is not JSON: ${cause}.`);
  }
};

/** The records in a reply's body. Throws, with a one-line cause, if it is not a JSON array. */
export const parseReply = (text: string): RawRecipe[] => {
  const reply = parseJson(text);
  if (!Array.isArray(reply)) throw new Error('The reply is not a JSON array of records.');
  return reply;
};

/** The limit that a reply breaks, if any. */
export const brokenLimit = (text: string, records: RawRecipe[]): string | null => {
  // No character takes more than three bytes for each of its UTF-16 units.
  const mayBeTooLarge = text.length * 3 > MAX_REPLY_BYTES;
  if (mayBeTooLarge && new TextEncoder().encode(text).length > MAX_REPLY_BYTES)
    return REPLY_TOO_LARGE;
  return records.length > MAX_REPLY_RECORDS
    ? `The reply holds ${records.length} records, more than ${MAX_REPLY_RECORDS}.`
    : null;
};

/**
 * One result for each record, read only when it is asked for, so that a long reply can be taken in
 * slices. Of the readable records that share an id, the first is kept.
 */
export const readReply = function* (raws: RawRecipe[]): Generator<ReplyItem, void> {
  const firstIndexes = new Map<string, number>();
  for (const [index, raw] of raws.entries()) {
    const result = readRecord(raw);
    const earlier = 'record' in result ? firstIndexes.get(result.record.sourceId) : undefined;
    if (earlier !== undefined) {
      yield {index, reason: `id is the same as in record ${earlier}`};
      continue;
    }
    if ('record' in result) firstIndexes.set(result.record.sourceId, index);
    yield {index, ...result};
  }
};
