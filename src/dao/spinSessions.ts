import type {SpinSession} from '../domain/spin/spinSession';
import {readAll, withDatabase} from './database';

const KEPT_SESSIONS = 500;

export const upsertSpinSession = (session: SpinSession): Promise<void> =>
  withDatabase(async (db) => {
    await db.runAsync('INSERT OR REPLACE INTO spinSessions VALUES (?, ?, ?, ?, ?, ?, ?)', [
      session.id,
      session.mealType,
      session.vibe,
      session.effort,
      JSON.stringify(session.candidateIds),
      session.resultId,
      session.createdAt,
    ]);
    await db.execAsync(
      `DELETE FROM spinSessions WHERE id IN
         (SELECT id FROM spinSessions ORDER BY createdAt DESC LIMIT -1 OFFSET ${KEPT_SESSIONS})`,
    );
  });

/** Each once, the latest first. */
export const readWinnerIds = async (): Promise<string[]> => {
  const rows = await readAll<{resultId: string}>(
    `SELECT resultId FROM spinSessions WHERE resultId IS NOT NULL
     GROUP BY resultId ORDER BY MAX(createdAt) DESC`,
  );
  return rows.map(({resultId}) => resultId);
};
