title: {en: Tom yum shrimp soup, fr: Soupe tom yum aux crevettes, es: Sopa tom yum de gambas}
short: {en: Tom yum, fr: Tom yum, es: Tom yum}
description:
  en: A clear, searingly hot and sour broth, heady with lemongrass and lime leaf.
  fr: Un bouillon clair, acide et très piquant, qui embaume la citronnelle et le combava.
  es: Un caldo claro, ácido y muy picante, perfumado con hierba limón y lima makrut.
cuisine: thai
category: soup
picture:
  vessel: bowl
  colour: white
  layers:
    - {part: broth, colour: '#e2742a', accent: '#d9301a'}
    - {part: fries, of: lemongrass-stalk, n: 3, spread: 44, size: 1.4, colour: '#d5d98a'}
    - {part: mushroom, n: 6, size: 1.1}
    - {part: cherry-tomato, n: 5, size: 1.1}
    - {part: shrimp, n: 5, place: ring, spread: 36, size: 1.45}
    - {part: leaf, n: 3, size: 1.4, colour: spinach}
    - {part: chili, n: 8}
    - {part: flat-leaf, n: 3, place: heap, size: 1.3}
alsoFor: [lunch]
vibes: [light, adventurous, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 35}
needs: []
pan: {kind: skillet, cm: [24]}
ingredients:
  - {item: jasmine-rice, amount: 280 g, prep: rinsed}
  - {item: lemongrass-stalk, amount: 3}
  - {item: red-chili, amount: 3, prep: halved}
  - {item: chicken-stock, amount: 1440 ml}
  - {item: ginger, amount: 40 g, prep: sliced}
  - {item: makrut-lime-leaf, amount: 6, prep: torn}
  - {item: mushroom, amount: 250 g, prep: quartered}
  - {item: cherry-tomato, amount: 200 g, prep: halved}
  - {item: shrimp, amount: 500 g}
  - {item: fish-sauce, amount: 3 tbsp}
  - {item: sugar, amount: 2 tsp}
  - {item: lime-juice, amount: 5 tbsp}
  - {item: cilantro, amount: 4 tbsp, prep: roughly-chopped}
steps:
  - uses: [jasmine-rice]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Boil the rice in plenty of water for 10–12 minutes, until tender, then drain and cover it. Carry on while it cooks.
    fr: Faites cuire le riz 10 à 12 minutes dans un grand volume d'eau bouillante, jusqu'à ce qu'il soit tendre, puis égouttez-le et couvrez-le. Poursuivez la recette pendant la cuisson.
    es: Cuece el arroz de 10 a 12 minutos en abundante agua hirviendo, hasta que esté tierno; escúrrelo y tápalo. Sigue con la receta mientras se hace.
  - uses: [chicken-stock, lemongrass-stalk, red-chili]
    en: Put the stock on to boil in a covered {pan} pot. Bash the lemongrass and chilies with a rolling pin until they split, then cut the stalks into finger lengths.
    fr: Mettez le bouillon à chauffer à couvert dans un faitout de {pan}. Écrasez la citronnelle et les piments au rouleau à pâtisserie pour les faire éclater, puis coupez les tiges en tronçons.
    es: Pon el caldo a calentar en una olla de {pan}, con la tapa puesta. Golpea la hierba limón y las guindillas con un rodillo hasta que se abran, y corta los tallos en trozos de un dedo de largo.
  - uses: [ginger, makrut-lime-leaf]
    timers: [{en: Broth, fr: Bouillon, es: Caldo}]
    en: Add them to the stock with the ginger and lime leaves. Cover and simmer for 10 minutes, until strongly perfumed. Fish out the aromatics, which are too woody to eat.
    fr: Ajoutez la citronnelle et les piments au bouillon, avec le gingembre et les feuilles de combava. Laissez frémir 10 minutes à couvert, jusqu'à ce que le bouillon soit très parfumé, puis retirez les aromates, trop fibreux pour être mangés.
    es: Echa al caldo la hierba limón, las guindillas, el jengibre y las hojas de lima. Tapa y cuece 10 minutos, hasta que el caldo esté muy perfumado. Cuélalo, porque los tallos y las hojas son leñosos, y devuélvelo a la olla.
  - uses: [mushroom, cherry-tomato]
    timers: [{en: Vegetables, fr: Légumes, es: Verduras}]
    en: Add the mushrooms and tomatoes and cook over medium heat for 4 minutes, until the tomato skins wrinkle.
    fr: Ajoutez les champignons et les tomates et laissez cuire 4 minutes à feu moyen, jusqu'à ce que la peau des tomates se plisse.
    es: Añade los champiñones y los tomates y cuece 4 minutos a fuego medio, hasta que se arrugue la piel de los tomates.
  - uses: [shrimp, fish-sauce, sugar]
    timers: [{en: Shrimp, fr: Crevettes, es: Gambas}]
    en: Slip in the shrimp with the fish sauce and sugar and poach for 2–3 minutes, until pink and loosely curled.
    fr: Ajoutez la sauce nuoc-mâm, le sucre et les crevettes, et pochez celles-ci 2 à 3 minutes, jusqu'à ce qu'elles soient roses et légèrement recourbées.
    es: Echa las gambas con la salsa de pescado y el azúcar y cuécelas de 2 a 3 minutos, hasta que estén rosadas y algo curvadas.
  - uses: [lime-juice, cilantro]
    en: Take the pot off the heat before adding the lime juice, as boiling dulls it. It should taste sour first, then salty and hot. Top with the cilantro. Serve with the rice.
    fr: Retirez du feu avant d'ajouter le jus de citron vert, qui perd son parfum en bouillant. La soupe doit être d'abord acide, puis salée et piquante. Parsemez de coriandre. Servez avec le riz.
    es: Aparta la olla del fuego antes de añadir el zumo de lima, que pierde fuerza al hervir. La sopa debe saber primero ácida y luego salada y picante. Termina con el cilantro. Sirve con el arroz.
