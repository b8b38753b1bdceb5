title: {en: Veal blanquette, fr: Blanquette de veau, es: Blanqueta de ternera}
short: {en: Blanquette de veau, fr: Blanquette de veau, es: Blanqueta de ternera}
description:
  en: Gently poached veal with carrots and mushrooms in a velvety white sauce, with rice.
  fr: Du veau fondant, des carottes et des champignons en sauce blanche veloutée, avec du riz.
  es: Ternera tierna con zanahorias y champiñones en salsa blanca aterciopelada, con arroz.
cuisine: french
category: stew
picture:
  vessel: pot
  colour: navy
  layers:
    - {part: sauce, colour: '#f9efd4', accent: '#ecd8a8'}
    - {part: chunk, of: veal-shoulder, n: 11, spread: 56, size: 1.8, colour: '#dfb98c'}
    - {part: carrot, n: 8, size: 1.25}
    - {part: mushroom, n: 5, size: 1.05, colour: '#f0dcbc'}
    - {part: needles, at: [-4, 6], size: 1.2, turn: 30}
vibes: [comforting, cozy]
effort: project
servings: 6
minutes: {active: 40, total: 150}
needs: []
smallest: {servings: 3, because: simmer}
ingredients:
  - {item: veal-shoulder, amount: 1200 g, prep: in-chunks}
  - {item: water, amount: to cover}
  - {item: onion, amount: 1, prep: halved}
  - {item: carrot, amount: 4, prep: peeled-chunks}
  - {item: bay-leaf, amount: 1}
  - {item: thyme-sprig, amount: 3}
  - {item: salt, amount: to taste}
  - {item: rice, amount: 400 g}
  - {item: butter, amount: 60 g}
  - {item: mushroom, amount: 300 g, prep: quartered}
  - {item: flour, amount: 50 g}
  - {item: heavy-cream, amount: 180 ml}
  - {item: egg-yolk, amount: 2}
  - {item: lemon-juice, amount: 1 tbsp}
steps:
  - uses: [veal-shoulder, water, onion, carrot, bay-leaf, thyme-sprig, salt]
    timers: [{en: Veal, fr: Veau, es: Ternera}]
    en: In a large pot, just cover the veal with cold water, bring to a simmer and skim well. Add the onion, carrots, herbs and some salt. Cover and simmer gently for 90 minutes, until tender, topping up as needed.
    fr: Dans une grande cocotte, couvrez le veau d'eau froide à hauteur, portez à frémissement et écumez. Ajoutez l'oignon, les carottes et les herbes, puis salez. Laissez frémir 90 minutes à couvert, jusqu'à ce que la viande soit fondante, en rajoutant de l'eau au besoin.
    es: Pon la ternera en una cazuela grande con el agua fría justa para cubrirla, llévala a un hervor suave y retira la espuma. Añade la cebolla, las zanahorias, el laurel, el tomillo y sal. Tapa y cuece a fuego suave 90 minutos, hasta que la carne esté tierna, reponiendo agua si hace falta.
  - uses: [rice, salt]
    timers: [{en: Rice, fr: Riz, es: Arroz}]
    en: When the veal is tender, boil the rice in salted water for 13 minutes, until cooked through. Drain and cover.
    fr: Quand le veau est prêt, faites cuire le riz 13 minutes à l'eau bouillante salée, jusqu'à ce qu'il soit tendre. Égouttez et couvrez.
    es: Cuando la carne esté tierna, hierve el arroz 13 minutos en agua con sal, hasta que esté en su punto. Escúrrelo y tápalo.
  - uses: [butter, mushroom]
    timers: [{en: Mushrooms, fr: Champignons, es: Champiñones}]
    en: Meanwhile, strain the stew, keeping the broth, veal and carrots. In the empty pot, cook the mushrooms in the butter over medium heat for 5 minutes, until soft but pale.
    fr: Pendant ce temps, égouttez la viande et les carottes en gardant le bouillon. Dans la cocotte vide, faites suer les champignons au beurre 5 minutes à feu moyen, sans les colorer.
    es: Mientras, cuela el guiso y reserva el caldo, la carne y las zanahorias. En la cazuela vacía, rehoga los champiñones con la mantequilla 5 minutos a fuego medio, hasta que estén tiernos pero sin dorarse.
  - uses: [flour]
    timers: [{en: Sauce, fr: Sauce, es: Salsa}]
    en: Stir in the flour, then enough broth, a ladleful at a time, to make a sauce that coats a spoon. Add the veal and carrots and simmer for 8 minutes, until silky.
    fr: Incorporez la farine, puis versez du bouillon louche après louche, sans cesser de remuer, jusqu'à obtenir une sauce nappante. Remettez le veau et les carottes et laissez frémir 8 minutes, jusqu'à ce que la sauce soit veloutée.
    es: Añade la harina y después caldo, cucharón a cucharón, hasta lograr una salsa que nape la cuchara. Incorpora la carne y las zanahorias y cuece a fuego suave 8 minutos, hasta que la salsa esté sedosa.
  - uses: [heavy-cream, egg-yolk, lemon-juice, salt]
    timers: [{en: Cream and yolks, fr: Liaison de la sauce, es: Ligar la salsa}]
    en: Whisk the cream and yolks with a little of the liquid from the pot. Stir into the stew over low heat for 2 minutes, until it reaches 71 °C (160 °F); do not let it boil. Add the lemon juice, season with salt and serve with the rice.
    fr: Fouettez la crème et les jaunes avec un peu de sauce chaude. Versez dans la cocotte et remuez 2 minutes à feu doux, jusqu'à 71 °C (160 °F), sans faire bouillir. Ajoutez le jus de citron, salez et servez avec le riz.
    es: Bate la nata y las yemas con un poco de salsa caliente. Vierte la mezcla en la cazuela y remueve 2 minutos a fuego bajo, hasta alcanzar 71 °C (160 °F), sin que hierva. Añade el zumo de limón, ajusta de sal y sirve con el arroz.
