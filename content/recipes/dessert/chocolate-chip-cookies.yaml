title: {en: Chocolate chip cookies, fr: Cookies aux pépites de chocolat, es: Galletas americanas con trozos de chocolate}
short: {en: Cookies, fr: Cookies, es: Galletas americanas}
description:
  en: Crisp at the rim, chewy in the middle and full of melted chocolate.
  fr: Croustillants au bord, moelleux au centre et pleins de chocolat fondu.
  es: Crujientes por el borde, tiernas en el centro y llenas de chocolate fundido.
cuisine: american
category: cookie
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: choc-chip-cookie, n: 5, place: ring, spread: 46, size: 1.1}
    - {part: choc-chip-cookie, size: 1.25}
alsoFor: [snack]
vibes: [comforting, indulgent, cozy]
effort: medium
servings: 8
minutes: {active: 20, total: 75}
needs: [oven]
smallest: {servings: 4, because: dough}
ingredients:
  - {item: butter, amount: 115 g, prep: melted}
  - {item: brown-sugar, amount: 110 g}
  - {item: sugar, amount: 60 g}
  - {item: egg, amount: 1}
  - {item: vanilla, amount: 2 tsp}
  - {item: flour, amount: 190 g}
  - {item: baking-soda, amount: 1/2 tsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: dark-chocolate, amount: 170 g, prep: roughly-chopped}
steps:
  - uses: [butter, brown-sugar, sugar, egg, vanilla]
    timers: [{en: Egg and sugar, fr: Œuf et sucre, es: Huevo y azúcar}]
    en: Whisk the barely warm butter with the brown sugar and white sugar. Add the egg and vanilla and whisk hard for 1 minute, until smooth and a shade paler.
    fr: Fouettez le beurre à peine tiède avec la cassonade et le sucre. Ajoutez l'œuf et la vanille, et battez vivement 1 minute, jusqu'à ce que le mélange soit lisse et plus clair.
    es: Mezcla la mantequilla apenas tibia con el azúcar moreno y el blanco. Añade el huevo y la vainilla, y bate con fuerza 1 minuto, hasta que la mezcla quede lisa y algo más clara.
  - uses: [flour, baking-soda, salt, dark-chocolate]
    en: Mix the flour, baking soda and salt, and stir them in with a spatula. When only a few white streaks remain, fold in the chocolate.
    fr: Mélangez la farine, le bicarbonate et le sel, et incorporez-les à la spatule. Quand la farine a presque disparu, ajoutez le chocolat.
    es: Mezcla la harina, el bicarbonato y la sal, e incorpóralos con una espátula. Cuando apenas se vea harina, añade el chocolate.
  - timers: [{en: Dough, fr: Pâte au frais, es: Enfriar la masa}]
    en: Scoop into mounds the size of a golf ball and refrigerate for 25 minutes, until firm. Meanwhile, heat the oven to 180 °C (350 °F) and line baking sheets with parchment.
    fr: Formez des boules de la taille d'une balle de golf et laissez-les raffermir 25 minutes au réfrigérateur. Pendant ce temps, préchauffez le four à 180 °C (350 °F) et couvrez des plaques de papier cuisson.
    es: Forma bolas del tamaño de una pelota de golf y enfríalas 25 minutos en la nevera, hasta que estén firmes. Mientras, precalienta el horno a 180 °C (350 °F) y forra unas bandejas con papel.
  - timers: [{en: Cookies, fr: Cookies, es: Galletas}]
    en: Space them well apart and bake a sheet at a time for 11–13 minutes, until the edges are golden and the centers still look puffy and underdone.
    fr: Espacez bien les boules sur les plaques et enfournez, plaque par plaque, 11 à 13 minutes, jusqu'à ce que les bords dorent. Le centre doit rester gonflé et paraître à peine cuit.
    es: Coloca las bolas bien separadas y hornea las bandejas de una en una, de 11 a 13 minutos, hasta que los bordes se doren y el centro siga hinchado y parezca poco hecho.
  - timers: [{en: Cookies cooling, fr: Repos des cookies, es: Reposo de las galletas}]
    en: Leave on the sheet for 5 minutes, until firm enough to lift, and eat while the chocolate is soft.
    fr: Laissez les cookies 5 minutes sur la plaque, le temps qu'ils se tiennent, et dégustez tant que le chocolat est fondant.
    es: Deja las galletas 5 minutos en la bandeja, hasta que puedas levantarlas, y cómelas con el chocolate aún blando.
