import type {Favorite, MealLog, Note} from '../history/types';
import type {OnlineRecord} from '../online/record';
import type {MealType} from '../recipes/tags';
import type {Settings} from '../settings/settings';

export const MAX_BACKUP_MB = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

export interface Backup {
  savedAt: number;
  /** Only what the user has changed, the household included. */
  settings: Partial<Settings>;
  favorites: Favorite[];
  notes: Note[];
  meals: MealLog[];
  /** The online recipes that the rest refers to. */
  recipes: {record: OnlineRecord; mealTypes: MealType[]; fetchedAt: number}[];
}

export type BackupFault =
  'tooLarge' | 'unreadable' | 'notText' | 'empty' | 'cutOff' | 'foreign' | 'newer' | 'damaged';

export type BackupReading =
  {backup: Backup} | {fault: BackupFault; /** The path of a damaged value. */ place?: string};

/** A file that the user has chosen, and that has not been read yet. */
export interface ChosenFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
}
