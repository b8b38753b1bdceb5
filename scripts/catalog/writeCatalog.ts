import {lazyRequireModule, writeGenerated} from '../generatedFiles';
import type {Catalog} from './compileCatalog';

export const writeCatalog = ({recipes, lexicon}: Catalog): void => {
  writeGenerated('lexicon.json', JSON.stringify(lexicon));
  writeGenerated('catalogIndex.json', JSON.stringify(recipes.map(({entry}) => entry)));
  for (const {entry, body} of recipes) {
    writeGenerated(`recipes/${entry.id}.json`, JSON.stringify(body));
  }
  writeGenerated(
    'catalogBodies.ts',
    lazyRequireModule(
      {
        name: 'catalogBodies',
        type: 'CatalogBody',
        imports: "import type {CatalogBody} from '../src/domain/recipes/catalogTypes';",
      },
      recipes.map(({entry: {id}}) => [id, `./recipes/${id}.json`]),
    ),
  );
};
