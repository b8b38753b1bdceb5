import {withDatabase} from './database';

/** SQLite's worker starts only once this script has ended, so the app waits one turn for it. */
export const onceDatabaseCanStart = (launch: () => void): void => {
  // A failure is left for the first query to meet and report.
  withDatabase(() => Promise.resolve()).catch(() => undefined);
  setTimeout(launch);
};
