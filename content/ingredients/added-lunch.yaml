wakame: {kind: plant, en: dried wakame, fr: wakamé séché (m), es: alga wakame seca (f)}
kombu: {kind: plant, en: dried kombu, fr: kombu séché (m), es: alga kombu seca (f)}
emmental: {kind: meat, en: Emmental, fr: emmental (m), es: queso emmental (m), cup: 110}
yellow-mustard: {kind: plant, en: yellow mustard, fr: moutarde douce (f), es: mostaza americana (f)}
dill-pickle: {kind: plant, en: dill pickle/dill pickles, fr: gros cornichon/gros cornichons (m), es: pepinillo grande/pepinillos grandes (m)}
sandwich-roll: {kind: plant, en: sandwich roll/sandwich rolls, fr: petit pain/petits pains (m), es: panecillo/panecillos (m)}
goat-cheese-log: {kind: animal, en: goat cheese log, fr: bûche de chèvre (f), es: rulo de cabra (m)}
rice-paper: {kind: plant, en: rice paper wrapper/rice paper wrappers, fr: galette de riz/galettes de riz (f), es: oblea de arroz/obleas de arroz (f)}
arepa-flour: {kind: plant, en: precooked cornmeal for arepas, fr: farine de maïs précuite (f), es: harina de maíz precocida (f), cup: 150}
aji-amarillo-paste: {kind: plant, en: ají amarillo paste, fr: pâte d'ají amarillo (f), es: pasta de ají amarillo (f)}
ancho-chili: {kind: plant, en: dried ancho chili/dried ancho chilies, fr: piment ancho séché/piments ancho séchés (m), es: chile ancho seco/chiles anchos secos (m)}
beet: {kind: plant, en: raw beet/raw beets, fr: betterave crue/betteraves crues (f), es: remolacha cruda/remolachas crudas (f)}
brown-lentils: {kind: plant, en: brown lentils, fr: lentilles blondes (fp), es: lentejas pardinas (fp), cup: 195}
bonito-flakes: {kind: fish, en: bonito flakes, fr: flocons de bonite séchée (mp), es: copos de bonito seco (mp)}
