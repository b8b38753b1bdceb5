title: {en: Pastéis de nata, fr: Pastéis de nata, es: Pasteles de nata portugueses}
short: {en: Pastéis de nata, fr: Pastéis de nata, es: Pasteles de nata}
description:
  en: Sugar-syrup custard blistered in spiraled pastry, eaten warm with cinnamon.
  fr: Une crème aux œufs caramélisée dans un feuilletage en spirale, à déguster encore chaude.
  es: Crema de yemas tostada en un hojaldre en espiral, para comer caliente con canela.
cuisine: portuguese
category: pastry
picture:
  vessel: plate
  colour: blue
  layers:
    - {part: pastel-de-nata, n: 3, place: ring, spread: 44, size: 1.22}
vibes: [indulgent, cozy, adventurous]
effort: project
servings: 6
minutes: {active: 45, total: 100}
needs: [oven]
smallest: {servings: 3, because: dough}
ingredients:
  - {item: puff-pastry, amount: 320 g, prep: cold}
  - {item: butter, amount: for greasing}
  - {item: sugar, amount: 180 g}
  - {item: water, amount: 90 ml}
  - {item: cinnamon-stick, amount: 1}
  - {item: lemon-zest, amount: 1 tsp}
  - {item: flour, amount: 30 g}
  - {item: milk, amount: 300 ml}
  - {item: egg-yolk, amount: 5, whole: true}
  - {item: cinnamon, amount: for dusting}
steps:
  - uses: [puff-pastry, butter]
    en: Butter a standard metal muffin pan, or more than one, preferably uncoated. Roll the pastry into a thin rectangle between sheets of parchment. Peel them off, roll it up tightly from a short side and cut into slices 2 cm (¾ inch) thick.
    fr: Beurrez une ou plusieurs plaques à muffins en métal, si possible sans revêtement. Étalez la pâte en un fin rectangle entre deux feuilles de papier cuisson. Ôtez le papier, roulez la pâte bien serré par le petit côté et coupez des tronçons de 2 cm (¾ po).
    es: Unta con mantequilla un molde metálico para magdalenas, o varios, mejor sin capa antiadherente. Estira el hojaldre en un rectángulo fino entre dos hojas de papel de horno. Retira el papel, enrolla bien el hojaldre desde un lado corto y corta rodajas de 2 cm (¾ de pulgada) de grosor.
  - timers: [{en: Pastry, fr: Pâte au frais, es: Enfriar el hojaldre}]
    en: Set each slice in a cup, spiral up. With a wet thumb, press the center thin and ease the pastry up to the rim. Refrigerate for 30 minutes, until firm, and heat the oven to 260 °C (500 °F).
    fr: Posez chaque tronçon dans une alvéole, spirale vers le haut. Avec le pouce mouillé, amincissez le centre et faites monter la pâte jusqu'au bord. Laissez raffermir 30 minutes au frais et préchauffez le four à 260 °C (500 °F).
    es: Pon cada rodaja en un hueco, con la espiral hacia arriba. Con el pulgar mojado, afina el centro y sube la masa hasta el borde. Enfría 30 minutos, hasta que esté firme, y precalienta el horno a 260 °C (500 °F).
  - uses: [sugar, water, cinnamon-stick, lemon-zest]
    timers: [{en: Syrup, fr: Sirop, es: Almíbar}]
    en: Bring the sugar, water, cinnamon stick and lemon zest to a boil over medium heat. Boil for 2–3 minutes without stirring, until the syrup reaches 104 °C (220 °F), and set aside.
    fr: Portez à ébullition le sucre, l'eau, le bâton de cannelle et le zeste, à feu moyen. Laissez bouillir 2 à 3 minutes sans remuer, jusqu'à ce que le sirop atteigne 104 °C (220 °F), puis réservez.
    es: Lleva a ebullición el azúcar, el agua, la rama de canela y la ralladura a fuego medio. Hierve de 2 a 3 minutos sin remover, hasta que el almíbar alcance 104 °C (220 °F), y reserva.
  - uses: [flour, milk]
    timers: [{en: Milk, fr: Épaississement de la crème, es: Espesar la leche}, {en: Custard cooling, fr: Repos de la crème, es: Reposo de la crema}]
    en: In another pan, whisk the flour with the cold milk, then stir over medium heat for 4 minutes, until thick. Off the heat, whisk in the syrup in a thin stream. Cool for 15 minutes, until just warm.
    fr: Dans une autre casserole, délayez la farine dans le lait froid, puis remuez 4 minutes à feu moyen, jusqu'à épaississement. Hors du feu, versez le sirop en filet en fouettant. Laissez tiédir 15 minutes.
    es: En otro cazo, deslíe la harina en la leche fría y remueve a fuego medio 4 minutos, hasta que espese. Fuera del fuego, añade el almíbar en hilo, batiendo. Deja reposar 15 minutos, hasta que la crema esté tibia.
  - uses: [egg-yolk]
    en: Whisk in the yolks and strain into a pitcher. Fill the cold shells, stopping 1 cm (1/2 inch) below the rim, as the custard rises.
    fr: Incorporez les jaunes au fouet et filtrez dans un pichet. Garnissez les fonds bien froids jusqu'à 1 cm (1/2 po) du bord, car la crème gonfle.
    es: Incorpora las yemas y cuela la crema en una jarra. Llena las tartaletas frías hasta 1 cm (1/2 pulgada) del borde, porque la crema sube.
  - timers: [{en: Tarts, fr: Pastéis, es: Pasteles}]
    en: Bake one pan at a time, high in the oven, for 13–16 minutes, until the pastry is well browned and the custard is blistered with dark spots.
    fr: Enfournez une plaque à la fois, sur la grille du haut, 13 à 16 minutes, jusqu'à ce que la pâte soit bien dorée et la crème tachetée de brun.
    es: Hornea cada molde por separado, en la parte alta del horno, de 13 a 16 minutos, hasta que el hojaldre esté bien dorado y la crema tenga manchas tostadas.
  - uses: [cinnamon]
    timers: [{en: Tarts cooling, fr: Repos des pastéis, es: Reposo de los pasteles}]
    en: Leave for 10 minutes, until the custard settles. Ease out of the pan, dust with cinnamon and eat warm.
    fr: Attendez 10 minutes que la crème retombe. Démoulez, poudrez de cannelle et dégustez les pastéis encore chauds.
    es: Espera 10 minutos, hasta que la crema se asiente. Desmolda los pasteles, espolvoréalos con canela molida y cómelos aún calientes.
