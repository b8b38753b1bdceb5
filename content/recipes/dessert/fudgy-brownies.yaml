title: {en: Fudgy brownies, fr: Brownies fondants, es: Brownies jugosos}
short: {en: Brownies, fr: Brownies, es: Brownies}
description:
  en: Dense and dark under a paper-thin, crackled top.
  fr: Denses et très chocolatés, sous une fine croûte craquelée.
  es: Densos y oscuros, bajo una costra fina y cuarteada.
cuisine: american
category: cake
picture:
  vessel: side-plate
  colour: blush
  layers:
    - {part: fudgy-brownie, at: [-30, 30], size: 0.85}
    - {part: fudgy-brownie, at: [34, 42], size: 0.82}
    - {part: fudgy-brownie, at: [0, 4], size: 0.88, turn: -4}
    - {part: fudgy-brownie, at: [4, -28], size: 0.85, turn: 5}
alsoFor: [snack]
vibes: [indulgent, comforting]
effort: project
servings: 9
minutes: {active: 15, total: 85}
needs: [oven]
smallest: {servings: 4, because: tin}
pan: {kind: tin, cm: [20, 20]}
ingredients:
  - {item: butter, amount: 140 g, prep: cubed}
  - {item: dark-chocolate, amount: 180 g, prep: chopped}
  - {item: egg, amount: 3, prep: room-temperature}
  - {item: sugar, amount: 225 g}
  - {item: vanilla, amount: 1 tsp}
  - {item: flour, amount: 85 g}
  - {item: cocoa, amount: 25 g}
  - {item: salt, amount: 1/2 tsp}
  - {item: walnuts, amount: 80 g, prep: roughly-chopped}
steps:
  - uses: [butter, dark-chocolate]
    en: Heat the oven to 180 °C (350 °F) and line a {pan} pan with parchment. Melt the butter and chocolate over very low heat, stirring, and set aside.
    fr: Préchauffez le four à 180 °C (350 °F) et chemisez un moule de {pan}. Faites fondre le beurre et le chocolat à feu très doux en remuant, puis réservez.
    es: Precalienta el horno a 180 °C (350 °F) y forra con papel un molde de {pan}. Funde la mantequilla y el chocolate a fuego muy bajo, removiendo, y reserva.
  - uses: [egg, sugar, vanilla]
    timers: [{en: Eggs and sugar, fr: Œufs et sucre, es: Huevos y azúcar}]
    en: Whisk the eggs, sugar and vanilla hard for 3 minutes, until pale and thick. This is what gives the shiny crust.
    fr: Fouettez vivement les œufs, le sucre et la vanille 3 minutes, jusqu'à ce que le mélange blanchisse et épaississe. C'est le secret de la croûte brillante.
    es: Bate los huevos, el azúcar y la vainilla enérgicamente con varillas 3 minutos, hasta que blanqueen y espesen. De ahí sale la costra brillante.
  - uses: [flour, cocoa, salt, walnuts]
    en: Stir in the warm chocolate. Sift over the flour, cocoa and salt, add the walnuts and fold just until no dry patches remain.
    fr: Incorporez le chocolat tiède. Tamisez dessus la farine, le cacao et le sel, ajoutez les noix et mélangez juste assez pour que la pâte soit homogène.
    es: Incorpora el chocolate tibio. Tamiza encima la harina, el cacao y la sal, añade las nueces y mezcla lo justo para que no quede nada seco.
  - timers: [{en: Brownies, fr: Brownies, es: Brownies}]
    en: Spread in the pan and bake for 26–30 minutes, until the middle no longer wobbles and a skewer comes out with damp crumbs.
    fr: Étalez dans le moule et enfournez 26 à 30 minutes, jusqu'à ce que le centre ne tremble plus et qu'une pique ressorte avec des miettes humides.
    es: Extiende en el molde y hornea de 26 a 30 minutos, hasta que el centro no tiemble y un palillo salga con migas húmedas.
  - timers: [{en: Brownies cooling, fr: Repos des brownies, es: Reposo de los brownies}]
    en: Cool in the pan on a rack for 30 minutes, until firm enough to lift out. Cut into squares, soft while warm and neater once cold.
    fr: Laissez tiédir 30 minutes dans le moule, sur une grille, jusqu'à ce que le gâteau se tienne. Coupez-le en carrés. Tiède, il est fondant ; froid, il se découpe plus nettement.
    es: Deja templar el brownie 30 minutos en el molde, sobre una rejilla, hasta que puedas sacarlo. Córtalo en cuadrados; templados están más tiernos y en frío el corte queda más limpio.
