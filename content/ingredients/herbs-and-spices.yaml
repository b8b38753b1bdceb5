allspice: {kind: plant, contains: [], en: ground allspice, fr: piment de la Jamaïque moulu (m), es: pimienta de Jamaica molida (f), cup: 95, scooped: true, aka: [allspice]}
ancho-chili: {kind: plant, contains: [chili], from: [red-chili], en: dried ancho chili/dried ancho chilies, fr: piment ancho séché/piments ancho séchés (m), es: chile ancho seco/chiles anchos secos (m)}
basil: {kind: plant, contains: [], en: basil, fr: basilic (m), es: albahaca (f), cup: 25, scooped: true, aka: [basil leaves]}
bay-leaf: {kind: plant, contains: [], en: bay leaf/bay leaves, fr: feuille de laurier/feuilles de laurier (f), es: hoja de laurel/hojas de laurel (f), whole: true}
berbere: {kind: plant, contains: [chili], from: [cardamom-pod, cinnamon, clove, coriander-seeds, garlic-clove, ginger, onion, paprika, red-chili], en: berbere, fr: berbéré (m), es: mezcla de especias berbere (f), cup: 120, scooped: true}
black-pepper: {kind: plant, contains: [], en: black pepper, fr: poivre noir (m), es: pimienta negra (f), cup: 110, scooped: true, aka: [pepper, ground black pepper, ground pepper]}
black-salt: {kind: plant, contains: [], en: kala namak black salt, fr: sel noir kala namak (m), es: sal negra kala namak (f), cup: 270, scooped: true}
caraway-seeds: {kind: plant, contains: [], en: caraway seeds, fr: graines de carvi (fp), es: semillas de alcaravea (fp), cup: 105, scooped: true}
cardamom-pod: {kind: plant, contains: [], en: cardamom pod/cardamom pods, fr: gousse de cardamome/gousses de cardamome (f), es: vaina de cardamomo/vainas de cardamomo (f), whole: true, aka: [cardamom]}
cayenne: {kind: plant, contains: [chili], from: [red-chili], en: cayenne pepper, fr: piment de Cayenne (m), es: cayena molida (f), cup: 85, scooped: true, aka: [cayenne]}
celery-salt: {kind: plant, contains: [], from: [celery-stalk], en: celery salt, fr: sel de céleri (m), es: sal de apio (f), cup: 220, scooped: true}
chili-flakes: {kind: plant, contains: [chili], from: [red-chili], en: chili flakes, fr: piment en flocons (m), es: copos de guindilla (mp), cup: 90, scooped: true, aka: [red pepper flakes, red chili flakes, pul biber, crushed red pepper]}
chili-powder: {kind: plant, contains: [chili], from: [garlic-clove, ground-cumin, paprika, red-chili, dried-oregano], en: chili powder, fr: piment en poudre (m), es: chile en polvo (m), cup: 128, scooped: true, aka: [red chili powder]}
chives: {kind: plant, contains: [], en: chives, fr: ciboulette (f), es: cebollino (m), cup: 48, scooped: true}
cilantro: {kind: plant, contains: [], en: cilantro, fr: coriandre fraîche (f), es: cilantro (m), cup: 40, scooped: true, aka: [coriander, coriander leaves, cilantro leaves, fresh coriander]}
cinnamon: {kind: plant, contains: [], en: ground cinnamon, fr: cannelle moulue (f), es: canela molida (f), cup: 125, scooped: true, aka: [cinnamon]}
cinnamon-stick: {kind: plant, contains: [], from: [cinnamon], en: cinnamon stick/cinnamon sticks, fr: bâton de cannelle/bâtons de cannelle (m), es: rama de canela/ramas de canela (f), whole: true}
clove: {kind: plant, contains: [], en: whole clove/whole cloves, fr: clou de girofle/clous de girofle (m), es: clavo de olor/clavos de olor (m), whole: true, aka: [clove]}
coarse-salt: {kind: plant, contains: [], en: coarse salt, fr: gros sel (m), es: sal gorda (f), cup: 260, scooped: true}
coriander-seeds: {kind: plant, contains: [], en: coriander seeds, fr: graines de coriandre (fp), es: semillas de cilantro (fp), cup: 80, scooped: true}
cumin-seeds: {kind: plant, contains: [], from: [ground-cumin], en: cumin seeds, fr: graines de cumin (fp), es: semillas de comino (fp), cup: 96, scooped: true}
curry-leaf: {kind: plant, contains: [], en: curry leaf/curry leaves, fr: feuille de curry/feuilles de curry (f), es: hoja de curry/hojas de curry (f), whole: true}
curry-powder: {kind: plant, contains: [chili], from: [black-pepper, coriander-seeds, dijon-mustard, garlic-clove, ginger, ground-cumin, red-chili, turmeric], en: curry powder, fr: curry en poudre (m), es: curry en polvo (m), cup: 100, scooped: true}
dill: {kind: plant, contains: [], en: dill, fr: aneth (m), es: eneldo (m), cup: 40, scooped: true}
dried-mint: {kind: plant, contains: [], from: [mint], en: dried mint, fr: menthe séchée (f), es: menta seca (f), cup: 26, scooped: true}
dried-oregano: {kind: plant, contains: [], en: dried oregano, fr: origan séché (m), es: orégano seco (m), cup: 48, scooped: true, aka: [oregano]}
dried-thyme: {kind: plant, contains: [], from: [thyme-sprig], en: dried thyme, fr: thym séché (m), es: tomillo seco (m), cup: 45, scooped: true}
espelette-pepper: {kind: plant, contains: [chili], from: [red-chili], en: Espelette pepper, fr: piment d'Espelette (m), es: pimiento de Espelette molido (m), cup: 105, scooped: true}
fennel-seeds: {kind: plant, contains: [], from: [fennel-bulb], en: fennel seeds, fr: graines de fenouil (fp), es: semillas de hinojo (fp), cup: 93, scooped: true}
five-spice: {kind: plant, contains: [], from: [cinnamon, clove, fennel-seeds, sichuan-pepper, star-anise], en: five-spice powder, fr: cinq-épices (m), es: cinco especias en polvo (fp), cup: 100, scooped: true, aka: [Chinese five-spice powder, five-spice]}
flaky-salt: {kind: plant, contains: [], en: flaky salt, fr: fleur de sel (f), es: sal en escamas (f), cup: 150, scooped: true, aka: [flaky sea salt, fleur de sel]}
garam-masala: {kind: plant, contains: [chili], from: [black-pepper, cardamom-pod, cinnamon, clove, coriander-seeds, ground-cumin, nutmeg], en: garam masala, fr: garam masala (m), es: garam masala (m), cup: 100, scooped: true}
garlic-powder: {kind: plant, contains: [], from: [garlic-clove], en: garlic powder, fr: ail en poudre (m), es: ajo en polvo (m), cup: 150, scooped: true}
ground-cardamom: {kind: plant, contains: [], from: [cardamom-pod], en: ground cardamom, fr: cardamome moulue (f), es: cardamomo molido (m), cup: 95, scooped: true}
ground-coriander: {kind: plant, contains: [], from: [coriander-seeds], en: ground coriander, fr: coriandre moulue (f), es: cilantro molido (m), cup: 85, scooped: true, aka: [coriander powder]}
ground-cumin: {kind: plant, contains: [], en: ground cumin, fr: cumin moulu (m), es: comino molido (m), cup: 100, scooped: true, aka: [cumin, cumin powder]}
ground-ginger: {kind: plant, contains: [], from: [ginger], en: ground ginger, fr: gingembre moulu (m), es: jengibre molido (m), cup: 85, scooped: true, aka: [ginger powder]}
guajillo-chili: {kind: plant, contains: [chili], from: [red-chili], en: dried guajillo chili/dried guajillo chilies, fr: piment guajillo séché/piments guajillo séchés (m), es: chile guajillo seco/chiles guajillos secos (m)}
makrut-lime-leaf: {kind: plant, contains: [], en: makrut lime leaf/makrut lime leaves, fr: feuille de combava/feuilles de combava (f), es: hoja de lima makrut/hojas de lima makrut (f), whole: true, aka: [lime leaf, kaffir lime leaf]}
marjoram: {kind: plant, contains: [], en: marjoram, fr: marjolaine (f), es: mejorana (f), cup: 27, scooped: true}
mint: {kind: plant, contains: [], en: mint, fr: menthe (f), es: menta (f), cup: 35, scooped: true, aka: [mint leaves]}
mustard-seeds: {kind: plant, contains: [], from: [dijon-mustard], en: mustard seeds, fr: graines de moutarde (fp), es: semillas de mostaza (fp), cup: 175, scooped: true}
nutmeg: {kind: plant, contains: [], en: ground nutmeg, fr: muscade moulue (f), es: nuez moscada molida (f), cup: 110, scooped: true, aka: [nutmeg]}
paprika: {kind: plant, contains: [], en: sweet paprika, fr: paprika doux (m), es: pimentón dulce (m), cup: 110, scooped: true, aka: [paprika]}
parsley: {kind: plant, contains: [], en: parsley, fr: persil (m), es: perejil (m), cup: 50, scooped: true, aka: [flat-leaf parsley]}
peppercorns: {kind: plant, contains: [], from: [black-pepper], en: black peppercorns, fr: poivre noir en grains (m), es: pimienta negra en grano (f), cup: 140, scooped: true, aka: [peppercorns]}
ras-el-hanout: {kind: plant, contains: [chili], from: [black-pepper, cardamom-pod, cinnamon, clove, coriander-seeds, ginger, ground-cumin, nutmeg, turmeric], en: ras el hanout, fr: ras el-hanout (m), es: ras el hanout (m), cup: 105, scooped: true}
rosemary-sprig: {kind: plant, contains: [], en: rosemary sprig/rosemary sprigs, fr: brin de romarin/brins de romarin (m), es: ramita de romero/ramitas de romero (f), whole: true, aka: [rosemary]}
saffron: {kind: plant, contains: [], en: saffron, fr: safran (m), es: azafrán (m), cup: 34, scooped: true, aka: [saffron threads]}
sage-leaf: {kind: plant, contains: [], en: sage leaf/sage leaves, fr: feuille de sauge/feuilles de sauge (f), es: hoja de salvia/hojas de salvia (f), whole: true, aka: [sage]}
salt: {kind: plant, contains: [], en: salt, fr: sel (m), es: sal (f), cup: 290, scooped: true, aka: [sea salt, kosher salt, table salt]}
sichuan-pepper: {kind: plant, contains: [], en: Sichuan pepper, fr: poivre du Sichuan (m), es: pimienta de Sichuan (f), cup: 70, scooped: true, aka: [Szechuan peppercorns, Sichuan peppercorns]}
smoked-paprika: {kind: plant, contains: [], from: [paprika], en: smoked paprika, fr: paprika fumé (m), es: pimentón ahumado (m), cup: 110, scooped: true, aka: [sweet smoked paprika]}
star-anise: {kind: plant, contains: [], en: star anise/star anise, fr: étoile de badiane/étoiles de badiane (f), es: anís estrellado/anises estrellados (m), whole: true}
sumac: {kind: plant, contains: [], en: sumac, fr: sumac (m), es: zumaque (m), cup: 130, scooped: true}
tarragon: {kind: plant, contains: [], en: tarragon, fr: estragon (m), es: estragón (m), cup: 40, scooped: true, aka: [tarragon leaves]}
thai-basil: {kind: plant, contains: [], from: [basil], en: Thai basil, fr: basilic thaï (m), es: albahaca tailandesa (f), cup: 25, scooped: true}
thyme-sprig: {kind: plant, contains: [], en: thyme sprig/thyme sprigs, fr: brin de thym/brins de thym (m), es: ramita de tomillo/ramitas de tomillo (f), whole: true, aka: [thyme]}
turmeric: {kind: plant, contains: [], en: ground turmeric, fr: curcuma moulu (m), es: cúrcuma molida (f), cup: 145, scooped: true, aka: [turmeric, turmeric powder]}
white-pepper: {kind: plant, contains: [], from: [black-pepper], en: white pepper, fr: poivre blanc (m), es: pimienta blanca (f), cup: 115, scooped: true}
zaatar: {kind: plant, contains: [gluten, sesame], from: [sesame-seeds, sumac, thyme-sprig, dried-oregano], en: za'atar, fr: zaatar (m), es: zaatar (m), cup: 115, scooped: true, aka: [zaatar]}
