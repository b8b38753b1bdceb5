title: {en: Pea and mint soup, fr: Velouté de petits pois à la menthe, es: Crema de guisantes y menta}
short: {en: Pea and mint soup, fr: Soupe de petits pois, es: Crema de guisantes}
description:
  en: Vivid green and barely cooked, as good chilled as it is hot.
  fr: Vert vif et à peine cuit, aussi bon glacé que chaud.
  es: De un verde intenso y apenas cocida, tan rica fría como caliente.
cuisine: british
category: soup
picture:
  vessel: bowl
  colour: white
  layers:
    - {part: puree, colour: '#74b73c'}
    - {part: swirl, spread: 58, colour: '#c9d650'}
    - {part: peas, n: 26, place: heap, at: [0, 10], spread: 30, size: 1.6, colour: '#8fce4a'}
    - {part: sprig, at: [0, -18], size: 1.7, colour: '#2f7d3a'}
vibes: [light, fresh]
effort: easy
servings: 4
minutes: {active: 18, total: 25}
needs: [blender]
smallest: {servings: 2, because: blend}
ingredients:
  - {item: olive-oil, amount: 2 tbsp}
  - {item: spring-onion, amount: 6, prep: sliced}
  - {item: garlic-clove, amount: 1, prep: chopped}
  - {item: vegetable-stock, amount: 840 ml}
  - {item: peas, amount: 700 g}
  - {item: mint, amount: 15 g, prep: leaves}
  - {item: lemon-juice, amount: 1 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: black-pepper, amount: to taste}
steps:
  - uses: [olive-oil 1/2, spring-onion, garlic-clove]
    timers: [{en: Scallions, fr: Oignons, es: Cebolletas}]
    en: Soften the scallions and garlic in half the olive oil in a saucepan, or a large pot for a crowd, over medium heat for 3 minutes, until glossy and limp.
    fr: Dans une casserole, ou un faitout pour une grande tablée, faites suer les oignons nouveaux et l'ail 3 minutes à feu moyen avec la moitié de l'huile, jusqu'à ce qu'ils soient tendres.
    es: Rehoga las cebolletas finas y el ajo con la mitad del aceite en una cazuela, o en una olla grande si preparas mucha cantidad, a fuego medio 3 minutos, hasta que se ablanden.
  - uses: [vegetable-stock, peas]
    timers: [{en: Peas, fr: Petits pois, es: Guisantes}]
    en: Add the stock and bring to a boil over high heat. Add the peas, return to a boil and cook uncovered for 3 minutes, until tender and still bright.
    fr: Mouillez avec le bouillon et faites bouillir à feu vif. Ajoutez les petits pois et comptez 3 minutes à découvert dès la reprise de l'ébullition, pour qu'ils soient tendres et bien verts.
    es: Añade el caldo y llévalo a ebullición a fuego fuerte. Echa los guisantes y, cuando el caldo vuelva a hervir, cuécelos 3 minutos sin tapa, hasta que estén tiernos y muy verdes.
  - uses: [mint]
    en: Off the heat, scoop out a ladle of peas for the garnish. Add the mint to the pan and purée with an immersion blender until very smooth.
    fr: Hors du feu, prélevez une louche de petits pois pour le décor. Ajoutez la menthe dans la casserole et passez au mixeur plongeant jusqu'à obtenir un velouté bien lisse.
    es: Fuera del fuego, reserva un cucharón de guisantes para decorar. Añade la menta a la cazuela y tritura con la batidora de mano hasta obtener una crema muy fina.
  - uses: [lemon-juice, salt, black-pepper]
    en: Season with the salt and pepper. Stir in the lemon juice just before serving, since it dulls the color as it stands.
    fr: Salez et poivrez. N'incorporez le jus de citron qu'au dernier moment, car il ternit la couleur.
    es: Sazona con la sal y la pimienta. Añade el zumo de limón justo antes de servir, porque con el tiempo apaga el color.
  - uses: [olive-oil 1/2]
    en: Top each bowl with the whole peas and a thread of the remaining oil.
    fr: Garnissez chaque bol des petits pois réservés et d'un filet de l'huile restante.
    es: Remata cada cuenco con los guisantes enteros y un hilo del aceite restante.
