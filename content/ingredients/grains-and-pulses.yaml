rice: {kind: plant, en: long-grain rice, fr: riz long (m), es: arroz largo (m), cup: 185, aka: [rice, white rice, brown rice]}
basmati-rice: {kind: plant, en: basmati rice, fr: riz basmati (m), es: arroz basmati (m), cup: 185}
jasmine-rice: {kind: plant, en: jasmine rice, fr: riz thaï (m), es: arroz jazmín (m), cup: 185}
short-grain-rice: {kind: plant, en: short-grain rice, fr: riz rond (m), es: arroz redondo (m), cup: 200, aka: [sushi rice, paella rice, pudding rice]}
risotto-rice: {kind: plant, en: risotto rice, fr: riz à risotto (m), es: arroz arborio (m), cup: 200, aka: [arborio rice]}
cooked-rice: {kind: plant, en: cooked rice, fr: riz cuit (m), es: arroz cocido (m), cup: 160}
couscous: {kind: plant, en: couscous, fr: semoule de couscous (f), es: cuscús (m), cup: 175}
bulgur: {kind: plant, en: bulgur, fr: boulgour (m), es: bulgur (m), cup: 160, aka: [bulgur wheat]}
quinoa: {kind: plant, en: quinoa, fr: quinoa (m), es: quinoa (f), cup: 175}
polenta: {kind: plant, en: polenta, fr: polenta (f), es: polenta (f), cup: 160, aka: [cornmeal]}
oats: {kind: plant, en: rolled oats, fr: flocons d'avoine (mp), es: copos de avena (mp), cup: 90, aka: [oats, porridge oats, oatmeal]}
spaghetti: {kind: plant, en: spaghetti, fr: spaghettis (mp), es: espaguetis (mp), aka: [linguine, linguine pasta]}
penne: {kind: plant, en: penne, fr: pennes (fp), es: plumas (fp), aka: [penne rigate, rigatoni, fusilli, farfalle, bowtie pasta]}
macaroni: {kind: plant, en: macaroni, fr: macaronis (mp), es: macarrones (mp)}
small-pasta: {kind: plant, en: small pasta shapes, fr: petites pâtes (fp), es: pasta pequeña (f)}
orzo: {kind: plant, en: orzo, fr: orzo (m), es: pasta orzo (f), cup: 180}
tagliatelle: {kind: animal, en: egg tagliatelle, fr: tagliatelles aux œufs (fp), es: tallarines al huevo (mp), aka: [tagliatelle, fettuccine]}
egg-noodles: {kind: animal, en: egg noodles, fr: nouilles aux œufs (fp), es: fideos al huevo (mp)}
rice-noodles: {kind: plant, en: flat rice noodles, fr: nouilles de riz plates (fp), es: tallarines de arroz (mp), aka: [rice noodles, rice stick noodles]}
rice-vermicelli: {kind: plant, en: rice vermicelli, fr: vermicelles de riz (mp), es: fideos finos de arroz (mp), aka: [vermicelli rice noodles]}
soba: {kind: plant, en: soba noodles, fr: nouilles soba (fp), es: fideos soba (mp)}
udon: {kind: plant, en: precooked udon noodles, fr: nouilles udon précuites (fp), es: fideos udon precocidos (mp), aka: [udon noodles]}
bread-slice: {kind: plant, en: bread slice/bread slices, fr: tranche de pain/tranches de pain (f), es: rebanada de pan/rebanadas de pan (f)}
country-bread: {kind: plant, en: country bread, fr: pain de campagne (m), es: pan de hogaza (m), aka: [bread, crusty bread, white bread, stale bread, wholegrain bread, ciabatta, sourdough]}
baguette: {kind: plant, en: baguette/baguettes, fr: baguette/baguettes (f), es: barra de pan/barras de pan (f)}
pita: {kind: plant, en: pita/pitas, fr: pain pita/pains pita (m), es: pan de pita/panes de pita (m), aka: [pita bread, pitta, pitta bread]}
burger-bun: {kind: animal, en: burger bun/burger buns, fr: pain à burger/pains à burger (m), es: pan de hamburguesa/panes de hamburguesa (m), aka: [bun, hamburger bun, sesame seed burger bun, bread roll]}
flour-tortilla: {kind: plant, en: flour tortilla/flour tortillas, fr: tortilla de blé/tortillas de blé (f), es: tortilla de trigo/tortillas de trigo (f)}
corn-tortilla: {kind: plant, en: corn tortilla/corn tortillas, fr: tortilla de maïs/tortillas de maïs (f), es: tortilla de maíz/tortillas de maíz (f)}
tortilla-chips: {kind: plant, en: tortilla chips, fr: chips de maïs (fp), es: totopos (mp)}
breadcrumbs: {kind: plant, en: dry breadcrumbs, fr: chapelure (f), es: pan rallado (m), cup: 110, aka: [breadcrumbs, bread crumbs]}
panko: {kind: plant, en: panko, fr: panko (m), es: panko (m), cup: 60, aka: [panko breadcrumbs]}
chickpeas: {kind: plant, en: drained canned chickpeas, fr: pois chiches en conserve égouttés (mp), es: garbanzos cocidos escurridos (mp), cup: 165, aka: [chickpeas, garbanzo beans]}
black-beans: {kind: plant, en: drained canned black beans, fr: haricots noirs en conserve égouttés (mp), es: frijoles negros cocidos escurridos (mp), cup: 170, elide: false, aka: [black beans]}
white-beans: {kind: plant, en: drained canned white beans, fr: haricots blancs en conserve égouttés (mp), es: alubias blancas cocidas escurridas (fp), cup: 175, elide: false, aka: [white beans, cannellini beans, butter beans, haricot beans, navy beans]}
kidney-beans: {kind: plant, en: drained canned kidney beans, fr: haricots rouges en conserve égouttés (mp), es: alubias rojas cocidas escurridas (fp), cup: 175, elide: false, aka: [kidney beans, red kidney beans, pinto beans, borlotti beans]}
red-lentils: {kind: plant, en: red lentils, fr: lentilles corail (fp), es: lentejas rojas (fp), cup: 190}
green-lentils: {kind: plant, en: green lentils, fr: lentilles vertes (fp), es: lentejas verdinas (fp), cup: 200, aka: [lentils, brown lentils, French lentils, Puy lentils]}
firm-tofu: {kind: plant, en: firm tofu, fr: tofu ferme (m), es: tofu firme (m), aka: [tofu]}
silken-tofu: {kind: plant, en: silken tofu, fr: tofu soyeux (m), es: tofu sedoso (m)}
