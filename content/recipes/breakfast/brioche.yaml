title: {en: Brioche loaf, fr: Brioche Nanterre, es: Brioche de molde}
short: {en: Brioche, fr: Brioche, es: Brioche}
description:
  en: A golden, butter-rich loaf that pulls apart in long, feathery strands.
  fr: Une brioche pur beurre, dorée, à la mie longue et filante.
  es: Un pan dorado y rico en mantequilla, de miga que se deshace en hebras.
cuisine: french
category: bread
picture:
  vessel: side-plate
  colour: blue
  layers:
    - {part: brioche-loaf, at: [0, -4], size: 1.15}
alsoFor: [snack]
vibes: [comforting, indulgent]
effort: project
servings: 8
minutes: {active: 45, total: 815}
needs: [oven, mixer]
smallest: {servings: 8, because: dough}
pan: {kind: loaf, cm: [23]}
ingredients:
  - {item: bread-flour, amount: 325 g}
  - {item: sugar, amount: 40 g}
  - {item: yeast, amount: 2 tsp}
  - {item: salt, amount: 1 tsp}
  - {item: egg, amount: 3, prep: cold}
  - {item: milk, amount: 60 ml, prep: cold}
  - {item: butter, amount: 160 g, prep: softened}
  - {item: flour, amount: for dusting}
  - {item: egg-yolk, amount: 1}
  - {item: water, amount: 2 tsp}
steps:
  - uses: [bread-flour, sugar, yeast, salt, egg, milk]
    timers: [{en: Knead dough, fr: Pétrissage de la pâte, es: Amasado}]
    en: In a stand mixer with the dough hook, knead the bread flour, sugar, yeast, salt, eggs and milk on medium-low for 10 minutes, until elastic and pulling away from the bowl.
    fr: Au robot muni du crochet, pétrissez la farine de force, le sucre, la levure, le sel, les œufs et le lait 10 minutes à petite vitesse, jusqu'à ce que la pâte soit élastique et se décolle de la cuve.
    es: En la amasadora con el gancho, trabaja la harina de fuerza, el azúcar, la levadura, la sal, los huevos y la leche 10 minutos a velocidad media-baja, hasta que la masa esté elástica y se despegue del bol.
  - uses: [butter]
    timers: [{en: Kneading in the butter, fr: Pétrissage avec le beurre, es: Segundo amasado}]
    en: Add the butter a lump at a time, letting each disappear. Knead for 10–12 minutes more, until the dough is glossy and stretches thin enough to see light through.
    fr: Ajoutez le beurre morceau par morceau, en attendant que chacun soit absorbé. Pétrissez encore 10 à 12 minutes, jusqu'à ce que la pâte brille et s'étire en un voile translucide.
    es: Añade la mantequilla trozo a trozo, esperando a que se integre cada uno. Amasa de 10 a 12 minutos más, hasta que la masa brille y se estire en una membrana translúcida.
  - timers: [{en: First rise, fr: Première pousse, es: Primer levado}, {en: "Dough, chilling", fr: Pâte au frais, es: Reposo en frío}]
    en: Cover and let rise for 90 minutes, until nearly doubled. Fold the dough over to deflate it, cover tightly and refrigerate for 8 hours, until firm.
    fr: Couvrez et laissez lever 90 minutes, jusqu'à ce que la pâte ait presque doublé. Rabattez-la pour la dégazer, filmez et réfrigérez 8 heures, jusqu'à ce qu'elle soit ferme.
    es: Tapa y deja levar 90 minutos, hasta que la masa casi doble su volumen. Pliégala para desgasificarla, cúbrela bien y refrigérala 8 horas, hasta que esté firme.
  - uses: [flour]
    en: Line a {pan} loaf pan with parchment. With a dusting of flour, divide the cold dough into an even number of tangerine-sized pieces, roll each into a tight ball and set them in the pan in pairs.
    fr: Chemisez un moule à cake de {pan}. Avec un voile de farine, divisez la pâte froide en un nombre pair de pâtons gros comme une mandarine, boulez-les bien serré et rangez-les par paires dans le moule.
    es: Forra con papel de horno un molde alargado de {pan}. Con un poco de harina, divide la masa fría en un número par de piezas del tamaño de una mandarina, boléalas bien tensas y colócalas por parejas en el molde.
  - timers: [{en: Proofing, fr: Seconde pousse, es: Último levado}]
    en: Cover and proof at room temperature for 2 hours, or longer in a cool kitchen, until the dough reaches the rim. Toward the end, heat the oven to 180 °C (350 °F).
    fr: Couvrez et laissez pousser 2 heures à température ambiante, davantage s'il fait frais, jusqu'à ce que la pâte atteigne le bord. Vers la fin, préchauffez le four à 180 °C (350 °F).
    es: Tapa y deja levar a temperatura ambiente 2 horas, o más si hace fresco, hasta que la masa llegue al borde. Hacia el final, precalienta el horno a 180 °C (350 °F).
  - uses: [egg-yolk, water]
    timers: [{en: Brioche, fr: Brioche, es: Brioche}]
    en: Beat the yolk with the water and brush it over the top. Bake for 30–35 minutes, until deep brown and 88 °C (190 °F) in the center, covering with foil if it darkens early.
    fr: Battez le jaune avec l'eau et dorez la brioche. Enfournez 30 à 35 minutes, jusqu'à ce qu'elle soit bien brune et à 88 °C (190 °F) à cœur, en la couvrant d'aluminium si elle colore trop vite.
    es: Bate la yema con el agua y pinta la superficie. Hornea de 30 a 35 minutos, hasta que el brioche esté bien dorado y a 88 °C (190 °F) en el centro. Cúbrelo con papel de aluminio si se oscurece pronto.
  - timers: [{en: "Brioche, cooling", fr: Repos de la brioche, es: Enfriar el brioche}]
    en: Lift onto a rack and wait for 30 minutes, until barely warm, before pulling it apart.
    fr: Démoulez sur une grille et patientez 30 minutes, le temps qu'elle soit à peine tiède, avant de la partager.
    es: Desmolda sobre una rejilla y espera 30 minutos, hasta que esté apenas tibio, antes de partirlo.
