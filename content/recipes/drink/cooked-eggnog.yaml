title: {en: Alcohol-free eggnog, fr: Lait de poule sans alcool, es: Ponche de huevo sin alcohol}
short: {en: Eggnog, fr: Lait de poule, es: Ponche de huevo}
description:
  en: A drinkable vanilla custard, gently cooked, chilled and dusted with nutmeg.
  fr: Une crème à boire à la vanille, cuite en douceur et servie froide avec de la muscade.
  es: Unas natillas para beber, cocidas con mimo y servidas frías con nuez moscada.
cuisine: american
category: cold-drink
picture:
  vessel: short-glass
  layers:
    - {part: liquid, level: [0, 0.9], colour: '#f9e3a0'}
    - {part: milk-froth, at: [0, -36], spread: [57, 11], colour: '#fdf2cc'}
    - {part: dusting, of: nutmeg, at: [0, -36], spread: [38, 8], colour: '#96561e'}
    - {part: cinnamon-stick, at: [36, -52], turn: -62, size: 1.3}
    - {part: cinnamon-stick, n: 2, place: row, at: [-48, 78], spread: 5, turn: 100, over: true}
vibes: [indulgent, comforting]
effort: medium
servings: 4
minutes: {active: 25, total: 65}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: milk, amount: 480 ml}
  - {item: cinnamon-stick, amount: 1}
  - {item: nutmeg, amount: 1/2 tsp}
  - {item: egg-yolk, amount: 4, whole: true}
  - {item: sugar, amount: 65 g}
  - {item: salt, amount: pinch}
  - {item: vanilla, amount: 1 tsp}
  - {item: heavy-cream, amount: 180 ml, prep: cold}
steps:
  - uses: [milk, cinnamon-stick, nutmeg 1/2]
    timers: [{en: Milk, fr: Lait, es: Leche}]
    en: Heat the milk with the cinnamon and half the nutmeg over medium heat until steaming. Cover and leave off the heat for 10 minutes, until scented.
    fr: Chauffez le lait à feu moyen avec la cannelle et la moitié de la muscade, jusqu'à ce qu'il fume. Couvrez et laissez infuser 10 minutes hors du feu.
    es: Calienta la leche con la canela y la mitad de la nuez moscada a fuego medio, hasta que humee. Tapa y deja que se perfume 10 minutos fuera del fuego.
  - uses: [egg-yolk, sugar, salt]
    en: Whisk the yolks, sugar and salt until pale. Pour in the warm milk in a thin stream, whisking, then return it all to the pan.
    fr: Fouettez les jaunes avec le sucre et le sel jusqu'à ce qu'ils blanchissent. Versez le lait en filet sans cesser de fouetter, puis remettez le tout dans la casserole.
    es: Bate las yemas con el azúcar y la sal hasta que blanqueen. Añade la leche en hilo, sin dejar de batir, y devuélvelo todo al cazo.
  - timers: [{en: Custard, fr: Cuisson des jaunes, es: Crema}]
    en: Stir constantly over medium-low heat for 5–7 minutes, until it reaches 74 °C (165 °F) and lightly coats the spoon. Do not let it boil.
    fr: Remuez sans arrêt 5 à 7 minutes à feu assez doux, jusqu'à ce que le mélange atteigne 74 °C (165 °F) et nappe légèrement la cuillère. Il ne doit pas bouillir.
    es: Remueve sin parar de 5 a 7 minutos a fuego medio-bajo, hasta que la crema alcance 74 °C (165 °F) y nape ligeramente la cuchara. No dejes que hierva.
  - uses: [vanilla]
    timers: [{en: Eggnog cooling, fr: Lait de poule au froid, es: Enfriado del ponche}]
    en: Strain into a metal bowl and add the vanilla. Stand it in a larger bowl of iced water for 30 minutes, stirring now and then, until cold.
    fr: Filtrez dans un cul-de-poule et ajoutez la vanille. Posez le récipient 30 minutes dans un bain d'eau glacée, en remuant de temps en temps, jusqu'à complet refroidissement.
    es: Cuélala sobre un bol metálico y añade la vainilla. Pon el bol 30 minutos en un baño de agua helada, removiendo de vez en cuando, hasta que la crema esté fría.
  - uses: [heavy-cream, nutmeg 1/2]
    en: Whip the cream until it just thickens and whisk it in. Pour into small glasses and dust with the remaining nutmeg.
    fr: Fouettez la crème liquide jusqu'à ce qu'elle épaississe à peine et incorporez-la au lait de poule. Servez dans de petits verres et saupoudrez du reste de la muscade.
    es: Bate la nata solo hasta que espese e incorpórala con las varillas. Sirve en vasitos con el resto de la nuez moscada por encima.
