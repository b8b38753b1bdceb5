title: {en: Chilaquiles rojos, fr: Chilaquiles à la sauce rouge, es: Chilaquiles rojos}
short: {en: Chilaquiles, fr: Chilaquiles, es: Chilaquiles}
description:
  en: Fried tortillas tossed in guajillo chili sauce, with cream, cheese and raw onion.
  fr: Des tortillas frites enrobées de sauce au piment guajillo, avec crème, fromage et oignon.
  es: Totopos recién fritos y bañados en salsa de guajillo, con nata agria, queso y cebolla.
cuisine: mexican
category: tortillas
picture:
  vessel: plate
  colour: teal
  layers:
    - {part: ladled, spread: 66, colour: '#b92e18'}
    - {part: chip, n: 11, spread: 52, size: 1.3}
    - {part: chip, n: 9, place: heap, spread: 36, size: 1.25, colour: '#e8702c'}
    - {part: cheese-cube, of: queso-fresco, n: 16, spread: 48, size: 0.55}
    - {part: onion-ring, n: 3, spread: 40, size: 1.2, colour: white}
    - {part: dollop, of: sour-cream, size: 1.3}
    - {part: flat-leaf, n: 6, spread: 46, size: 1.5}
alsoFor: [lunch, dinner]
vibes: [adventurous, indulgent, cozy]
effort: medium
servings: 4
minutes: {active: 45, total: 55}
needs: [blender]
smallest: {servings: 2, because: blend}
pan: {kind: skillet, cm: [28]}
ingredients:
  - {item: guajillo-chili, amount: 4}
  - {item: tomato, amount: 5, prep: quartered}
  - {item: onion, amount: 1, prep: thin-half-moons}
  - {item: garlic-clove, amount: 2, prep: peeled}
  - {item: water, amount: 360 ml}
  - {item: chipotle, amount: 2 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: vegetable-oil, amount: for frying}
  - {item: corn-tortilla, amount: 14}
  - {item: sour-cream, amount: 120 g}
  - {item: queso-fresco, amount: 80 g, prep: crumbled}
  - {item: cilantro, amount: 3 tbsp, prep: chopped}
steps:
  - uses: [guajillo-chili]
    timers: [{en: Chilies, fr: Piments, es: Chiles}]
    en: Tear open the guajillo chilies and discard the stems and seeds. Toast in a dry saucepan over medium heat for 1 minute, turning, until fragrant. Do not let them blacken, or the sauce will be bitter.
    fr: Ouvrez les piments guajillo et retirez queues et graines. Grillez les piments à sec 1 minute à feu moyen dans une casserole, en les retournant, jusqu'à ce qu'ils embaument. Noircis, ils rendraient la sauce amère.
    es: Abre los chiles guajillos y quítales el rabito y las semillas. Tuéstalos en un cazo sin aceite a fuego medio 1 minuto, girándolos, hasta que suelten su aroma. Si se queman, la salsa amargará.
  - uses: [tomato, onion 3/4, garlic-clove, water]
    timers: [{en: Tomatoes and chilies, fr: Tomates et piments, es: Tomates y chiles}]
    en: Add the tomatoes, most of the onion, the garlic and the water. Cover and simmer for 15 minutes, until the chilies are completely soft.
    fr: Ajoutez les tomates, la plus grande partie de l'oignon, l'ail et l'eau. Couvrez et laissez frémir 15 minutes, jusqu'à ce que les piments soient bien ramollis.
    es: Añade los tomates, casi toda la cebolla, el ajo y el agua. Tapa y cuece 15 minutos, hasta que los chiles estén muy blandos.
  - uses: [vegetable-oil, corn-tortilla]
    timers: [{en: Tortilla chips, fr: Tortillas, es: Totopos}]
    en: Meanwhile, cut the tortillas into triangles and heat a finger's depth of oil in a deep {pan} sauté pan to 180 °C (350 °F). Fry in batches for 2–3 minutes, until golden and barely bubbling. Drain on paper towels.
    fr: Pendant ce temps, coupez les tortillas en triangles et chauffez un doigt d'huile à 180 °C (350 °F) dans une sauteuse haute de {pan}. Faites frire les triangles 2 à 3 minutes, en plusieurs fois, jusqu'à ce qu'ils soient dorés et ne grésillent presque plus. Égouttez sur du papier absorbant.
    es: Mientras, corta las tortillas en triángulos y calienta un dedo de aceite a 180 °C (350 °F) en una sartén honda de {pan}. Fríelas por tandas de 2 a 3 minutos, hasta que se doren y apenas burbujeen. Escúrrelas sobre papel.
  - uses: [chipotle, salt]
    en: Let the chili mixture cool slightly, then blend it very smooth with the chipotle and salt, lid vented, in batches if need be. Press it through a sieve.
    fr: Laissez tiédir le contenu de la casserole, puis mixez-le finement avec le chipotle et le sel, en laissant la vapeur s'échapper. Procédez en plusieurs fois au besoin. Passez au tamis.
    es: Deja templar el contenido del cazo y tritúralo muy fino con el chipotle y la sal, con la tapa de la batidora entreabierta para que salga el vapor. Hazlo por tandas si no cabe. Pásalo por un colador.
  - timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Once the oil has cooled a little, pour all but a film of it into a heatproof bowl. Add the sauce to the pan, minding the spatter, and simmer over medium heat for 6–8 minutes, until brick red and slightly thickened.
    fr: Quand l'huile a un peu refroidi, videz-la dans un bol résistant à la chaleur, sans essuyer la sauteuse. Versez la sauce dans la sauteuse, en prenant garde aux projections, et faites-la réduire 6 à 8 minutes à feu moyen, jusqu'à ce qu'elle soit rouge brique et un peu épaissie.
    es: Cuando el aceite se haya templado, pásalo a un bol resistente al calor y deja solo una película en la sartén. Vierte en ella la salsa, con cuidado porque salpica, y cuécela a fuego medio de 6 a 8 minutos, hasta que espese un poco y tome color ladrillo.
  - uses: [sour-cream, queso-fresco, onion 1/4, cilantro]
    en: Off the heat, fold in the chips until just coated. Serve while they still have some crunch, topped with the sour cream, queso fresco (or feta), remaining onion and cilantro.
    fr: Hors du feu, enrobez rapidement les tortillas de sauce. Servez tant qu'elles croquent encore, avec la crème, le queso fresco (ou de la feta), le reste d'oignon et la coriandre.
    es: Fuera del fuego, incorpora los totopos y mezcla lo justo para bañarlos. Sirve mientras aún estén crujientes, con la nata agria, el queso fresco (o feta), el resto de la cebolla y el cilantro.
