title: {en: Hotteok, fr: Hotteok, es: Hotteok}
short: {en: Hotteok, fr: Hotteok, es: Hotteok}
description:
  en: Korean winter street pancakes, filled with molten cinnamon sugar and nuts.
  fr: Les galettes d'hiver des rues de Séoul, fourrées de sucre fondu à la cannelle.
  es: Tortitas callejeras del invierno coreano, rellenas de azúcar fundido y nueces.
cuisine: korean
category: pancakes
picture:
  vessel: plate
  colour: slate
  layers:
    - {part: hotteok-cake, at: [-28, -26], size: 1.15}
    - {part: hotteok-cake, at: [32, -14], size: 1.1}
    - {part: hotteok-cake, at: [-2, 34], size: 1.3, accent: '#74340f'}
alsoFor: [dessert]
vibes: [cozy, indulgent, adventurous]
effort: project
servings: 4
minutes: {active: 45, total: 130}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: flour, amount: 250 g}
  - {item: yeast, amount: 1 1/2 tsp}
  - {item: sugar, amount: 1 tbsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: water, amount: 180 ml, prep: warm}
  - {item: vegetable-oil, amount: 4 tbsp}
  - {item: brown-sugar, amount: 90 g}
  - {item: cinnamon, amount: 1 tsp}
  - {item: walnuts, amount: 30 g, prep: finely-chopped}
steps:
  - uses: [flour, yeast, sugar, salt, water, vegetable-oil 1/4]
    timers: [{en: Beat dough, fr: Travail de la pâte, es: Batir la masa}]
    en: Mix the flour, yeast, white sugar and salt. Add the water and a quarter of the oil and beat with a spoon for 3 minutes, until sticky and elastic.
    fr: Mélangez la farine, la levure, le sucre et le sel. Ajoutez l'eau et le quart de l'huile, puis battez 3 minutes à la cuillère, jusqu'à obtenir une pâte collante et élastique.
    es: Mezcla la harina, la levadura, el azúcar blanco y la sal. Añade el agua y un cuarto del aceite y bate con una cuchara 3 minutos, hasta obtener una masa pegajosa y elástica.
  - timers: [{en: First rise, fr: Première pousse, es: Primer levado}, {en: Second rise, fr: Seconde pousse, es: Segundo levado}]
    en: Cover and leave somewhere warm for 1 hour, until doubled. Knock out the air and leave for another 20 minutes, until puffy again.
    fr: Couvrez et laissez lever la pâte 1 heure dans un endroit tiède, jusqu'à ce qu'elle double de volume. Dégazez-la, puis laissez-la regonfler 20 minutes.
    es: Tápala y déjala 1 hora en un sitio cálido, hasta que doble su volumen. Desgasifícala y espera otros 20 minutos, hasta que vuelva a hincharse.
  - uses: [brown-sugar, cinnamon, walnuts]
    en: Stir together the brown sugar, cinnamon and walnuts, breaking up any lumps.
    fr: Mélangez la cassonade, la cannelle et les cerneaux de noix en écrasant les grumeaux.
    es: Mezcla el azúcar moreno, la canela y las nueces, deshaciendo los terrones.
  - uses: [vegetable-oil 1/4]
    en: Coat your hands and a plate with a little of the oil. Flatten an egg-sized piece of dough in your palm, add a heaped spoonful of filling and pinch the edges firmly over it. Fill the rest.
    fr: Enduisez vos mains et une assiette d'un peu d'huile. Aplatissez dans la paume un pâton gros comme un œuf, déposez-y une bonne cuillerée de garniture et soudez bien les bords. Façonnez les autres.
    es: Unta un plato con un poco de aceite y engrásate también las manos. Aplana en la palma una porción de masa del tamaño de un huevo, pon una cucharada colmada de relleno y ciérrala pellizcando bien. Repite con el resto de la masa.
  - uses: [vegetable-oil 1/2]
    timers: [{en: Sealing hotteok, fr: Hotteok côté soudure, es: Sellar los hotteok}]
    en: Heat some of the remaining oil in a large nonstick pan over medium heat. Add a few balls, seam down, and cook for 1 minute, until sealed. Flip and press to a finger's thickness with a greased spatula.
    fr: Chauffez une partie de l'huile restante à feu moyen dans une grande poêle antiadhésive. Saisissez quelques boules 1 minute, côté soudure, pour les sceller. Retournez-les et aplatissez-les à un doigt d'épaisseur avec une spatule huilée.
    es: Calienta parte del aceite restante a fuego medio en una sartén grande antiadherente. Sella unas cuantas bolas 1 minuto, con el cierre hacia abajo. Dales la vuelta y aplástalas con una espátula engrasada hasta dejarlas de un dedo de grosor.
  - timers: [{en: Hotteok, fr: Hotteok, es: Hotteok}, {en: "Hotteok, cooling", fr: Repos des hotteok, es: Templar los hotteok}]
    en: Cover and cook over medium-low heat for 4–5 minutes, turning once, until golden and puffed. Cook the rest the same way, oiling the pan for each batch. Wait 3 minutes before biting, as the syrup inside is scalding.
    fr: Couvrez et cuisez 4 à 5 minutes à feu assez doux, en retournant les galettes une fois, jusqu'à ce qu'elles soient dorées et gonflées. Cuisez les suivantes de la même façon, en huilant la poêle à chaque fois. Attendez 3 minutes avant de croquer, car le sirop est brûlant.
    es: Tapa y cocina los hotteok a fuego medio-bajo de 4 a 5 minutos, dándoles la vuelta una vez, hasta que se doren y se inflen. Haz el resto igual, con un poco de aceite en cada tanda. Espera 3 minutos antes de comerlos, porque el almíbar del interior quema mucho.
