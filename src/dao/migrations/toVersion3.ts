// A digest says that the cache holds all of that reply. Whatever changes the cache takes it back:
// another meal type's reply, one that was cut short, a restored backup, or a row set aside.

const FORGET_DIGESTS = 'UPDATE recipeFetches SET digest = NULL WHERE digest NOTNULL';

export const TO_VERSION_3 = `
  ALTER TABLE recipeFetches ADD COLUMN digest TEXT;
  CREATE TRIGGER recipeStored BEFORE INSERT ON onlineRecipes WHEN NOT EXISTS (
    SELECT 1 FROM onlineRecipes WHERE id = NEW.id AND record = NEW.record AND summary = NEW.summary
  ) BEGIN ${FORGET_DIGESTS} AND instr(NEW.summary, '"' || mealType || '"'); END;
  CREATE TRIGGER recipeChanged AFTER UPDATE ON onlineRecipes BEGIN ${FORGET_DIGESTS}; END;
  CREATE TRIGGER recipeRemoved AFTER DELETE ON onlineRecipes BEGIN ${FORGET_DIGESTS}; END;`;
