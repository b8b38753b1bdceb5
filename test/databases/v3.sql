-- A filled database of format version 3. It stands for users' files, so it never changes.
PRAGMA user_version = 3;

CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
INSERT INTO settings VALUES
  ('people', '2'),
  ('leftOutGroups', '["peanut"]'),
  ('leftOutIngredients', '["cilantro"]'),
  ('missingEquipment', '["oven"]'),
  ('hiddenRecipeIds', '["shakshuka"]'),
  ('autoRead', 'true'),
  ('diet', '"vegetarian"'),
  ('language', '"fr"'),
  ('speechRate', '1.2'),
  ('theme', '"dark"'),
  ('units', '"metric"');

CREATE TABLE favorites (recipeId TEXT PRIMARY KEY, createdAt INTEGER NOT NULL) WITHOUT ROWID;
INSERT INTO favorites VALUES ('online-beans', 1798900000000), ('tomato-soup', 1798800000000);

CREATE TABLE notes (
  recipeId TEXT PRIMARY KEY,
  id TEXT NOT NULL,
  text TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
) WITHOUT ROWID;
INSERT INTO notes VALUES ('tomato-soup', 'note-1', 'Mamie''s way 🍅
More basil.', 1798810000000);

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
INSERT INTO mealLogs VALUES
  ('meal-1', 'tomato-soup', 1798805000000, 2, 4, 'lunch', 'cozy', 'easy'),
  ('meal-2', 'online-beans', 1798905000000, 6, NULL, 'dinner', 'light', 'easy');

CREATE TABLE spinSessions (
  id TEXT PRIMARY KEY,
  mealType TEXT NOT NULL,
  vibe TEXT,
  effort TEXT,
  candidateIds TEXT NOT NULL,
  resultId TEXT,
  createdAt INTEGER NOT NULL
) WITHOUT ROWID;
INSERT INTO spinSessions VALUES
  ('spin-1', 'lunch', 'cozy', NULL, '["tomato-soup","online-beans","pozole-verde"]', 'tomato-soup', 1798790000000);

CREATE TABLE kitchen (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
INSERT INTO kitchen VALUES
  ('askedForAlerts', 'true'),
  ('cooks', '[{"id":"cook-1","recipeId":"tomato-soup","servings":3,"mealType":"lunch","vibe":"cozy","effort":"easy","step":2,"ticked":[0,1],"autoRead":true,"stage":"cooking","record":null,"updatedAt":1799200000000}]'),
  ('timers', '[{"id":"timer-1","label":{"en":"Soup","fr":"Soupe","es":"Sopa"},"ringing":false,"nudges":[{"kind":"stir","leftSec":300}],"totalSec":600,"checkSec":0,"stepRef":{"cookId":"cook-1","step":2,"chip":0},"state":"running","remainingSec":600,"endsAt":1799200600000},{"id":"timer-2","label":{"en":"Pain","fr":"Pain","es":"Pain"},"ringing":false,"nudges":[],"totalSec":300,"checkSec":0,"stepRef":null,"state":"paused","remainingSec":90,"endsAt":null}]');

CREATE TABLE onlineRecipes (
  id TEXT PRIMARY KEY,
  fetchedAt INTEGER NOT NULL,
  readBy TEXT NOT NULL,
  summary TEXT NOT NULL,
  record TEXT NOT NULL
);
INSERT INTO onlineRecipes VALUES (
  'online-beans',
  1798700000000,
  '1.0.0',
  '{"id":"online-beans","source":"online","title":"Bean pot","shortTitle":"Bean pot","mealTypes":["lunch","dinner"],"cuisine":"italian","vibes":["light","fresh"],"effort":"easy","diets":[],"ingredientIds":[],"allIngredientsKnown":false,"contains":[],"needs":null,"imageUri":null,"totalMinutes":null}',
  '{"title":"Bean pot","tags":[],"servings":null,"instructions":"Rinse the beans.\nSimmer the beans for 20 minutes.","ingredients":[{"name":"beans","measure":"2 cups"}],"sourceId":"beans","category":"Vegetarian","area":"Italian","image":null}'
);

CREATE TABLE errorLog (id INTEGER PRIMARY KEY, loggedAt INTEGER NOT NULL, message TEXT NOT NULL);
INSERT INTO errorLog VALUES (1, 1798700000000, 'Skipped dinner record 1: title is missing');

CREATE TABLE setAside (setAsideAt INTEGER NOT NULL, place TEXT NOT NULL, value TEXT);

CREATE TABLE recipeFetches (mealType TEXT PRIMARY KEY, askedAt INTEGER NOT NULL, digest TEXT) WITHOUT ROWID;
INSERT INTO recipeFetches VALUES ('dinner', 1798700000000, 'an earlier reply');

CREATE TRIGGER recipeStored BEFORE INSERT ON onlineRecipes WHEN NOT EXISTS (
  SELECT 1 FROM onlineRecipes WHERE id = NEW.id AND record = NEW.record AND summary = NEW.summary
)
BEGIN UPDATE recipeFetches SET digest = NULL WHERE digest NOTNULL AND instr(NEW.summary, '"' || mealType || '"'); END;
CREATE TRIGGER recipeChanged AFTER UPDATE ON onlineRecipes
BEGIN UPDATE recipeFetches SET digest = NULL WHERE digest NOTNULL; END;
CREATE TRIGGER recipeRemoved AFTER DELETE ON onlineRecipes
BEGIN UPDATE recipeFetches SET digest = NULL WHERE digest NOTNULL; END;
