title: {en: Rosemary focaccia, fr: Focaccia au romarin, es: Focaccia de romero}
short: {en: Focaccia, fr: Focaccia, es: Focaccia}
description:
  en: Dimpled, airy and crisp with olive oil, with no kneading at all.
  fr: Alvéolée, moelleuse et dorée à l'huile d'olive, sans aucun pétrissage.
  es: Aireada, con hoyuelos llenos de aceite de oliva y sin necesidad de amasar.
cuisine: italian
category: bread
picture:
  vessel: board
  colour: '#7a4a2c'
  layers:
    - {part: focaccia-slab}
    - {part: needles, n: 8, spread: [62, 48]}
    - {part: flakes, n: 24, colour: white, size: 1.5}
vibes: [cozy, comforting]
effort: project
servings: 8
minutes: {active: 25, total: 235}
needs: [oven]
smallest: {servings: 4, because: dough}
pan: {kind: tin, cm: [23, 33]}
ingredients:
  - {item: bread-flour, amount: 500 g}
  - {item: yeast, amount: 1 1/2 tsp}
  - {item: salt, amount: 1 1/2 tsp}
  - {item: water, amount: 420 ml, prep: warm}
  - {item: olive-oil, amount: 6 tbsp}
  - {item: rosemary-sprig, amount: 3, prep: leaves}
  - {item: flaky-salt, amount: 1 tsp}
steps:
  - uses: [bread-flour, yeast, salt, water]
    timers: [{en: Dough, fr: Repos de la pâte, es: Masa}]
    en: Stir the flour, yeast, fine salt and water in a large bowl to a very wet, shaggy dough. Cover and leave for 30 minutes, until it turns stretchy.
    fr: Mélangez la farine, la levure, le sel fin et l'eau dans un saladier. La pâte est très collante. Couvrez-la et laissez-la reposer 30 minutes, le temps qu'elle devienne élastique.
    es: Mezcla en un bol grande la harina, la levadura, la sal fina y el agua; la masa quedará muy pegajosa. Tápala y espera 30 minutos, hasta que esté elástica.
  - timers: [{en: First rise, fr: Première pousse, es: Primer levado}]
    en: With a wet hand, pull up an edge and fold it to the center, going around the bowl until the dough tightens. Cover and leave somewhere warm for 90 minutes, until doubled.
    fr: D'une main mouillée, étirez le bord de la pâte et rabattez-le au centre, en faisant le tour du saladier, jusqu'à ce que la pâte se raffermisse. Couvrez-la et laissez-la lever 90 minutes dans un endroit tiède, jusqu'à ce qu'elle double de volume.
    es: Con la mano mojada, estira el borde y pliégalo hacia el centro, girando el bol, hasta que la masa se tense. Tapa y déjala 90 minutos en un sitio cálido, hasta que doble su volumen.
  - uses: [olive-oil 1/2]
    en: Line a {pan} metal pan with parchment and pour in half the olive oil. Tip in the dough, turn it in the oil and ease it toward the corners.
    fr: Chemisez de papier cuisson un moule en métal de {pan} et versez-y la moitié de l'huile. Déposez-y la pâte, retournez-la dans l'huile et étirez-la doucement vers les angles.
    es: Forra con papel de horno un molde metálico de {pan} y echa la mitad del aceite. Vuelca la masa, dale la vuelta en el aceite y estírala con suavidad hacia las esquinas.
  - timers: [{en: Second rise, fr: Seconde pousse, es: Segundo levado}]
    en: Cover and leave for 50–60 minutes, until it fills the pan and jiggles. Toward the end, heat the oven to 230 °C (450 °F).
    fr: Couvrez et laissez lever 50 à 60 minutes, jusqu'à ce que la pâte remplisse le moule et tremblote. Vers la fin, préchauffez le four à 230 °C (450 °F).
    es: Tápala y déjala levar de 50 a 60 minutos, hasta que llene el molde y tiemble al moverlo. Hacia el final, precalienta el horno a 230 °C (450 °F).
  - uses: [olive-oil 1/2, rosemary-sprig, flaky-salt]
    en: Mix the rosemary with the remaining oil and pour it over. Press your fingertips right down to the pan to dimple it all over, then scatter with the flaky salt.
    fr: Arrosez du reste de l'huile mélangé au romarin. Enfoncez les doigts jusqu'au fond du moule pour creuser toute la surface, puis parsemez de fleur de sel.
    es: Mezcla el romero con el resto del aceite y échalo por encima. Hunde los dedos hasta el fondo por toda la masa, para formar hoyuelos, y reparte la sal en escamas.
  - timers: [{en: Focaccia, fr: Focaccia, es: Focaccia}, {en: Focaccia cooling, fr: Repos sur grille, es: Reposo en rejilla}]
    en: Bake low in the oven for 22–25 minutes, until deep gold. Move to a rack for 10 minutes, so that the base stays crisp, and cut into squares.
    fr: Enfournez sur la grille du bas 22 à 25 minutes, jusqu'à ce que la focaccia soit bien dorée. Démoulez-la et laissez-la reposer 10 minutes sur une grille, pour garder le dessous croustillant, puis coupez en carrés.
    es: Hornea en la parte baja del horno, de 22 a 25 minutos, hasta que la focaccia esté bien dorada. Déjala 10 minutos en una rejilla, para que la base siga crujiente, y córtala en cuadrados.
