popcorn-kernels: {kind: plant, en: popcorn kernels, fr: maïs à pop-corn (m), es: maíz para palomitas (m), cup: 200}
camembert: {kind: animal, en: Camembert, fr: camembert (m), es: queso camembert (m)}
blue-cheese: {kind: animal, en: blue cheese, fr: fromage bleu (m), es: queso azul (m), cup: 135}
edamame-pods: {kind: plant, en: edamame in the pod, fr: edamames en cosse (mp), es: edamame con vaina (m)}
korean-rice-cakes: {kind: plant, en: Korean rice cakes, fr: gâteaux de riz coréens (mp), es: pastelitos de arroz coreanos (mp)}
tapioca-starch: {kind: plant, en: tapioca starch, fr: fécule de tapioca (f), es: almidón de yuca (m), cup: 120}
chicken-wing: {kind: meat, en: chicken wing/chicken wings, fr: aile de poulet/ailes de poulet (f), es: alita de pollo/alitas de pollo (f)}
flaky-salt: {kind: plant, en: flaky salt, fr: fleur de sel (f), es: sal en escamas (f)}
dried-chickpeas: {kind: plant, en: dried chickpeas, fr: pois chiches secs (mp), es: garbanzos secos (mp), cup: 200}
gyoza-wrapper: {kind: plant, en: gyoza wrapper/gyoza wrappers, fr: feuille à gyoza/feuilles à gyoza (f), es: oblea para gyozas/obleas para gyozas (f)}
corn-husk: {kind: plant, en: dried corn husk/dried corn husks, fr: feuille de maïs séchée/feuilles de maïs séchées (f), es: hoja de maíz seca/hojas de maíz secas (f)}
lard: {kind: meat, en: lard, fr: saindoux (m), es: manteca de cerdo (f), cup: 205}
masa-harina: {kind: plant, en: masa harina, fr: masa harina (f), es: harina de maíz nixtamalizado (f), cup: 115}
hominy: {kind: plant, en: drained canned hominy, fr: maïs à pozole en conserve égoutté (m), es: maíz pozolero cocido escurrido (m), cup: 165}
ramen-noodles: {kind: plant, en: dried ramen noodles, fr: nouilles à ramen sèches (fp), es: fideos de ramen secos (mp)}
wasabi: {kind: plant, en: wasabi, fr: wasabi (m), es: wasabi (m)}
