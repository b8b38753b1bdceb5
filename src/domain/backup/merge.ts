import type {Note} from '../history/types';
import type {Settings} from '../settings/settings';

/** Lists are united. Otherwise the device's choice stands, and the backup fills in where it has none. */
export const mergeSettings = (
  device: Partial<Settings>,
  backup: Partial<Settings>,
): Partial<Settings> => {
  const merged = new Map<string, unknown>(Object.entries(backup));
  for (const [key, own] of Object.entries<unknown>(device)) {
    const other = merged.get(key);
    const united = Array.isArray(own) && Array.isArray(other) && new Set([own, other].flat());
    merged.set(key, united ? [...united] : (own ?? other ?? null));
  }
  return Object.fromEntries(merged);
};

const asLines = (text: string): string =>
  ['', ...text.split('\n').flatMap((line) => line.trim() || []), ''].join('\n');

/** By whole lines, since "no salt" does not say "salt". */
const holds = (text: string, part: string): boolean => asLines(text).includes(asLines(part));

const mergeTexts = (own: string, other: string): string => {
  if (holds(own, other)) return own;
  return holds(other, own) ? other : `${own}\n\n${other}`;
};

/** The notes that the backup adds or changes. A merged note is never cut to the usual limit. */
export const mergeNotes = (device: Note[], backup: Note[]): Note[] => {
  const notes = new Map(device.map((note) => [note.recipeId, note]));
  const changed = new Map<string, Note>();
  for (const other of backup) {
    if (other.text === '') continue;
    const own = changed.get(other.recipeId) ?? notes.get(other.recipeId);
    const text = own ? mergeTexts(own.text, other.text) : other.text;
    if (text === own?.text) continue;
    const updatedAt = Math.max(other.updatedAt, own?.updatedAt ?? 0);
    changed.set(other.recipeId, {...(own ?? other), text, updatedAt});
  }
  return [...changed.values()];
};
