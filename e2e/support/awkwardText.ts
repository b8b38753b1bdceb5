/** Each part would do harm if it were run as SQL, drawn as HTML or read as a translation. */
export const AWKWARD_TEXT = `"l'ail"'); DROP TABLE notes;-- <b>🌶️</b> {{label}} $t(a)`;
