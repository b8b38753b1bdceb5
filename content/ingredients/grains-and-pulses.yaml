bagel: {kind: animal, en: bagel/bagels, fr: bagel/bagels (m), es: bagel/bagels (m)}
baguette: {kind: plant, en: baguette/baguettes, fr: baguette/baguettes (f), es: barra de pan/barras de pan (f)}
basmati-rice: {kind: plant, en: basmati rice, fr: riz basmati (m), es: arroz basmati (m), cup: 185}
black-beans: {kind: plant, en: drained canned black beans, fr: haricots noirs en conserve égouttés (mp), es: frijoles negros cocidos escurridos (mp), cup: 170, elide: false, aka: [black beans]}
bread-slice: {kind: plant, en: bread slice/bread slices, fr: tranche de pain/tranches de pain (f), es: rebanada de pan/rebanadas de pan (f)}
breadcrumbs: {kind: plant, en: dry breadcrumbs, fr: chapelure (f), es: pan rallado (m), cup: 110, aka: [breadcrumbs, bread crumbs]}
brown-lentils: {kind: plant, en: brown lentils, fr: lentilles blondes (fp), es: lentejas pardinas (fp), cup: 195}
bulgur: {kind: plant, en: bulgur, fr: boulgour (m), es: bulgur (m), cup: 160, aka: [bulgur wheat]}
burger-bun: {kind: animal, en: burger bun/burger buns, fr: pain à burger/pains à burger (m), es: pan de hamburguesa/panes de hamburguesa (m), aka: [bun, hamburger bun, sesame seed burger bun, bread roll]}
canned-fava-beans: {kind: plant, en: drained canned fava beans, fr: fèves en conserve égouttées (fp), es: habas cocidas escurridas (fp), cup: 170}
chickpeas: {kind: plant, en: drained canned chickpeas, fr: pois chiches en conserve égouttés (mp), es: garbanzos cocidos escurridos (mp), cup: 165, aka: [chickpeas, garbanzo beans]}
cooked-rice: {kind: plant, en: cooked rice, fr: riz cuit (m), es: arroz cocido (m), cup: 160}
corn-tortilla: {kind: plant, en: corn tortilla/corn tortillas, fr: tortilla de maïs/tortillas de maïs (f), es: tortilla de maíz/tortillas de maíz (f)}
country-bread: {kind: plant, en: country bread, fr: pain de campagne (m), es: pan de hogaza (m), aka: [bread, crusty bread, white bread, stale bread, wholegrain bread, ciabatta, sourdough]}
couscous: {kind: plant, en: couscous, fr: semoule de couscous (f), es: cuscús (m), cup: 175}
dried-black-beans: {kind: plant, en: dried black beans, fr: haricots noirs secs (mp), es: frijoles negros secos (mp), cup: 195, elide: false}
dried-chickpeas: {kind: plant, en: dried chickpeas, fr: pois chiches secs (mp), es: garbanzos secos (mp), cup: 200}
dried-large-white-beans: {kind: plant, en: dried large white beans, fr: gros haricots blancs secs (mp), es: alubias secas de fabada (fp), cup: 180}
egg-noodles: {kind: animal, en: egg noodles, fr: nouilles aux œufs (fp), es: fideos al huevo (mp)}
english-muffin: {kind: animal, en: English muffin/English muffins, fr: muffin anglais/muffins anglais (m), es: muffin inglés/muffins ingleses (m)}
firm-tofu: {kind: plant, en: firm tofu, fr: tofu ferme (m), es: tofu firme (m), aka: [tofu]}
flattened-rice: {kind: plant, en: thick flattened rice, fr: flocons de riz épais (mp), es: copos de arroz gruesos (mp), cup: 85}
flour-tortilla: {kind: plant, en: flour tortilla/flour tortillas, fr: tortilla de blé/tortillas de blé (f), es: tortilla de trigo/tortillas de trigo (f)}
glutinous-rice: {kind: plant, en: Thai sticky rice, fr: riz gluant (m), es: arroz glutinoso (m), cup: 190}
gnocchi: {kind: animal, en: potato gnocchi, fr: gnocchis de pomme de terre (mp), es: ñoquis de patata (mp), aka: [gnocchi]}
green-lentils: {kind: plant, en: green lentils, fr: lentilles vertes (fp), es: lentejas verdes (fp), cup: 200, aka: [lentils, French lentils, Puy lentils]}
gyoza-wrapper: {kind: animal, en: gyoza wrapper/gyoza wrappers, fr: feuille à gyoza/feuilles à gyoza (f), es: oblea para gyozas/obleas para gyozas (f)}
hominy: {kind: plant, en: drained canned hominy, fr: maïs à pozole en conserve égoutté (m), es: maíz pozolero cocido escurrido (m), cup: 165}
jasmine-rice: {kind: plant, en: jasmine rice, fr: riz thaï (m), es: arroz jazmín (m), cup: 185}
kidney-beans: {kind: plant, en: drained canned kidney beans, fr: haricots rouges en conserve égouttés (mp), es: alubias rojas cocidas escurridas (fp), cup: 175, elide: false, aka: [kidney beans, red kidney beans, pinto beans, borlotti beans]}
korean-rice-cakes: {kind: plant, en: Korean rice cakes, fr: gâteaux de riz coréens (mp), es: pastelitos de arroz coreanos (mp)}
lasagna-sheets: {kind: animal, en: no-boil egg lasagna sheets, fr: lasagnes aux œufs sans précuisson (fp), es: placas de lasaña al huevo precocidas (fp), aka: [lasagna sheets, lasagne sheets]}
macaroni: {kind: plant, en: macaroni, fr: macaronis (mp), es: macarrones (mp)}
oats: {kind: plant, en: rolled oats, fr: flocons d'avoine (mp), es: copos de avena (mp), cup: 90, aka: [oats, porridge oats, oatmeal]}
orzo: {kind: plant, en: orzo, fr: orzo (m), es: pasta orzo (f), cup: 180}
panko: {kind: plant, en: panko, fr: panko (m), es: panko (m), cup: 60, aka: [panko breadcrumbs]}
pearl-barley: {kind: plant, en: pearl barley, fr: orge perlé (m), es: cebada perlada (f), cup: 200}
penne: {kind: plant, en: penne, fr: pennes (fp), es: plumas (fp), aka: [penne rigate, rigatoni, fusilli, farfalle, bowtie pasta]}
pita: {kind: plant, en: pita/pitas, fr: pain pita/pains pita (m), es: pan de pita/panes de pita (m), aka: [pita bread, pitta, pitta bread]}
polenta: {kind: plant, en: polenta, fr: polenta (f), es: polenta (f), cup: 160, aka: [cornmeal]}
popcorn-kernels: {kind: plant, en: popcorn kernels, fr: maïs à pop-corn (m), es: maíz para palomitas (m), cup: 200}
purple-corn: {kind: plant, en: dried purple corn on the cob, fr: maïs violet séché en épis (m), es: maíz morado seco en mazorca (m)}
quinoa: {kind: plant, en: quinoa, fr: quinoa (m), es: quinoa (f), cup: 175}
ramen-noodles: {kind: animal, en: dried ramen noodles, fr: nouilles à ramen sèches (fp), es: fideos de ramen secos (mp)}
red-lentils: {kind: plant, en: red lentils, fr: lentilles corail (fp), es: lentejas rojas (fp), cup: 190}
rice: {kind: plant, en: long-grain rice, fr: riz long (m), es: arroz largo (m), cup: 185, aka: [rice, white rice, brown rice]}
rice-noodles: {kind: plant, en: flat rice noodles, fr: nouilles de riz plates (fp), es: tallarines de arroz (mp), aka: [rice noodles, rice stick noodles]}
rice-paper: {kind: plant, en: rice paper wrapper/rice paper wrappers, fr: galette de riz/galettes de riz (f), es: oblea de arroz/obleas de arroz (f)}
rice-vermicelli: {kind: plant, en: rice vermicelli, fr: vermicelles de riz (mp), es: fideos finos de arroz (mp), aka: [vermicelli rice noodles]}
risotto-rice: {kind: plant, en: risotto rice, fr: riz à risotto (m), es: arroz arborio (m), cup: 200, aka: [arborio rice]}
sandwich-roll: {kind: animal, en: sandwich roll/sandwich rolls, fr: petit pain/petits pains (m), es: panecillo/panecillos (m)}
semolina: {kind: plant, en: fine semolina, fr: semoule fine (f), es: sémola fina (f), cup: 170, aka: [semolina]}
short-grain-rice: {kind: plant, en: short-grain rice, fr: riz rond (m), es: arroz redondo (m), cup: 200, aka: [sushi rice, paella rice, pudding rice]}
silken-tofu: {kind: plant, en: silken tofu, fr: tofu soyeux (m), es: tofu sedoso (m)}
small-pasta: {kind: plant, en: small pasta shapes, fr: petites pâtes (fp), es: pasta pequeña (f)}
soba: {kind: plant, en: soba noodles, fr: nouilles soba (fp), es: fideos soba (mp)}
spaghetti: {kind: plant, en: spaghetti, fr: spaghettis (mp), es: espaguetis (mp), aka: [linguine, linguine pasta]}
tagliatelle: {kind: animal, en: egg tagliatelle, fr: tagliatelles aux œufs (fp), es: tallarines al huevo (mp), aka: [tagliatelle, fettuccine]}
tortilla-chips: {kind: plant, en: tortilla chips, fr: chips de maïs (fp), es: totopos (mp)}
udon: {kind: plant, en: precooked udon noodles, fr: nouilles udon précuites (fp), es: fideos udon precocidos (mp), aka: [udon noodles]}
white-beans: {kind: plant, en: drained canned white beans, fr: haricots blancs en conserve égouttés (mp), es: alubias blancas cocidas escurridas (fp), cup: 175, elide: false, aka: [white beans, cannellini beans, butter beans, haricot beans, navy beans]}
