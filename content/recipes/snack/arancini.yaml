title: {en: Saffron arancini, fr: Arancini au safran, es: Arancini de azafrán}
short: {en: Arancini, fr: Arancini, es: Arancini}
description:
  en: Golden Sicilian rice balls with a heart of melting mozzarella.
  fr: Les boules de riz siciliennes, panées, au cœur de mozzarella filante.
  es: Bolas de arroz sicilianas, doradas, con corazón de mozzarella fundida.
cuisine: italian
category: rice
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: arancino, n: 3, place: ring, spread: 44, turn: 0, size: 1.3}
    - {part: arancino, at: [0, 22], size: 1.3, accent: '#f3c23e'}
vibes: [indulgent, comforting]
effort: project
servings: 6
minutes: {active: 70, total: 155}
needs: [deep-frying]
smallest: {servings: 3, because: frying}
ingredients:
  - {item: butter, amount: 40 g}
  - {item: onion, amount: 1/2, prep: finely-chopped}
  - {item: risotto-rice, amount: 250 g}
  - {item: vegetable-stock, amount: 720 ml, prep: hot}
  - {item: saffron, amount: pinch}
  - {item: salt, amount: 1/2 tsp}
  - {item: parmesan, amount: 60 g, prep: finely-grated}
  - {item: mozzarella, amount: 125 g, prep: diced}
  - {item: flour, amount: 75 g}
  - {item: water, amount: 120 ml}
  - {item: breadcrumbs, amount: 130 g}
  - {item: vegetable-oil, amount: for frying}
steps:
  - uses: [butter 1/2, onion, risotto-rice]
    timers: [{en: Onion, fr: Oignon, es: Cebolla}]
    en: Melt half the butter in a saucepan over medium heat and cook the onion for 5 minutes, until translucent. Stir in the rice until it glistens.
    fr: Faites fondre la moitié du beurre à feu moyen dans une casserole et laissez suer l'oignon 5 minutes, jusqu'à ce qu'il soit translucide. Ajoutez le riz et nacrez-le.
    es: Derrite la mitad de la mantequilla en una cazuela a fuego medio y pocha la cebolla 5 minutos, hasta que esté transparente. Añade el arroz y rehógalo hasta que brille.
  - uses: [vegetable-stock, saffron, salt]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: Add the stock, saffron and salt. Simmer over medium-low heat for 18–20 minutes, stirring often, until the rice is tender and stiff enough to hold a spoon upright.
    fr: Ajoutez le bouillon, le safran et le sel. Laissez frémir 18 à 20 minutes à feu assez doux, en remuant souvent, jusqu'à ce que le riz soit tendre et que la cuillère y tienne debout.
    es: Agrega el caldo, el azafrán y la sal. Cuece a fuego medio-bajo de 18 a 20 minutos, removiendo a menudo, hasta que el arroz esté tierno y la cuchara se sostenga de pie.
  - uses: [butter 1/2, parmesan]
    timers: [{en: "Rice, chilling", fr: Riz au frais, es: Arroz en la nevera}]
    en: Beat in the Parmesan and remaining butter. Spread thinly on a tray and, as soon as it stops steaming, chill for 1 hour, until cold and firm.
    fr: Incorporez vivement le parmesan et le reste du beurre. Étalez en couche fine sur un plateau et, dès que le riz ne fume plus, laissez-le raffermir 1 heure au réfrigérateur.
    es: Incorpora el parmesano y el resto de la mantequilla. Extiende el arroz en una capa fina en una bandeja y, en cuanto deje de humear, mételo 1 hora en la nevera, hasta que esté frío y firme.
  - uses: [mozzarella]
    en: Blot the mozzarella dry. With wet hands, hollow an egg-sized scoop of rice, tuck in some cheese and squeeze into a tight ball with no cracks.
    fr: Épongez la mozzarella. Les mains mouillées, creusez une portion de riz grosse comme un œuf, glissez-y du fromage et refermez en serrant bien, pour former une boule sans fissure.
    es: Seca la mozzarella con papel de cocina. Con las manos mojadas, ahueca una porción de arroz del tamaño de un huevo, rellénala de mozzarella y aprieta hasta formar una bola sin grietas.
  - uses: [flour, water, breadcrumbs]
    en: Whisk the flour and water to a smooth batter. Dip each ball, let it drip and roll it in the breadcrumbs.
    fr: Fouettez la farine et l'eau jusqu'à obtenir une pâte lisse. Trempez-y chaque boule, laissez-la s'égoutter et roulez-la dans la chapelure.
    es: Bate la harina con el agua hasta que no haya grumos. Baña cada bola, deja que escurra y pásala por el pan rallado.
  - uses: [vegetable-oil]
    timers: [{en: Arancini, fr: Arancini, es: Arancini}]
    en: Fill a deep pot a third full of oil and heat to 170 °C (340 °F). Fry a few at a time for 5–6 minutes, turning, until deep gold and piping hot in the center. Drain on paper towels.
    fr: Remplissez d'huile une casserole haute jusqu'au tiers et chauffez à 170 °C (340 °F). Faites frire les arancini par petites quantités, 5 à 6 minutes en les retournant, jusqu'à ce qu'ils soient bien dorés et brûlants à cœur. Égouttez sur du papier absorbant.
    es: Llena de aceite una cazuela honda hasta un tercio de su altura y caliéntalo a 170 °C (340 °F). Fríe los arancini en tandas pequeñas, de 5 a 6 minutos, dándoles la vuelta, hasta que estén bien dorados y muy calientes por dentro. Escúrrelos sobre papel de cocina.
