import {withDatabase} from './database';

const KEPT_ENTRIES = 200;
const MAX_MESSAGE_LENGTH = 500;

/** Never rejects: there is nowhere else to report that the log could not be written. */
export const logLocally = (messages: string[]): Promise<void> =>
  withDatabase(async (db) => {
    const entries = messages.slice(-KEPT_ENTRIES).map((text) => text.slice(0, MAX_MESSAGE_LENGTH));
    await db.runAsync(
      'INSERT INTO errorLog (loggedAt, message) SELECT ?, value FROM json_each(?)',
      [Date.now(), JSON.stringify(entries)],
    );
    await db.execAsync(
      `DELETE FROM errorLog WHERE id <= (SELECT max(id) FROM errorLog) - ${KEPT_ENTRIES}`,
    );
  }).catch(() => undefined);
