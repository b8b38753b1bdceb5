title: {en: Cinnamon rolls, fr: Brioches roulées à la cannelle, es: Rollos de canela}
short: {en: Cinnamon rolls, fr: Roulés à la cannelle, es: Rollos de canela}
description:
  en: Pillowy spirals with sticky centers and cream cheese icing melting into them.
  fr: Des spirales moelleuses au cœur fondant, nappées d'un glaçage au fromage frais.
  es: Espirales mullidas de centro meloso, con glaseado de queso derritiéndose encima.
cuisine: american
category: pastry
picture:
  vessel: baking-dish
  colour: teal
  layers:
    - {part: puree, colour: '#8a4a1c'}
    - {part: iced-cinnamon-roll, n: 4, place: grid, spread: [38, 31], size: 1.22}
alsoFor: [snack, dessert]
vibes: [cozy, indulgent, comforting]
effort: project
servings: 12
minutes: {active: 45, total: 220}
needs: [oven]
smallest: {servings: 6, because: dough}
pan: {kind: tin, cm: [23, 33]}
ingredients:
  - {item: flour, amount: 530 g}
  - {item: sugar, amount: 50 g}
  - {item: yeast, amount: 2 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: milk, amount: 240 ml, prep: warm}
  - {item: egg, amount: 2}
  - {item: butter, amount: 170 g, prep: softened}
  - {item: vegetable-oil, amount: for greasing}
  - {item: brown-sugar, amount: 160 g}
  - {item: cinnamon, amount: 2 tbsp}
  - {item: cream-cheese, amount: 115 g, prep: room-temperature}
  - {item: powdered-sugar, amount: 120 g}
  - {item: vanilla, amount: 1 tsp}
steps:
  - uses: [flour, sugar, yeast, salt, milk, egg, butter 1/2]
    timers: [{en: Knead dough, fr: Pétrissage de la pâte, es: Amasado}]
    en: Mix the flour, sugar, yeast, salt, milk and eggs to a rough dough. Work in half the butter and knead for 10 minutes, until soft, stretchy and only slightly tacky.
    fr: Mélangez la farine, le sucre, la levure, le sel, le lait et les œufs. Incorporez la moitié du beurre et pétrissez 10 minutes, jusqu'à ce que la pâte soit souple, élastique et à peine collante.
    es: Mezcla la harina, el azúcar, la levadura, la sal, la leche y los huevos. Incorpora la mitad de la mantequilla y amasa 10 minutos, hasta que la masa esté suave, elástica y apenas pegajosa.
  - timers: [{en: First rise, fr: Première pousse, es: Primer levado}]
    en: Cover the bowl and leave somewhere warm for 60–75 minutes, until the dough has doubled.
    fr: Couvrez le saladier et laissez lever au chaud 60 à 75 minutes, jusqu'à ce que la pâte ait doublé.
    es: Tapa el bol y déjalo en un sitio cálido de 60 a 75 minutos, hasta que la masa doble su tamaño.
  - uses: [vegetable-oil, butter 1/2, brown-sugar, cinnamon]
    en: Rub the counter with oil and roll the dough into a rectangle 30 cm (12 inches) wide and 5 mm (¼ inch) thick. Mash the remaining butter with the brown sugar and cinnamon and spread it over.
    fr: Passez un peu d'huile sur le plan de travail et abaissez la pâte en un rectangle de 30 cm (12 po) de large et 5 mm (¼ po) d'épaisseur. Travaillez le reste du beurre avec la cassonade et la cannelle, et tartinez-en la pâte.
    es: Unta la encimera de aceite y estira la masa en un rectángulo de 30 cm (12 pulgadas) de ancho y 5 mm (¼ de pulgada) de grosor. Mezcla el resto de la mantequilla con el azúcar moreno y la canela, y extiende esta pasta por encima.
  - en: Roll up snugly from a long side. Cut one roll per serving by looping a thread around the log and pulling, and arrange in a lined {pan} pan.
    fr: Roulez serré en partant d'un grand côté. Coupez le boudin en autant de tranches que de portions, à l'aide d'un fil croisé autour, et rangez-les dans un moule de {pan} chemisé de papier cuisson.
    es: Enrolla la masa desde un lado largo, apretando. Corta un rollo por ración rodeando el cilindro con un hilo y tirando de los extremos, y coloca los rollos en un molde forrado de {pan}.
  - timers: [{en: Second rise, fr: Seconde pousse, es: Último levado}]
    en: Cover and let rise for 45 minutes, until puffy and touching. Toward the end, heat the oven to 180 °C (350 °F).
    fr: Couvrez et laissez pousser 45 minutes, jusqu'à ce que les brioches soient gonflées et se touchent. Vers la fin, préchauffez le four à 180 °C (350 °F).
    es: Tapa y deja levar 45 minutos, hasta que los rollos se hinchen y se toquen. Hacia el final, precalienta el horno a 180 °C (350 °F).
  - timers: [{en: Rolls, fr: Brioches, es: Rollos}]
    en: Bake for 24–28 minutes, until light golden and the middle rolls spring back when pressed.
    fr: Enfournez 24 à 28 minutes, jusqu'à ce que les brioches soient blondes et que celles du centre résistent sous le doigt.
    es: Hornea de 24 a 28 minutos, hasta que estén algo dorados y los del centro recuperen la forma al presionarlos.
  - uses: [cream-cheese, powdered-sugar, vanilla]
    timers: [{en: "Rolls, cooling", fr: Repos des brioches, es: Templar los rollos}]
    en: Cool for 10 minutes, until warm rather than hot. Beat the cream cheese, powdered sugar and vanilla smooth and spread over the rolls.
    fr: Laissez-les tiédir 10 minutes. Battez le fromage frais, le sucre glace et la vanille en une crème lisse et étalez-la sur les brioches.
    es: Deja que se templen 10 minutos. Bate el queso crema, el azúcar glas y la vainilla hasta obtener un glaseado liso y extiéndelo sobre los rollos.
