export const TO_VERSION_1 = `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE favorites (recipeId TEXT PRIMARY KEY, createdAt INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE notes (
    recipeId TEXT PRIMARY KEY,
    id TEXT NOT NULL,
    text TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE mealLogs (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL,
    cookedAt INTEGER NOT NULL,
    servings INTEGER NOT NULL,
    rating INTEGER CHECK (rating BETWEEN 1 AND 5),
    mealType TEXT NOT NULL,
    vibe TEXT NOT NULL,
    effort TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE spinSessions (
    id TEXT PRIMARY KEY,
    mealType TEXT NOT NULL,
    vibe TEXT,
    effort TEXT,
    candidateIds TEXT NOT NULL,
    resultId TEXT,
    createdAt INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE kitchen (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE onlineRecipes (
    id TEXT PRIMARY KEY,
    fetchedAt INTEGER NOT NULL,
    readBy TEXT NOT NULL,
    summary TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE TABLE errorLog (id INTEGER PRIMARY KEY, loggedAt INTEGER NOT NULL, message TEXT NOT NULL);`;
