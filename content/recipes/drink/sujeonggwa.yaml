title: {en: Korean cinnamon punch, fr: Sujeonggwa à la cannelle et au gingembre, es: Sujeonggwa de canela y jengibre}
short: {en: Sujeonggwa, fr: Sujeonggwa, es: Sujeonggwa}
description:
  en: Ice-cold yet fiery with ginger and cinnamon, with dried persimmon and pine nuts.
  fr: Une boisson coréenne glacée et pourtant brûlante d'épices, au kaki séché et aux pignons.
  es: Un ponche coreano helado pero picante, con caqui seco y piñones.
cuisine: korean
category: cold-drink
picture:
  vessel: side-bowl
  colour: white
  layers:
    - {part: broth, colour: '#7f3212', accent: '#a9541e'}
    - {part: ice, n: 2, at: [-36, -12], spread: [14, 8]}
    - {part: dried-persimmon, at: [18, -10], size: 1.4}
    - {part: seeds, n: 7, at: [-22, 4], spread: [26, 12], size: 2.6}
    - {part: cinnamon-stick, n: 2, place: row, at: [-46, 76], spread: 5, turn: 100, size: 1.2, over: true}
vibes: [adventurous, light]
effort: medium
servings: 4
minutes: {active: 12, total: 75}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: ginger, amount: 50 g, prep: peeled-sliced}
  - {item: cinnamon-stick, amount: 5, prep: rinsed}
  - {item: water, amount: 1200 ml}
  - {item: brown-sugar, amount: 80 g}
  - {item: dried-persimmon, amount: 2, prep: quartered}
  - {item: ice-cube, amount: 8}
  - {item: pine-nuts, amount: 2 tsp}
steps:
  - uses: [ginger, cinnamon-stick, water]
    timers: [{en: Ginger and cinnamon, fr: Gingembre et cannelle, es: Jengibre y canela}]
    en: Bring the ginger, cinnamon and water to a boil. Cover and simmer over medium-low heat for 30 minutes, until red-brown and hot on the tongue.
    fr: Portez à ébullition le gingembre, la cannelle et l'eau. Couvrez et laissez frémir 30 minutes à feu assez doux, jusqu'à ce que le liquide soit acajou et pique la langue.
    es: Lleva a ebullición el agua con el jengibre y la canela. Tapa y cuece 30 minutos a fuego medio-bajo, hasta que el líquido tenga color caoba y pique en la lengua.
  - uses: [brown-sugar]
    en: Pour through a cloth-lined sieve into a metal bowl, so that it is perfectly clear, and stir in the sugar until dissolved.
    fr: Filtrez à travers un linge dans un récipient en métal, pour que le liquide soit bien limpide, et faites-y fondre la cassonade en remuant.
    es: Pásalo a un bol metálico por un colador forrado con un paño, para que quede transparente, y disuelve en él el azúcar.
  - uses: [dried-persimmon]
    timers: [{en: Punch cooling, fr: Boisson au frais, es: Enfriado del ponche}]
    en: Add the persimmons, without their stems or seeds. Set the bowl in iced water for 25 minutes, until the punch is cold and the fruit has softened.
    fr: Ajoutez les kakis, sans pédoncule ni pépins. Posez le récipient 25 minutes dans l'eau glacée, jusqu'à ce que la boisson soit froide et les fruits assouplis.
    es: Añade los caquis, sin rabito ni pepitas. Deja el bol 25 minutos en agua helada, hasta que el ponche esté frío y la fruta, blanda.
  - uses: [ice-cube, pine-nuts]
    en: Ladle into small bowls with the ice and some persimmon, and float a few pine nuts on each.
    fr: Servez dans de petits bols avec les glaçons et du kaki, et faites flotter quelques pignons à la surface.
    es: Sirve en cuencos pequeños con el hielo y algo de caqui, y deja unos piñones flotando.
