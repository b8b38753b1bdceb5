title: {en: Steak with chimichurri, fr: Faux-filet au chimichurri, es: Bife con chimichurri}
short: {en: Chimichurri steak, fr: Bœuf chimichurri, es: Bife con chimichurri}
description:
  en: Seared sirloin and crisp potatoes, drenched in a sharp raw parsley sauce.
  fr: Un faux-filet saisi et des pommes de terre rôties, arrosés d'une sauce vive au persil.
  es: Lomo de ternera a la plancha y patatas crujientes, con abundante salsa cruda de perejil.
cuisine: argentinian
category: meat
picture:
  vessel: board
  colour: slate
  layers:
    - {part: potato, n: 8, at: [-12, -44], spread: [48, 12], size: 1.2}
    - {part: meat-slice, n: 7, place: row, at: [0, 22], spread: 56, size: 1.8, turn: 5}
    - {part: ladled, of: parsley, at: [0, 22], spread: [54, 10], turn: 5, colour: '#86a82c'}
    - {part: herbs, n: 46, at: [0, 22], spread: [56, 13], size: 1.2, colour: '#2f7024'}
    - {part: flakes, n: 10, at: [0, 22], spread: [52, 10], size: 1.3, colour: red}
    - {part: ramekin, at: [62, -44], size: 1.1, colour: '#86a82c'}
    - {part: herbs, n: 12, at: [60, -46], spread: 12, colour: '#2f7024'}
vibes: [indulgent, fresh]
effort: medium
servings: 4
minutes: {active: 30, total: 55}
needs: [oven]
pan: {kind: skillet, cm: [30]}
ingredients:
  - {item: new-potato, amount: 800 g, prep: halved}
  - {item: vegetable-oil, amount: 3 tbsp}
  - {item: salt, amount: 2 tsp}
  - {item: garlic-clove, amount: 3, prep: finely-chopped}
  - {item: dried-oregano, amount: 2 tsp}
  - {item: chili-flakes, amount: 1 tsp}
  - {item: red-wine-vinegar, amount: 3 tbsp}
  - {item: parsley, amount: 50 g, prep: finely-chopped}
  - {item: olive-oil, amount: 120 ml}
  - {item: sirloin, amount: 800 g}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [new-potato, vegetable-oil 2/3, salt 1/4]
    timers: [{en: Potatoes, fr: Pommes de terre, es: Patatas}]
    en: Heat the oven to 220 °C (425 °F). Toss the potatoes with most of the vegetable oil and a little of the salt. Roast cut side down in a single layer on a baking sheet, or more than one, for 35 minutes, until crisp beneath and soft within.
    fr: Préchauffez le four à 220 °C (425 °F). Enrobez les pommes de terre de la plus grande partie de l'huile neutre et d'une partie du sel. Étalez-les, face coupée dessous, sur une ou plusieurs plaques et enfournez 35 minutes, jusqu'à ce qu'elles soient croustillantes et tendres à cœur.
    es: Calienta el horno a 220 °C (425 °F). Mezcla las patatas con la mayor parte del aceite de girasol y un poco de sal. Ásalas 35 minutos en una sola capa, en una o varias bandejas, con el corte hacia abajo, hasta que estén crujientes por debajo y tiernas por dentro.
  - uses: [garlic-clove, dried-oregano, chili-flakes, red-wine-vinegar, salt 1/4]
    timers: [{en: Chimichurri, fr: Chimichurri, es: Chimichurri}]
    en: Meanwhile, stir the garlic, oregano and chili flakes into the vinegar with a little more salt. Leave for 10 minutes, until the oregano swells and the garlic mellows.
    fr: Pendant ce temps, mélangez l'ail, l'origan et le piment au vinaigre, avec encore un peu de sel. Laissez reposer 10 minutes, le temps que l'origan gonfle et que l'ail s'adoucisse.
    es: Mientras, pon el ajo, el orégano y la guindilla en el vinagre con otro poco de sal. Deja macerar 10 minutos, hasta que el orégano se hidrate y el ajo se suavice.
  - uses: [parsley, olive-oil]
    en: Stir in the parsley and olive oil with a spoon; the sauce should be loose and flecked, not a purée.
    fr: Incorporez le persil et l'huile d'olive à la cuillère ; la sauce doit rester fluide et les herbes bien visibles, sans former une purée.
    es: Añade el perejil y el aceite de oliva y mezcla con cuchara; la salsa debe quedar fluida y con trocitos, no hecha un puré.
  - uses: [sirloin, salt 1/2, vegetable-oil 1/3]
    timers: [{en: 'Steaks, first side', fr: 'Steaks, première face', es: 'Carne, primera cara'}]
    en: Once the potatoes are browning, dry the sirloin, cut it into thumb-thick steaks and rub them with the remaining salt and vegetable oil. Heat a heavy {pan} pan over high heat until it just smokes. Sear without moving for 3 minutes, until darkly crusted.
    fr: Quand les pommes de terre dorent, épongez le faux-filet, taillez-le en steaks épais comme le pouce et frottez-les du reste du sel et de l'huile neutre. Chauffez une poêle épaisse de {pan} à feu vif jusqu'à ce qu'elle fume. Saisissez la viande 3 minutes sans y toucher, pour former une croûte brune.
    es: Cuando las patatas empiecen a dorarse, seca el lomo, córtalo en filetes gruesos como el pulgar y frótalos con el resto de la sal y del aceite de girasol. Calienta una sartén gruesa de {pan} a fuego fuerte hasta que humee. Marca la carne 3 minutos sin moverla, hasta que forme una costra oscura.
  - timers: [{en: 'Steaks, second side', fr: 'Steaks, seconde face', es: 'Carne, segunda cara'}]
    en: Turn and cook for 2–4 minutes, to 54 °C (130 °F) for medium-rare or 63 °C (145 °F) for anyone vulnerable. Hold the fat edge against the pan to brown it.
    fr: Retournez les steaks et faites-les cuire 2 à 4 minutes, jusqu'à 54 °C (130 °F) pour une viande saignante ou 63 °C (145 °F) pour les personnes fragiles. Tenez-les sur la tranche pour dorer la bordure de gras.
    es: Dale la vuelta y cocina de 2 a 4 minutos, hasta que alcance 54 °C (130 °F) si te gusta poco hecha o 63 °C (145 °F) para personas vulnerables. Dora también el borde de grasa.
  - uses: [black-pepper]
    timers: [{en: Resting steaks, fr: Repos de la viande, es: Reposo de la carne}]
    en: Season with pepper and rest on a board for 5 minutes, so that the juices settle. Slice across the grain, spoon on plenty of chimichurri and serve with the potatoes.
    fr: Poivrez et laissez reposer 5 minutes sur une planche, le temps que le jus se répartisse. Tranchez la viande perpendiculairement aux fibres, arrosez généreusement de chimichurri et servez avec les pommes de terre.
    es: Añade pimienta y deja reposar 5 minutos en una tabla para que se asienten los jugos. Corta la carne a contrafibra, riégala con abundante chimichurri y sírvela con las patatas.
