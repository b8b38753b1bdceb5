title: {en: Brown sugar bubble tea, fr: Bubble tea au sucre brun, es: Té de burbujas con azúcar moreno}
short: {en: Bubble tea, fr: Bubble tea, es: Té de burbujas}
description:
  en: Hand-rolled tapioca pearls, warm and syrupy, under iced milk tea.
  fr: Des perles de tapioca roulées à la main, tièdes et sirupeuses, sous un thé au lait glacé.
  es: Perlas de tapioca hechas a mano, tibias y en almíbar, bajo un té con leche helado.
cuisine: chinese
category: cold-drink
picture:
  vessel: tall-glass
  layers:
    - {part: liquid, level: [0, 0.9], colour: '#ecd2ac', accent: '#b9793c'}
    - {part: syrup-streaks, level: [0.1, 0.85]}
    - {part: straw, at: [4, -24], size: 1.1, colour: black}
    - {part: syrup-ball, of: tapioca-starch, n: 30, at: [0, 60], spread: [33, 19], size: 0.3, colour: '#33180c'}
vibes: [indulgent, adventurous]
effort: medium
servings: 2
minutes: {active: 40, total: 70}
needs: []
smallest: {servings: 2, because: dough}
ingredients:
  - {item: black-tea, amount: 1 tbsp}
  - {item: water, amount: 240 ml, prep: boiling}
  - {item: brown-sugar, amount: 80 g}
  - {item: tapioca-starch, amount: 100 g}
  - {item: ice-cube, amount: 10}
  - {item: milk, amount: 240 ml, prep: cold}
  - {item: heavy-cream, amount: 60 ml}
steps:
  - uses: [black-tea, water 1/2]
    timers: [{en: Tea, fr: Thé, es: Té}]
    en: Steep the tea in half the boiling water for 5 minutes, until very dark. Strain and leave to cool.
    fr: Faites infuser le thé 5 minutes dans la moitié de l'eau bouillante, jusqu'à ce qu'il soit très foncé. Filtrez et laissez refroidir.
    es: Infusiona el té en la mitad del agua hirviendo 5 minutos, hasta que esté muy oscuro. Cuélalo y deja que se enfríe.
  - uses: [water 1/4, brown-sugar 1/4, tapioca-starch 9/10]
    en: In a saucepan, boil half the remaining water with a quarter of the sugar. Stir in a spoonful of the tapioca starch until gluey, then, off the heat, all but a little of the rest. Once you can handle it, knead until smooth.
    fr: Dans une casserole, faites bouillir la moitié de l'eau restante avec le quart de la cassonade. Ajoutez une cuillerée de fécule, remuez jusqu'à obtenir une pâte gluante, puis incorporez presque tout le reste de la fécule hors du feu. Pétrissez la pâte tiédie pour la lisser.
    es: Hierve en un cazo la mitad del agua restante con una cuarta parte del azúcar. Añade un poco de almidón y remueve hasta formar una pasta pegajosa; incorpora casi todo el resto fuera del fuego. Cuando la masa no queme, amásala hasta que quede lisa.
  - uses: [tapioca-starch 1/10]
    en: Roll the dough into ropes as thin as a pencil, cut into pea-sized pieces and roll them round. Toss them in the remaining starch so that they do not stick. Keep the waiting dough covered, as it dries fast.
    fr: Roulez la pâte en boudins fins comme un crayon, détaillez des morceaux gros comme un petit pois et façonnez-les en perles. Enrobez-les du reste de la fécule pour qu'elles ne collent pas. Couvrez la pâte en attente, qui sèche vite.
    es: Forma con la masa cordones finos como un lápiz, corta trocitos del tamaño de un guisante y redondéalos. Pásalos por el almidón restante para que no se peguen. Mantén tapada la masa restante, porque se seca enseguida.
  - timers: [{en: Pearls, fr: Perles, es: Perlas}]
    en: Drop the pearls into a large pan of boiling water, stir and simmer for 20 minutes, until translucent and chewy right through. Drain and rinse.
    fr: Jetez les perles dans une grande casserole d'eau bouillante, remuez et laissez frémir 20 minutes, jusqu'à ce qu'elles soient translucides et élastiques à cœur. Égouttez et rincez.
    es: Echa las perlas en una olla de agua hirviendo, remueve y cuece 20 minutos, hasta que estén translúcidas y elásticas también por dentro. Escúrrelas y enjuágalas.
  - uses: [brown-sugar 3/4, water 1/4]
    timers: [{en: Syrup, fr: Sirop, es: Almíbar}]
    en: Simmer the pearls with the remaining sugar and water over medium-low heat for 5 minutes, until the syrup is thick and dark.
    fr: Faites mijoter les perles avec le reste de la cassonade et de l'eau 5 minutes à feu assez doux, jusqu'à ce que le sirop soit épais et sombre.
    es: Cuece las perlas con el resto del azúcar y del agua 5 minutos a fuego medio-bajo, hasta que el almíbar esté espeso y oscuro.
  - uses: [ice-cube, milk, heavy-cream]
    en: Cool slightly, spoon into tall glasses and tilt to streak the sides. Add the ice, tea, milk and cream, and serve with wide straws. Small children can choke on the pearls, so leave them out of theirs.
    fr: Laissez tiédir, répartissez dans de grands verres et inclinez-les pour zébrer les parois. Ajoutez les glaçons, le thé, le lait et la crème. Servez avec de grosses pailles, et sans perles pour les jeunes enfants, qui pourraient s'étouffer.
    es: Deja templar las perlas, repártelas sin escurrir en vasos altos e inclínalos para que el almíbar resbale por las paredes. Añade el hielo, el té, la leche y la nata, y sirve con pajitas anchas. No des perlas a niños pequeños, que podrían atragantarse.
