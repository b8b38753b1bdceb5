title: {en: Japanese breakfast with grilled salmon, fr: Petit déjeuner japonais au saumon grillé, es: Desayuno japonés con salmón asado}
short: {en: Japanese breakfast, fr: Petit-déj japonais, es: Desayuno japonés}
description:
  en: Salted salmon, steamed rice, miso soup and quick pickles, each in its own dish.
  fr: Saumon au sel, riz nature, soupe miso et concombre mariné, chacun dans son bol.
  es: Salmón asado, arroz blanco, sopa de miso y pepino encurtido, cada uno en su cuenco.
cuisine: japanese
category: fish
picture:
  vessel: tray
  colour: '#5a2a22'
  layers:
    - {part: ramekin, at: [-42, 32], size: 1.55, colour: white, accent: navy}
    - {part: rice, at: [-42, 32], spread: 28}
    - {part: ramekin, at: [42, 32], size: 1.55, colour: '#c99a52', accent: red}
    - {part: cheese-cube, n: 5, at: [42, 32], spread: 16, size: 0.7}
    - {part: spring-onion, n: 7, at: [42, 32], spread: 20}
    - {part: ramekin, at: [54, -36], size: 1.05, colour: white, accent: sky}
    - {part: cucumber, n: 4, place: heap, at: [54, -36], spread: 9, size: 0.8}
    - {part: nori-square, at: [-58, -38], turn: -8}
    - {part: salmon, at: [-14, -34], size: 1.15, turn: -8}
alsoFor: [lunch, dinner]
vibes: [adventurous, light]
effort: medium
servings: 2
minutes: {active: 25, total: 55}
needs: [oven]
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: salmon-fillet, amount: 2}
  - {item: salt, amount: 1 tsp}
  - {item: short-grain-rice, amount: 150 g}
  - {item: water, amount: 630 ml}
  - {item: cucumber, amount: 1/2, prep: in-thin-rounds}
  - {item: rice-vinegar, amount: 1 tbsp}
  - {item: dashi-powder, amount: 1 tsp}
  - {item: silken-tofu, amount: 100 g, prep: finely-diced}
  - {item: miso, amount: 2 tbsp}
  - {item: spring-onion, amount: 1, prep: in-thin-rounds}
  - {item: nori-sheet, amount: 1, prep: in-strips}
steps:
  - uses: [salmon-fillet, salt 3/4]
    timers: [{en: Salt salmon, fr: Saumon au sel, es: Salmón en sal}]
    en: Sprinkle the salmon all over with most of the salt. Refrigerate for 30 minutes, until beads of moisture appear, and get on with the rice meanwhile.
    fr: Saupoudrez le saumon de la plus grande partie du sel, sur toutes ses faces. Réservez-le 30 minutes au frais, jusqu'à ce que des gouttelettes perlent à sa surface, et occupez-vous du riz pendant ce temps.
    es: Espolvorea el salmón por todos los lados con la mayor parte de la sal. Déjalo en la nevera 30 minutos, hasta que sude, y ve haciendo el arroz.
  - uses: [short-grain-rice, water 1/3]
    timers: [{en: Soak rice, fr: Trempage du riz, es: Remojo del arroz}]
    en: Wash the rice until the rinse runs almost clear and drain it. Soak it in a heavy saucepan with a third of the water for 15 minutes, until the grains turn opaque.
    fr: Lavez le riz jusqu'à ce que l'eau soit presque claire, puis égouttez-le. Faites-le tremper 15 minutes dans une casserole à fond épais avec un tiers de l'eau, jusqu'à ce que les grains blanchissent.
    es: Lava el arroz hasta que el agua salga casi transparente y escúrrelo. Déjalo en remojo en una cazuela de fondo grueso con un tercio del agua 15 minutos, hasta que los granos se vuelvan opacos.
  - uses: [cucumber, salt 1/4, rice-vinegar]
    en: Rub the cucumber with the remaining salt until limp. Squeeze it dry and toss with the vinegar.
    fr: Malaxez le concombre avec le reste du sel pour le faire dégorger. Pressez-le entre vos mains et arrosez-le de vinaigre.
    es: Frota el pepino con el resto de la sal hasta que se ablande. Estrújalo y alíñalo con el vinagre.
  - timers: [{en: Rice, fr: Riz, es: Arroz}, {en: Rice resting, fr: Repos du riz, es: Reposo del arroz}]
    en: Cover the rice, bring to a boil and cook over the lowest heat for 12 minutes, until the water is absorbed. Leave it covered off the heat for 10 minutes, until tender, and heat the broiler.
    fr: Couvrez le riz, portez à ébullition et cuisez 12 minutes à feu très doux, jusqu'à absorption. Laissez-le finir de gonfler 10 minutes hors du feu, à couvert, et allumez le gril du four.
    es: Tapa el arroz, llévalo a ebullición y cuécelo al mínimo 12 minutos, hasta que absorba el agua. Déjalo tapado fuera del fuego 10 minutos, hasta que esté tierno, y enciende el grill.
  - timers: [{en: Salmon, fr: Saumon, es: Salmón}]
    en: Pat the salmon dry and lay it skin up on a foil-lined sheet. Broil for 7–9 minutes, until the skin blisters and the flesh flakes, at 63 °C (145 °F).
    fr: Épongez le saumon et posez-le peau dessus sur une plaque couverte d'aluminium. Faites-le griller 7 à 9 minutes, jusqu'à ce que la peau cloque et que la chair s'effeuille, à 63 °C (145 °F).
    es: Seca el salmón y ponlo con la piel hacia arriba en una bandeja con papel de aluminio. Ásalo bajo el grill de 7 a 9 minutos, hasta que la piel se tueste y la carne se separe en lascas y alcance 63 °C (145 °F).
  - uses: [water 2/3, dashi-powder, silken-tofu, miso, spring-onion]
    en: While it broils, bring the remaining water to a simmer with the dashi and tofu. Off the heat, dissolve the miso in a ladleful of the broth, stir it back in and add the scallion.
    fr: Pendant ce temps, portez le reste de l'eau à frémissement avec le dashi et le tofu. Hors du feu, délayez le miso dans une louche de bouillon, reversez le tout dans la casserole et ajoutez l'oignon nouveau.
    es: Mientras, calienta en un cazo el resto del agua con el dashi y el tofu hasta que empiece a hervir. Fuera del fuego, disuelve el miso en un cucharón de caldo, devuélvelo al cazo y añade la cebolleta fina.
  - uses: [nori-sheet]
    en: Serve the rice, soup, salmon and cucumber in separate dishes, with the nori for wrapping mouthfuls of rice.
    fr: Servez séparément le riz, la soupe, le saumon et le concombre, avec le nori pour envelopper des bouchées de riz.
    es: Sirve por separado el arroz, la sopa, el salmón y el pepino, con el nori para envolver bocados de arroz.
