bagel: {kind: animal, contains: [egg, dairy, gluten, sesame, soy], from: [egg, sesame-seeds, flour], en: bagel/bagels, fr: bagel/bagels (m), es: bagel/bagels (m), whole: true}
baguette: {kind: plant, contains: [gluten], from: [flour], en: baguette/baguettes, fr: baguette/baguettes (f), es: barra de pan/barras de pan (f)}
basmati-rice: {kind: plant, contains: [], from: [rice], en: basmati rice, fr: riz basmati (m), es: arroz basmati (m), cup: 185, scooped: true}
black-beans: {kind: plant, contains: [], en: drained canned black beans, fr: haricots noirs en conserve égouttés (mp), es: frijoles negros cocidos escurridos (mp), cup: 170, elide: false, aka: [black beans]}
bread-slice: {kind: plant, contains: [gluten, soy, dairy], from: [flour], en: bread slice/bread slices, fr: tranche de pain/tranches de pain (f), es: rebanada de pan/rebanadas de pan (f), whole: true}
breadcrumbs: {kind: plant, contains: [gluten, soy, dairy, sesame], from: [flour], en: dry breadcrumbs, fr: chapelure (f), es: pan rallado (m), cup: 110, scooped: true, aka: [breadcrumbs, bread crumbs]}
brown-lentils: {kind: plant, contains: [], from: [green-lentils], en: brown lentils, fr: lentilles blondes (fp), es: lentejas pardinas (fp), cup: 195, scooped: true}
bulgur: {kind: plant, contains: [gluten], en: bulgur, fr: boulgour (m), es: bulgur (m), cup: 160, scooped: true, aka: [bulgur wheat]}
burger-bun: {kind: animal, contains: [egg, dairy, gluten, sesame, soy], from: [egg, sesame-seeds, flour], en: burger bun/burger buns, fr: pain à burger/pains à burger (m), es: pan de hamburguesa/panes de hamburguesa (m), whole: true, aka: [bun, hamburger bun, sesame seed burger bun, bread roll]}
canned-fava-beans: {kind: plant, contains: [], en: drained canned brown fava beans, fr: fèves brunes cuites égouttées (fp), es: habas secas cocidas y escurridas (fp), cup: 170}
chickpeas: {kind: plant, contains: [], en: drained canned chickpeas, fr: pois chiches en conserve égouttés (mp), es: garbanzos cocidos escurridos (mp), cup: 165, aka: [chickpeas, garbanzo beans]}
cooked-rice: {kind: plant, contains: [], from: [rice], en: cooked rice, fr: riz cuit (m), es: arroz cocido (m), cup: 160, scooped: true}
corn-tortilla: {kind: plant, contains: [], from: [corn], en: corn tortilla/corn tortillas, fr: tortilla de maïs/tortillas de maïs (f), es: tortilla de maíz/tortillas de maíz (f), whole: true}
country-bread: {kind: plant, contains: [gluten], from: [flour], en: country bread, fr: pain de campagne (m), es: pan de hogaza (m), aka: [bread, crusty bread, white bread, stale bread, wholegrain bread, ciabatta, sourdough]}
couscous: {kind: plant, contains: [gluten], from: [flour, semolina], en: couscous, fr: semoule de couscous (f), es: cuscús (m), cup: 175, scooped: true}
dried-black-beans: {kind: plant, contains: [], from: [black-beans], en: dried black beans, fr: haricots noirs secs (mp), es: frijoles negros secos (mp), cup: 195, scooped: true, elide: false}
dried-chickpeas: {kind: plant, contains: [], from: [chickpeas], en: dried chickpeas, fr: pois chiches secs (mp), es: garbanzos secos (mp), cup: 200, scooped: true}
dried-large-white-beans: {kind: plant, contains: [], from: [white-beans], en: dried large white beans, fr: gros haricots blancs secs (mp), es: alubias secas de fabada (fp), cup: 180, scooped: true}
egg-noodles: {kind: animal, contains: [egg, gluten], from: [egg, flour], en: egg noodles, fr: nouilles aux œufs (fp), es: fideos al huevo (mp)}
english-muffin: {kind: animal, contains: [dairy, gluten, soy], from: [flour, milk], en: English muffin/English muffins, fr: muffin anglais/muffins anglais (m), es: muffin inglés/muffins ingleses (m), whole: true}
firm-tofu: {kind: plant, contains: [soy], en: firm tofu, fr: tofu ferme (m), es: tofu firme (m), aka: [tofu]}
flattened-rice: {kind: plant, contains: [], from: [rice], en: thick flattened rice, fr: flocons de riz épais (mp), es: copos de arroz gruesos (mp), cup: 85, scooped: true}
flour-tortilla: {kind: plant, contains: [gluten], from: [flour], en: flour tortilla/flour tortillas, fr: tortilla de blé/tortillas de blé (f), es: tortilla de trigo/tortillas de trigo (f), whole: true}
glutinous-rice: {kind: plant, contains: [], from: [rice], en: Thai sticky rice, fr: riz gluant (m), es: arroz glutinoso (m), cup: 190, scooped: true, aka: [sticky rice, glutinous rice]}
gnocchi: {kind: animal, contains: [egg, dairy, gluten], from: [egg, potato, flour], en: potato gnocchi, fr: gnocchis de pomme de terre (mp), es: ñoquis de patata (mp), aka: [gnocchi]}
green-lentils: {kind: plant, contains: [], en: green lentils, fr: lentilles vertes (fp), es: lentejas verdes (fp), cup: 200, scooped: true, aka: [lentils, French lentils, Puy lentils]}
gyoza-wrapper: {kind: animal, contains: [egg, gluten], from: [egg, flour], en: gyoza wrapper/gyoza wrappers, fr: feuille à gyoza/feuilles à gyoza (f), es: oblea para gyozas/obleas para gyozas (f), whole: true}
hominy: {kind: plant, contains: [], from: [corn], en: drained canned hominy, fr: maïs à pozole en conserve égoutté (m), es: maíz pozolero cocido escurrido (m), cup: 165, aka: [hominy]}
instant-polenta: {kind: plant, contains: [], from: [corn, polenta], en: instant polenta, fr: polenta précuite (f), es: polenta instantánea (f), cup: 160, scooped: true, aka: [quick-cooking polenta]}
jasmine-rice: {kind: plant, contains: [], from: [rice], en: jasmine rice, fr: riz thaï (m), es: arroz jazmín (m), cup: 185, scooped: true}
kidney-beans: {kind: plant, contains: [], en: drained canned kidney beans, fr: haricots rouges en conserve égouttés (mp), es: alubias rojas cocidas escurridas (fp), cup: 175, elide: false, aka: [kidney beans, red kidney beans, pinto beans, borlotti beans]}
korean-rice-cakes: {kind: plant, contains: [gluten], from: [rice], en: Korean rice cakes, fr: gâteaux de riz coréens (mp), es: pastelitos de arroz coreanos (mp)}
lasagna-sheets: {kind: animal, contains: [egg, gluten], from: [egg, flour], en: no-boil egg lasagna sheets, fr: lasagnes aux œufs sans précuisson (fp), es: placas de lasaña al huevo precocidas (fp), aka: [lasagna sheets, lasagne sheets]}
macaroni: {kind: plant, contains: [gluten], from: [flour], en: macaroni, fr: macaronis (mp), es: macarrones (mp), aka: [elbow macaroni]}
oats: {kind: plant, contains: [gluten], en: rolled oats, fr: flocons d'avoine (mp), es: copos de avena (mp), cup: 90, scooped: true, aka: [oats, porridge oats, oatmeal]}
orzo: {kind: plant, contains: [gluten], from: [flour], en: orzo, fr: orzo (m), es: pasta orzo (f), cup: 180}
panko: {kind: plant, contains: [gluten, soy], from: [breadcrumbs, flour], en: panko, fr: panko (m), es: panko (m), cup: 60, scooped: true, aka: [panko breadcrumbs]}
pearl-barley: {kind: plant, contains: [gluten], en: pearl barley, fr: orge perlé (m), es: cebada perlada (f), cup: 200, scooped: true}
penne: {kind: plant, contains: [gluten], from: [flour], en: penne, fr: pennes (fp), es: plumas (fp), aka: [penne rigate, rigatoni, fusilli, farfalle, bowtie pasta]}
pita: {kind: plant, contains: [gluten], from: [flour], en: pita/pitas, fr: pain pita/pains pita (m), es: pan de pita/panes de pita (m), whole: true, aka: [pita bread, pitta, pitta bread]}
polenta: {kind: plant, contains: [], from: [corn], en: polenta, fr: polenta (f), es: polenta (f), cup: 160, scooped: true, aka: [cornmeal]}
popcorn-kernels: {kind: plant, contains: [], from: [corn], en: popcorn kernels, fr: maïs à pop-corn (m), es: maíz para palomitas (m), cup: 200, scooped: true}
purple-corn: {kind: plant, contains: [], from: [corn], en: dried purple corn on the cob, fr: maïs violet séché en épis (m), es: maíz morado seco en mazorca (m)}
quinoa: {kind: plant, contains: [], en: quinoa, fr: quinoa (m), es: quinoa (f), cup: 175, scooped: true}
ramen-noodles: {kind: animal, contains: [egg, gluten], from: [egg, flour], en: dried ramen noodles, fr: nouilles à ramen sèches (fp), es: fideos de ramen secos (mp), aka: [ramen noodles]}
red-lentils: {kind: plant, contains: [], from: [green-lentils], en: red lentils, fr: lentilles corail (fp), es: lentejas rojas (fp), cup: 190, scooped: true}
rice: {kind: plant, contains: [], en: long-grain rice, fr: riz long (m), es: arroz largo (m), cup: 185, scooped: true, aka: [rice, white rice, brown rice]}
rice-noodles: {kind: plant, contains: [], from: [rice], en: flat rice noodles, fr: nouilles de riz plates (fp), es: tallarines de arroz (mp), aka: [rice noodles, rice stick noodles]}
rice-paper: {kind: plant, contains: [], from: [rice], en: rice paper wrapper/rice paper wrappers, fr: galette de riz/galettes de riz (f), es: oblea de arroz/obleas de arroz (f), whole: true, aka: [rice paper]}
rice-vermicelli: {kind: plant, contains: [], from: [rice], en: rice vermicelli, fr: vermicelles de riz (mp), es: fideos finos de arroz (mp), aka: [vermicelli rice noodles]}
risotto-rice: {kind: plant, contains: [], from: [rice], en: risotto rice, fr: riz à risotto (m), es: arroz arborio (m), cup: 200, scooped: true, aka: [arborio rice]}
sandwich-roll: {kind: animal, contains: [egg, dairy, gluten, sesame, soy], from: [egg, sesame-seeds, flour], en: sandwich roll/sandwich rolls, fr: petit pain/petits pains (m), es: panecillo/panecillos (m), whole: true}
semolina: {kind: plant, contains: [gluten], en: fine semolina, fr: semoule fine (f), es: sémola fina (f), cup: 170, scooped: true, aka: [semolina]}
short-grain-rice: {kind: plant, contains: [], from: [rice], en: short-grain rice, fr: riz rond (m), es: arroz redondo (m), cup: 200, scooped: true, aka: [sushi rice, paella rice, pudding rice]}
silken-tofu: {kind: plant, contains: [soy], from: [firm-tofu], en: silken tofu, fr: tofu soyeux (m), es: tofu sedoso (m)}
small-pasta: {kind: plant, contains: [gluten], from: [flour], en: small pasta shapes, fr: petites pâtes (fp), es: pasta pequeña (f)}
soba: {kind: plant, contains: [gluten], from: [buckwheat-flour, flour], en: soba noodles, fr: nouilles soba (fp), es: fideos soba (mp), aka: [buckwheat noodles]}
spaghetti: {kind: plant, contains: [gluten], from: [flour], en: spaghetti, fr: spaghettis (mp), es: espaguetis (mp), aka: [linguine, linguine pasta]}
tagliatelle: {kind: animal, contains: [egg, gluten], from: [egg, flour], en: egg tagliatelle, fr: tagliatelles aux œufs (fp), es: tallarines al huevo (mp), aka: [tagliatelle, fettuccine]}
tortilla-chips: {kind: plant, contains: [], from: [corn], en: tortilla chips, fr: chips de maïs (fp), es: totopos (mp)}
udon: {kind: plant, contains: [gluten], from: [flour], en: precooked udon noodles, fr: nouilles udon précuites (fp), es: fideos udon precocidos (mp), aka: [udon noodles]}
white-beans: {kind: plant, contains: [], en: drained canned white beans, fr: haricots blancs en conserve égouttés (mp), es: alubias blancas cocidas escurridas (fp), cup: 175, elide: false, aka: [white beans, cannellini beans, butter beans, haricot beans, navy beans]}
