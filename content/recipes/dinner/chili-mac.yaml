title: {en: One-pot chili mac, fr: Macaronis au chili, es: Macarrones con chili}
short: {en: Chili mac, fr: Macaronis au chili, es: Macarrones con chili}
description:
  en: Macaroni cooked right in a mild beef and bean chili, under melted cheddar.
  fr: Des macaronis cuits dans un chili doux au bœuf et aux haricots, sous du cheddar fondu.
  es: Macarrones cocidos en un chili suave de carne y alubias, con cheddar fundido.
cuisine: american
category: pasta
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 30}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: vegetable-oil, amount: 1 tbsp}
  - {item: ground-beef, amount: 400 g}
  - {item: onion, amount: 1, prep: chopped}
  - {item: chili-powder, amount: 2 tsp}
  - {item: ground-cumin, amount: 2 tsp}
  - {item: canned-tomatoes, amount: 400 g}
  - {item: kidney-beans, amount: 240 g}
  - {item: beef-stock, amount: 600 ml}
  - {item: salt, amount: 1/2 tsp}
  - {item: macaroni, amount: 250 g}
  - {item: cheddar, amount: 120 g, prep: grated}
steps:
  - uses: [vegetable-oil, ground-beef, onion]
    timers: [{en: Beef, fr: Bœuf, es: Carne}]
    en: Heat the oil in a large pot over medium-high heat. Fry the beef and onion for 6 minutes, breaking up the meat, until browned.
    fr: Dans une cocotte, faites dorer le bœuf et l'oignon dans l'huile 6 minutes à feu assez vif, en égrenant la viande.
    es: En una cazuela, sofríe la carne y la cebolla en el aceite 6 minutos a fuego medio-alto, deshaciendo la carne, hasta que se dore.
  - uses: [chili-powder, ground-cumin, canned-tomatoes, kidney-beans, beef-stock, salt]
    en: Stir in the chili powder and cumin until fragrant. Add the tomatoes, beans, stock and salt and bring to a boil.
    fr: Faites-y revenir les épices un instant. Ajoutez les tomates, les haricots, le bouillon et le sel, puis portez à ébullition.
    es: Rehoga un momento las especias. Añade el tomate, las alubias, el caldo y la sal y lleva a ebullición.
  - uses: [macaroni]
    timers: [{en: Macaroni, fr: Macaronis, es: Macarrones}]
    en: Add the macaroni, cover and simmer for 11 minutes, stirring often, until tender. Add a splash of water if it sticks.
    fr: Versez les macaronis, couvrez et laissez mijoter 11 minutes en remuant souvent, jusqu'à ce qu'ils soient tendres. Ajoutez un peu d'eau s'ils attachent.
    es: Echa los macarrones, tapa y cuece 11 minutos, removiendo a menudo, hasta que estén tiernos. Añade un poco de agua si se pegan.
  - uses: [cheddar]
    timers: [{en: Cheese, fr: Fromage, es: Queso}]
    en: Off the heat, scatter with the cheddar and cover for 2 minutes, until melted.
    fr: Hors du feu, parsemez de cheddar et laissez-le fondre 2 minutes à couvert.
    es: Fuera del fuego, esparce el cheddar y tapa 2 minutos, hasta que se funda.
