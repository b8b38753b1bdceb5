title: {en: French yogurt cake, fr: Gâteau au yaourt, es: Bizcocho de yogur}
short: {en: Yogurt cake, fr: Gâteau au yaourt, es: Bizcocho de yogur}
description:
  en: 'The first cake that French children bake: soft, plain and scented with lemon.'
  fr: 'Le premier gâteau des enfants : moelleux, tout simple et parfumé au citron.'
  es: 'El primer bizcocho que se aprende: tierno, sencillo y con aroma de limón.'
cuisine: french
category: cake
picture:
  vessel: side-plate
  colour: sky
  layers:
    - {part: cut-round-cake, at: [0, -6], size: 1.05}
    - {part: julienne, of: lemon-zest, n: 9, at: [0, -22], spread: [36, 8], size: 0.5, colour: yellow}
alsoFor: [snack]
vibes: [comforting]
effort: medium
servings: 8
minutes: {active: 10, total: 65}
needs: [oven]
smallest: {servings: 4, because: tin}
pan: {kind: tin, cm: [23]}
ingredients:
  - {item: butter, amount: for greasing}
  - {item: egg, amount: 3}
  - {item: sugar, amount: 180 g}
  - {item: yogurt, amount: 125 g}
  - {item: vegetable-oil, amount: 6 tbsp}
  - {item: lemon-zest, amount: 2 tsp}
  - {item: flour, amount: 220 g}
  - {item: baking-powder, amount: 2 1/2 tsp}
  - {item: salt, amount: pinch}
steps:
  - uses: [butter]
    en: Heat the oven to 180 °C (350 °F). Butter a {pan} round cake pan and line the bottom with parchment.
    fr: Préchauffez le four à 180 °C (350 °F). Beurrez un moule rond de {pan} et tapissez le fond de papier cuisson.
    es: Precalienta el horno a 180 °C (350 °F). Unta con mantequilla un molde redondo de {pan} y forra la base con papel de horno.
  - uses: [egg, sugar, yogurt, vegetable-oil, lemon-zest]
    en: Whisk the eggs and sugar until frothy, then whisk in the yogurt, oil and lemon zest.
    fr: Fouettez les œufs et le sucre jusqu'à ce que le mélange mousse, puis incorporez le yaourt, l'huile et le zeste.
    es: Bate los huevos con el azúcar hasta que espumen y añade el yogur, el aceite y la ralladura.
  - uses: [flour, baking-powder, salt]
    en: Stir in the flour, baking powder and salt just until smooth, and pour into the pan.
    fr: Incorporez la farine, la levure et le sel sans trop travailler la pâte, puis versez dans le moule.
    es: Incorpora la harina, la levadura y la sal, lo justo para que no queden grumos, y vierte en el molde.
  - timers: [{en: Cake, fr: Gâteau, es: Bizcocho}, {en: Cooling cake, fr: Repos du gâteau, es: Enfriar el bizcocho}]
    en: Bake for 33 minutes, until golden and a skewer comes out clean. Cool for 15 minutes, then turn out onto a rack.
    fr: Enfournez 33 minutes, jusqu'à ce que le gâteau soit doré et qu'une lame ressorte sèche. Laissez tiédir 15 minutes et démoulez sur une grille.
    es: Hornea 33 minutos, hasta que el bizcocho esté dorado y, al pincharlo, la brocheta salga limpia. Deja templar 15 minutos y desmolda sobre una rejilla.
