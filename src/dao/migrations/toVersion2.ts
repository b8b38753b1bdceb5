// Version 1 held one cook, and a copy of its cook in each timer. What is damaged passes through
// as it is, for the reader to set aside.

const SOUND_TIMERS = `
  SELECT item.key AS position, item.value, item.type
  FROM kitchen, json_each(iif(json_valid(kitchen.value), kitchen.value, '[]')) AS item
  WHERE kitchen.key = 'timers'`;

const OLD_COOKS = `
  SELECT value AS cook, -1 AS position FROM kitchen
  WHERE key = 'cook' AND iif(json_valid(value), json_type(value), '') = 'object'
  UNION ALL
  SELECT json_set(value -> '$.stepRef.cook', '$.step', value ->> '$.stepRef.step',
                  '$.ticked', json('[]'), '$.updatedAt', unixepoch() * 1000), position
  FROM (${SOUND_TIMERS})
  WHERE iif(type = 'object', json_type(value, '$.stepRef.cook'), '') = 'object'`;

const COOKS = `
  INSERT OR REPLACE INTO kitchen
  SELECT 'cooks', json_group_array(json_set(cook,
    '$.autoRead', json(iif(EXISTS (SELECT 1 FROM settings WHERE key = 'autoRead' AND value = 'true'), 'true', 'false')),
    '$.stage', CASE
      WHEN cook ->> 'id' IN (SELECT id FROM mealLogs) THEN 'finished'
      WHEN position < 0 THEN 'cooking' ELSE 'discarded' END,
    '$.record', json((SELECT record FROM onlineRecipes WHERE id = cook ->> 'recipeId' AND json_valid(record)))))
  FROM (SELECT cook, min(position) AS position FROM (${OLD_COOKS}) GROUP BY cook ->> 'id');

  INSERT INTO setAside SELECT unixepoch() * 1000, 'kitchen cook', value FROM kitchen
  WHERE key = 'cook' AND iif(json_valid(value), json_type(value), '') NOT IN ('object', 'null');
  INSERT INTO errorLog (loggedAt, message) SELECT setAsideAt, 'A damaged value was set aside: ' || place FROM setAside;
  DELETE FROM kitchen WHERE key = 'cook';`;

const TIMERS = `
  UPDATE kitchen SET value = (
    SELECT json_group_array(json(iif(type != 'object', json_quote(value), json_set(value,
      '$.label', json_object('en', value ->> 'label', 'fr', value ->> 'label', 'es', value ->> 'label'),
      '$.ringing', json('false'),
      '$.nudges', json('[]'),
      '$.stepRef', json(iif(value ->> 'stepRef' IS NULL, NULL, json_object(
        'cookId', value ->> '$.stepRef.cook.id',
        'step', value ->> '$.stepRef.step',
        'chip', value ->> '$.stepRef.chip')))))))
    FROM (${SOUND_TIMERS}))
  WHERE key = 'timers' AND iif(json_valid(value), json_type(value), '') = 'array';`;

// Until a summary is derived again, none of its ingredients counts as known to fit a household.
const SUMMARIES = `
  UPDATE onlineRecipes SET readBy = '', summary = json_set(json_remove(summary, '$.picture'),
    '$.ingredientIds', json('[]'), '$.allIngredientsKnown', json('false'),
    '$.contains', json('[]'), '$.needs', NULL)
  WHERE json_valid(summary);`;

export const TO_VERSION_2 = `
  CREATE TABLE setAside (setAsideAt INTEGER NOT NULL, place TEXT NOT NULL, value TEXT);
  CREATE TABLE recipeFetches (mealType TEXT PRIMARY KEY, askedAt INTEGER NOT NULL) WITHOUT ROWID;
  ${COOKS} ${TIMERS} ${SUMMARIES}`;
