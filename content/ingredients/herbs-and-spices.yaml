allspice: {kind: plant, en: ground allspice, fr: piment de la Jamaïque moulu (m), es: pimienta de Jamaica molida (f), aka: [allspice]}
ancho-chili: {kind: plant, en: dried ancho chili/dried ancho chilies, fr: piment ancho séché/piments ancho séchés (m), es: chile ancho seco/chiles anchos secos (m)}
basil: {kind: plant, en: basil, fr: basilic (m), es: albahaca (f), aka: [basil leaves]}
bay-leaf: {kind: plant, en: bay leaf/bay leaves, fr: feuille de laurier/feuilles de laurier (f), es: hoja de laurel/hojas de laurel (f)}
berbere: {kind: plant, en: berbere, fr: berbéré (m), es: mezcla de especias berbere (f)}
black-pepper: {kind: plant, en: black pepper, fr: poivre noir (m), es: pimienta negra (f), aka: [pepper, ground black pepper, ground pepper]}
black-salt: {kind: plant, en: kala namak black salt, fr: sel noir kala namak (m), es: sal negra kala namak (f)}
caraway-seeds: {kind: plant, en: caraway seeds, fr: graines de carvi (fp), es: semillas de alcaravea (fp)}
cardamom-pod: {kind: plant, en: cardamom pod/cardamom pods, fr: gousse de cardamome/gousses de cardamome (f), es: vaina de cardamomo/vainas de cardamomo (f), aka: [cardamom]}
cayenne: {kind: plant, en: cayenne pepper, fr: piment de Cayenne (m), es: cayena molida (f), aka: [cayenne]}
celery-salt: {kind: plant, en: celery salt, fr: sel de céleri (m), es: sal de apio (f)}
chili-flakes: {kind: plant, en: chili flakes, fr: piment en flocons (m), es: copos de guindilla (mp), aka: [red pepper flakes, red chili flakes, pul biber]}
chili-powder: {kind: plant, en: chili powder, fr: piment en poudre (m), es: chile en polvo (m), aka: [red chili powder]}
chives: {kind: plant, en: chives, fr: ciboulette (f), es: cebollino (m)}
cilantro: {kind: plant, en: cilantro, fr: coriandre fraîche (f), es: cilantro (m), aka: [coriander, coriander leaves, cilantro leaves]}
cinnamon: {kind: plant, en: ground cinnamon, fr: cannelle moulue (f), es: canela molida (f), aka: [cinnamon]}
cinnamon-stick: {kind: plant, en: cinnamon stick/cinnamon sticks, fr: bâton de cannelle/bâtons de cannelle (m), es: rama de canela/ramas de canela (f)}
clove: {kind: plant, en: whole clove/whole cloves, fr: clou de girofle/clous de girofle (m), es: clavo de olor/clavos de olor (m), aka: [clove]}
coarse-salt: {kind: plant, en: coarse salt, fr: gros sel (m), es: sal gorda (f)}
coriander-seeds: {kind: plant, en: coriander seeds, fr: graines de coriandre (fp), es: semillas de cilantro (fp)}
cumin-seeds: {kind: plant, en: cumin seeds, fr: graines de cumin (fp), es: semillas de comino (fp)}
curry-leaf: {kind: plant, en: curry leaf/curry leaves, fr: feuille de curry/feuilles de curry (f), es: hoja de curry/hojas de curry (f)}
curry-powder: {kind: plant, en: curry powder, fr: curry en poudre (m), es: curry en polvo (m)}
dill: {kind: plant, en: dill, fr: aneth (m), es: eneldo (m)}
dried-mint: {kind: plant, en: dried mint, fr: menthe séchée (f), es: menta seca (f)}
dried-oregano: {kind: plant, en: dried oregano, fr: origan séché (m), es: orégano seco (m), aka: [oregano]}
dried-thyme: {kind: plant, en: dried thyme, fr: thym séché (m), es: tomillo seco (m)}
espelette-pepper: {kind: plant, en: Espelette pepper, fr: piment d'Espelette (m), es: pimiento de Espelette molido (m)}
fennel-seeds: {kind: plant, en: fennel seeds, fr: graines de fenouil (fp), es: semillas de hinojo (fp)}
five-spice: {kind: plant, en: five-spice powder, fr: cinq-épices (m), es: cinco especias en polvo (fp), aka: [Chinese five-spice powder, five-spice]}
flaky-salt: {kind: plant, en: flaky salt, fr: fleur de sel (f), es: sal en escamas (f)}
garam-masala: {kind: plant, en: garam masala, fr: garam masala (m), es: garam masala (m)}
garlic-powder: {kind: plant, en: garlic powder, fr: ail en poudre (m), es: ajo en polvo (m)}
ground-cardamom: {kind: plant, en: ground cardamom, fr: cardamome moulue (f), es: cardamomo molido (m)}
ground-coriander: {kind: plant, en: ground coriander, fr: coriandre moulue (f), es: cilantro molido (m)}
ground-cumin: {kind: plant, en: ground cumin, fr: cumin moulu (m), es: comino molido (m), aka: [cumin]}
ground-ginger: {kind: plant, en: ground ginger, fr: gingembre moulu (m), es: jengibre molido (m)}
guajillo-chili: {kind: plant, en: dried guajillo chili/dried guajillo chilies, fr: piment guajillo séché/piments guajillo séchés (m), es: chile guajillo seco/chiles guajillos secos (m)}
makrut-lime-leaf: {kind: plant, en: makrut lime leaf/makrut lime leaves, fr: feuille de combava/feuilles de combava (f), es: hoja de lima makrut/hojas de lima makrut (f), aka: [lime leaf, kaffir lime leaf]}
marjoram: {kind: plant, en: marjoram, fr: marjolaine (f), es: mejorana (f)}
mint: {kind: plant, en: mint, fr: menthe (f), es: menta (f), aka: [mint leaves]}
mustard-seeds: {kind: plant, en: mustard seeds, fr: graines de moutarde (fp), es: semillas de mostaza (fp)}
nutmeg: {kind: plant, en: ground nutmeg, fr: muscade moulue (f), es: nuez moscada molida (f), aka: [nutmeg]}
paprika: {kind: plant, en: sweet paprika, fr: paprika doux (m), es: pimentón dulce (m), aka: [paprika]}
parsley: {kind: plant, en: parsley, fr: persil (m), es: perejil (m), aka: [flat-leaf parsley]}
peppercorns: {kind: plant, en: black peppercorns, fr: poivre noir en grains (m), es: pimienta negra en grano (f), aka: [peppercorns]}
ras-el-hanout: {kind: plant, en: ras el hanout, fr: ras el-hanout (m), es: ras el hanout (m)}
rosemary-sprig: {kind: plant, en: rosemary sprig/rosemary sprigs, fr: brin de romarin/brins de romarin (m), es: ramita de romero/ramitas de romero (f), aka: [rosemary]}
saffron: {kind: plant, en: saffron, fr: safran (m), es: azafrán (m)}
sage-leaf: {kind: plant, en: sage leaf/sage leaves, fr: feuille de sauge/feuilles de sauge (f), es: hoja de salvia/hojas de salvia (f), aka: [sage]}
salt: {kind: plant, en: salt, fr: sel (m), es: sal (f), aka: [sea salt, kosher salt, table salt]}
sichuan-pepper: {kind: plant, en: Sichuan pepper, fr: poivre du Sichuan (m), es: pimienta de Sichuan (f), aka: [Szechuan peppercorns, Sichuan peppercorns]}
smoked-paprika: {kind: plant, en: smoked paprika, fr: paprika fumé (m), es: pimentón ahumado (m), aka: [sweet smoked paprika]}
star-anise: {kind: plant, en: star anise/star anise, fr: étoile de badiane/étoiles de badiane (f), es: anís estrellado/anises estrellados (m)}
sumac: {kind: plant, en: sumac, fr: sumac (m), es: zumaque (m)}
tarragon: {kind: plant, en: tarragon, fr: estragon (m), es: estragón (m), aka: [tarragon leaves]}
thai-basil: {kind: plant, en: Thai basil, fr: basilic thaï (m), es: albahaca tailandesa (f)}
thyme-sprig: {kind: plant, en: thyme sprig/thyme sprigs, fr: brin de thym/brins de thym (m), es: ramita de tomillo/ramitas de tomillo (f), aka: [thyme]}
turmeric: {kind: plant, en: ground turmeric, fr: curcuma moulu (m), es: cúrcuma molida (f), aka: [turmeric, turmeric powder]}
white-pepper: {kind: plant, en: white pepper, fr: poivre blanc (m), es: pimienta blanca (f)}
zaatar: {kind: plant, en: za'atar, fr: zaatar (m), es: zaatar (m)}
