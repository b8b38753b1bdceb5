/** On a phone, SQLite's thread runs beside the first render with no help. */
export const onceDatabaseCanStart = (launch: () => void): void => launch();
