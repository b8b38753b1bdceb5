title: {en: Spanish caramel flan, fr: Flan aux œufs au caramel, es: Flan de huevo}
short: {en: Flan, fr: Flan aux œufs, es: Flan de huevo}
description:
  en: Smooth, trembling egg custard that unmolds in its own caramel sauce.
  fr: Un flan lisse et tremblotant, qui se démoule dans son caramel.
  es: El de toda la vida, liso y tembloroso, bañado en su caramelo.
cuisine: spanish
category: cream
picture:
  vessel: side-plate
  colour: white
  layers:
    - {part: caramel-flan, at: [0, -4], size: 1.08}
vibes: [comforting]
effort: project
servings: 6
minutes: {active: 25, total: 480}
needs: [oven]
smallest: {servings: 3, because: tin}
pan: {kind: tin, cm: [18]}
ingredients:
  - {item: sugar, amount: 240 g}
  - {item: water, amount: 3 tbsp}
  - {item: milk, amount: 600 ml}
  - {item: lemon-zest, amount: 1 tsp}
  - {item: cinnamon-stick, amount: 1}
  - {item: egg, amount: 5}
steps:
  - uses: [sugar 1/2, water]
    timers: [{en: Caramel, fr: Caramel, es: Caramelo}]
    en: Cook half the sugar with the water over medium heat for 7–9 minutes, without stirring, until deep amber. Pour into a deep, one-piece {pan} mold and tilt to coat the base, wearing oven mitts.
    fr: Cuisez la moitié du sucre avec l'eau 7 à 9 minutes à feu moyen, sans remuer, jusqu'à obtenir un caramel ambré. Versez dans un moule haut et étanche de {pan} et inclinez-le, avec des maniques, pour napper le fond.
    es: Cuece la mitad del azúcar con el agua a fuego medio de 7 a 9 minutos, sin remover, hasta que tome color ámbar oscuro. Viértelo en una flanera de {pan} y gírala, con manoplas, para cubrir el fondo.
  - uses: [milk, lemon-zest, cinnamon-stick]
    timers: [{en: Milk, fr: Lait, es: Infusionar la leche}]
    en: Heat the oven to 160 °C (325 °F). Warm the milk with the lemon zest and cinnamon until it steams, then cover and leave off the heat for 10 minutes, until fragrant.
    fr: Préchauffez le four à 160 °C (325 °F). Chauffez le lait avec le zeste et la cannelle jusqu'à ce qu'il fume, puis laissez infuser 10 minutes à couvert, hors du feu.
    es: Precalienta el horno a 160 °C (325 °F). Calienta la leche con la ralladura y la canela hasta que humee, tápala y deja que se aromatice 10 minutos fuera del fuego.
  - uses: [egg, sugar 1/2]
    en: Mix the eggs and remaining sugar gently, since foam leaves holes. Stir in the milk in a thin stream and strain into the mold.
    fr: Mélangez doucement les œufs et le reste du sucre, car la mousse ferait des trous. Versez le lait en filet sans cesser de remuer, puis filtrez au-dessus du moule.
    es: Mezcla los huevos y el resto del azúcar con suavidad, porque la espuma deja agujeros. Añade la leche en hilo, removiendo, y cuela la mezcla sobre la flanera.
  - timers: [{en: Flan, fr: Flan, es: Flan}]
    en: Cover with foil and stand in a deep pan with hot water halfway up the mold. Bake for 50–60 minutes, until the center wobbles but a knife near it comes out clean.
    fr: Couvrez de papier d'aluminium et placez au bain-marie, avec de l'eau chaude à mi-hauteur. Enfournez 50 à 60 minutes, jusqu'à ce qu'une lame plantée près du centre ressorte propre. Le cœur du flan doit encore trembler.
    es: Tápala con papel de aluminio y ponla al baño maría, con agua caliente hasta media altura. Hornea de 50 a 60 minutos, hasta que el centro tiemble pero, al pinchar cerca de él, el cuchillo salga limpio.
  - timers: [{en: Flan cooling, fr: Repos du flan, es: Reposo del flan}, {en: Flan chilling, fr: Flan au frais, es: Flan en la nevera}]
    en: Cool out of the water for 30 minutes, until lukewarm. Refrigerate for 6 hours, until the flan is firm and the caramel has turned liquid.
    fr: Laissez tiédir 30 minutes hors de l'eau. Réfrigérez 6 heures, le temps que le flan se raffermisse et que le caramel se liquéfie.
    es: Deja templar el flan 30 minutos fuera del agua. Guárdalo 6 horas en la nevera, hasta que esté firme y el caramelo se haya vuelto líquido.
  - en: Run a thin knife around the edge, cover with a rimmed plate and turn over. Let all the caramel run out before lifting the mold.
    fr: Passez une lame fine le long du bord, couvrez d'un plat creux et retournez. Laissez couler tout le caramel avant de retirer le moule.
    es: Pasa un cuchillo fino por el borde, tapa con un plato algo hondo y dale la vuelta. Deja caer todo el caramelo antes de retirar la flanera.
