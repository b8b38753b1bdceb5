title: {en: Tarta de Santiago, fr: Gâteau aux amandes de Compostelle, es: Tarta de Santiago}
short: {en: Tarta de Santiago, fr: Tarta de Santiago, es: Tarta de Santiago}
description:
  en: Galicia's moist, flourless almond cake under a blanket of powdered sugar.
  fr: Le gâteau galicien aux amandes, moelleux et sans farine, sous un voile de sucre glace.
  es: La tarta gallega de almendra, jugosa y sin harina, bajo un manto de azúcar glas.
cuisine: spanish
category: cake
picture:
  vessel: plate
  colour: navy
  layers:
    - {part: santiago-cake, size: 1.04}
vibes: [comforting]
effort: medium
servings: 8
minutes: {active: 15, total: 75}
needs: [oven]
smallest: {servings: 4, because: tin}
pan: {kind: tin, cm: [25]}
ingredients:
  - {item: butter, amount: for greasing}
  - {item: sugar, amount: 250 g}
  - {item: lemon-zest, amount: 2 tsp}
  - {item: egg, amount: 5}
  - {item: ground-almonds, amount: 250 g}
  - {item: cinnamon, amount: 1/2 tsp}
  - {item: salt, amount: pinch}
  - {item: powdered-sugar, amount: for dusting}
steps:
  - uses: [butter]
    en: Heat the oven to 180 °C (350 °F). Butter a {pan} springform pan and line the base with parchment.
    fr: Préchauffez le four à 180 °C (350 °F). Beurrez un moule à charnière de {pan} et tapissez le fond de papier cuisson.
    es: Precalienta el horno a 180 °C (350 °F). Unta con mantequilla un molde desmontable de {pan} y forra la base con papel de horno.
  - uses: [sugar, lemon-zest, egg]
    timers: [{en: Eggs and sugar, fr: Œufs et sucre, es: Huevos y azúcar}]
    en: Rub the sugar and lemon zest together. Add the eggs and whisk by hand for 1 minute, until just blended; this cake should be dense rather than airy.
    fr: Frottez le sucre avec le zeste. Ajoutez les œufs et fouettez 1 minute à la main, juste pour mélanger, car ce gâteau doit rester dense.
    es: Frota el azúcar con la ralladura. Añade los huevos y bate a mano 1 minuto, solo hasta mezclar; no hay que montarlos, porque la tarta debe quedar densa.
  - uses: [ground-almonds, cinnamon, salt]
    en: Stir in the almonds, cinnamon and salt, pressing out any lumps, and pour into the pan.
    fr: Incorporez la poudre d'amandes, la cannelle et le sel en écrasant les grumeaux, puis versez dans le moule.
    es: Incorpora la almendra, la canela y la sal, deshaciendo los grumos, y vierte en el molde.
  - timers: [{en: Cake, fr: Gâteau, es: Tarta}]
    en: Bake for 30–35 minutes, until golden and firm in the center and a skewer comes out clean. Cover with foil if it browns early.
    fr: Enfournez 30 à 35 minutes, jusqu'à ce que le gâteau soit doré, ferme au centre, et qu'une pique ressorte propre. Couvrez de papier d'aluminium s'il colore trop vite.
    es: Hornea de 30 a 35 minutos, hasta que la tarta esté dorada y firme en el centro y un palillo salga limpio. Tápala con papel de aluminio si se tuesta antes de tiempo.
  - uses: [powdered-sugar]
    timers: [{en: Cake cooling, fr: Repos du gâteau, es: Reposo de la tarta}]
    en: Release the sides and cool on a rack for 25 minutes, until barely warm. Lay a paper cross of Saint James on top, dust thickly with powdered sugar and lift the cross away.
    fr: Ôtez le cercle du moule et laissez reposer le gâteau 25 minutes sur une grille, jusqu'à ce qu'il soit à peine tiède. Posez dessus une croix de Saint-Jacques en papier, saupoudrez généreusement de sucre glace, puis retirez la croix.
    es: Quita el aro y deja enfriar la tarta 25 minutos sobre una rejilla, hasta que esté apenas tibia. Pon encima una cruz de Santiago de papel, espolvorea con abundante azúcar glas y retira la cruz.
