import * as v from 'valibot';

import {
  type Backup,
  type BackupReading,
  type ChosenFile,
  MAX_BACKUP_BYTES,
} from '../domain/backup/types';
import {MEAL_TYPES} from '../domain/recipes/tags';
import {
  FavoriteSchema,
  MealSchema,
  NoteSchema,
  RecordSchema,
  type Schema,
  SETTING_SCHEMAS,
} from './schemas';

// A released format: see docs/backup.md before changing what it holds.

const HEADER = {app: 'forkspin', version: 1};

const HeaderSchema = v.object({
  app: v.literal(HEADER.app),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const Moment = v.pipe(v.number(), v.minValue(0), v.maxValue(8.64e15));

const BackupSchema = v.object({
  savedAt: Moment,
  settings: v.partial(v.object(SETTING_SCHEMAS)),
  favorites: v.array(FavoriteSchema),
  notes: v.array(NoteSchema),
  meals: v.array(MealSchema),
  recipes: v.array(
    v.object({record: RecordSchema, mealTypes: v.array(v.picklist(MEAL_TYPES)), fetchedAt: Moment}),
  ),
}) as Schema<Backup>;

export const backupText = (backup: Backup): string => JSON.stringify({...HEADER, ...backup});

/** As a stream, so that a file cut in mid-character still counts as text. It drops a byte-order mark. */
const decode = (bytes: Uint8Array): string | null => {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes, {stream: true});
  } catch {
    return null;
  }
};

const beginsAsBackup = (text: string): boolean => {
  const start = text.slice(0, 200).replace(/\s/g, '');
  const opening = `{"app":"${HEADER.app}"`;
  return start.startsWith(opening) || opening.startsWith(start);
};

const readText = (text: string): BackupReading => {
  if (text.trim() === '') return {fault: 'empty'};
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success) return {fault: beginsAsBackup(text) ? 'cutOff' : 'foreign'};
  if (!v.is(HeaderSchema, json.output)) return {fault: 'foreign'};
  if (json.output.version > HEADER.version) return {fault: 'newer'};

  const result = v.safeParse(BackupSchema, json.output, {abortEarly: true});
  return result.success
    ? {backup: result.output}
    : {fault: 'damaged', place: v.getDotPath(result.issues[0]) ?? ''};
};

export const readBackupFile = async (file: ChosenFile): Promise<BackupReading> => {
  if (file.size > MAX_BACKUP_BYTES) return {fault: 'tooLarge'};
  const bytes = await file.bytes();
  // Android reports a size of 0 where the file's provider gives none.
  if (bytes.length > MAX_BACKUP_BYTES) return {fault: 'tooLarge'};
  const text = decode(bytes);
  return text === null ? {fault: 'notText'} : readText(text);
};
