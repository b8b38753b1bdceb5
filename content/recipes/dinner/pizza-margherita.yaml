title: {en: Pizza margherita, fr: Pizza margherita, es: Pizza margarita}
short: {en: Pizza margherita, fr: Pizza margherita, es: Pizza margarita}
description:
  en: Slow-risen dough, raw tomato sauce and pools of mozzarella, blistered in a home oven.
  fr: Une pâte à pousse lente, garnie de tomate crue et de mozzarella fondante, cuite à four très chaud.
  es: Masa de fermentación lenta, tomate crudo y mozzarella fundida, en el horno de casa.
cuisine: italian
category: pizza
picture:
  vessel: none
  layers:
    - {part: sauce, spread: 82}
    - {part: mozzarella-pool, n: 9, spread: 54, size: 1.15}
    - {part: blistered-rim}
    - {part: leaf, n: 7, spread: 52, size: 1.5}
vibes: [comforting, indulgent]
effort: project
servings: 4
minutes: {active: 55, total: 275}
needs: [oven]
smallest: {servings: 2, because: dough}
ingredients:
  - {item: bread-flour, amount: 560 g}
  - {item: yeast, amount: 1 tsp}
  - {item: salt, amount: 2 1/2 tsp}
  - {item: water, amount: 360 ml, prep: warm}
  - {item: olive-oil, amount: 3 tbsp}
  - {item: canned-tomatoes, amount: 400 g}
  - {item: mozzarella, amount: 375 g, prep: torn}
  - {item: flour, amount: for dusting}
  - {item: basil, amount: 15 g, prep: leaves}
steps:
  - uses: [bread-flour, yeast, salt 4/5, water, olive-oil 1/3]
    timers: [{en: Kneading, fr: Pétrissage, es: Amasado}]
    en: Mix the bread flour, yeast and most of the salt, then add the water and a little of the oil. Knead for 10 minutes, until the dough is smooth and lets go of the counter.
    fr: Mélangez la farine de force, la levure et presque tout le sel, puis ajoutez l'eau et une partie de l'huile. Pétrissez 10 minutes, jusqu'à ce que la pâte soit lisse et ne colle plus.
    es: Mezcla la harina de fuerza, la levadura y casi toda la sal, y añade el agua y un poco de aceite. Amasa 10 minutos, hasta que la masa esté lisa y se despegue de la mesa.
  - timers: [{en: Dough, fr: Pousse de la pâte, es: Masa}]
    en: Cover in a bowl and leave at room temperature for 2 hours, until doubled.
    fr: Laissez lever 2 heures à température ambiante dans un saladier couvert, jusqu'à ce que la pâte double de volume.
    es: Déjala 2 horas a temperatura ambiente en un bol tapado, hasta que doble su volumen.
  - timers: [{en: Dough balls, fr: Pâtons, es: Bolas de masa}]
    uses: [flour]
    en: Cut a piece per person, roll each into a taut ball and set them well apart on a floured tray. Cover and leave for 90 minutes, until puffy and slack. Partway through, put a pizza stone or upturned baking sheet high in the oven and heat it to 260 °C (500 °F).
    fr: Façonnez une boule bien serrée par personne et espacez ces pâtons sur un plateau fariné. Couvrez-les et laissez-les gonfler et se détendre 90 minutes. À mi-parcours, placez une pierre à pizza ou une plaque retournée en haut du four et préchauffez-le à 260 °C (500 °F).
    es: Forma bolas tensas, una por persona, y ponlas bien separadas en una fuente enharinada. Tápalas y espera 90 minutos, hasta que estén hinchadas y relajadas. A mitad del reposo, pon una piedra para pizza o una bandeja del revés en la parte alta del horno y caliéntalo a 260 °C (500 °F).
  - uses: [canned-tomatoes, salt 1/5, mozzarella]
    en: Drain the thin juice from the tomatoes and crush them with the remaining salt; the sauce needs no cooking. Spread the mozzarella on paper towel to dry.
    fr: Égouttez légèrement les tomates et écrasez-les avec le reste du sel ; inutile de cuire cette sauce. Faites égoutter la mozzarella sur du papier absorbant.
    es: Escurre un poco el tomate y aplástalo con la sal restante; la salsa va en crudo. Extiende la mozzarella sobre papel de cocina para que se seque.
  - uses: [flour]
    en: Dust a ball with flour and press it out from the center, sparing the rim. Stretch it over your knuckles to 28 cm (11 inches) and lay it on a well-floured peel or board.
    fr: Farinez un pâton et aplatissez-le du centre vers le bord, sans écraser celui-ci. Étirez-le sur vos poings jusqu'à 28 cm (11 po) et posez-le sur une pelle ou une planche bien farinée.
    es: Espolvorea una bola con harina y aplástala desde el centro, respetando el borde. Estírala sobre los nudillos hasta 28 cm (11 pulgadas) y ponla en una pala o tabla bien enharinada.
  - timers: [{en: Pizza, fr: Pizza, es: Pizza}]
    en: Spread thinly with tomato and dot with cheese. Check that it slides, shuffle it onto the hot stone and bake for 6–8 minutes, until the rim is puffed and spotted brown.
    fr: Couvrez d'une fine couche de tomate et parsemez de mozzarella. Vérifiez que la pizza ne colle pas, faites-la glisser sur la pierre chaude et laissez cuire 6 à 8 minutes, jusqu'à ce que le bord soit gonflé et tacheté de brun.
    es: Extiende una capa fina de tomate y reparte el queso. Comprueba que la pizza no se ha pegado, deslízala sobre la piedra y hornea de 6 a 8 minutos, hasta que el borde esté inflado y con manchas tostadas.
  - uses: [basil, olive-oil 2/3]
    en: Finish each pizza with basil and a thread of the remaining oil, and share it while the next one bakes.
    fr: Terminez chaque pizza par du basilic et un filet de l'huile restante, et partagez-la pendant que cuit la suivante.
    es: Termina cada pizza con albahaca y un hilo del aceite restante, y sírvela para compartir mientras se hace la siguiente.
