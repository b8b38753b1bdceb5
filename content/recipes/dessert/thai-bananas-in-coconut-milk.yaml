title: {en: Thai bananas in coconut milk, fr: Bananes au lait de coco à la thaïe, es: Plátanos en leche de coco a la tailandesa}
short: {en: Coconut bananas, fr: Bananes coco, es: Plátanos al coco}
description:
  en: Kluai buat chi, a warm bowl of tender banana in sweet and salty coconut milk.
  fr: Le kluai buat chi, des bananes fondantes dans un lait de coco chaud, sucré et salé.
  es: El kluai buat chi, plátano tierno en leche de coco caliente, dulce y algo salada.
cuisine: thai
category: fruit
picture:
  vessel: side-bowl
  colour: green
  layers:
    - {part: puree, colour: '#fffdf4'}
    - {part: banana, n: 11, at: [0, -10], spread: [56, 24], size: 1.6, colour: '#f6dc84'}
    - {part: seeds, n: 34, at: [0, -10], spread: [52, 22], colour: '#cf9a48', size: 1.2}
    - {part: coconut-half, at: [-58, 66], size: 1.05, turn: -10, over: true}
vibes: [cozy, comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 20}
needs: []
ingredients:
  - {item: sesame-seeds, amount: 2 tsp}
  - {item: banana, amount: 4}
  - {item: coconut-milk, amount: 400 ml}
  - {item: water, amount: 120 ml}
  - {item: brown-sugar, amount: 3 tbsp}
  - {item: salt, amount: 1/4 tsp}
steps:
  - uses: [sesame-seeds]
    timers: [{en: Sesame, fr: Sésame, es: Sésamo}]
    en: Toast the sesame seeds in a dry saucepan over medium heat for 2 minutes, until golden, then tip them into a saucer.
    fr: Faites dorer le sésame 2 minutes à sec dans une casserole, à feu moyen, puis réservez-le dans une soucoupe.
    es: Tuesta el sésamo en un cazo sin grasa a fuego medio 2 minutos, hasta que se dore, y apártalo en un platito.
  - uses: [banana]
    en: Choose firm, barely ripe bananas, which hold their shape. Peel them, split them lengthwise and cut into thumb-length pieces.
    fr: Choisissez des bananes fermes, à peine mûres, qui tiendront à la cuisson. Pelez-les, fendez-les dans la longueur et coupez-les en tronçons.
    es: Elige plátanos firmes, poco maduros, para que no se deshagan. Pélalos, ábrelos a lo largo y córtalos en trozos del largo del pulgar.
  - uses: [coconut-milk 3/4, water, brown-sugar, salt]
    en: In the same pan, bring most of the coconut milk to a gentle simmer over medium heat with the water, sugar and salt, stirring to dissolve them. A hard boil would split it.
    fr: Dans la même casserole, portez à frémissement à feu moyen la plus grande partie du lait de coco avec l'eau, la cassonade et le sel, en remuant. Évitez les gros bouillons, qui feraient trancher le lait de coco.
    es: En el mismo cazo, lleva a un hervor suave, a fuego medio, la mayor parte de la leche de coco con el agua, el azúcar y la sal, y remueve hasta que el azúcar y la sal se disuelvan. Si hierve fuerte, la leche de coco se corta.
  - timers: [{en: Bananas, fr: Bananes, es: Plátanos}]
    en: Add the bananas and cook over low heat for 3–4 minutes, until tender but whole.
    fr: Ajoutez les bananes et laissez-les pocher 3 à 4 minutes à feu doux, pour qu'elles soient tendres mais entières.
    es: Añade los plátanos y cuécelos a fuego bajo de 3 a 4 minutos, hasta que estén tiernos pero enteros.
  - uses: [coconut-milk 1/4]
    en: Stir in the remaining coconut milk off the heat. Ladle hot into bowls and sprinkle with the sesame.
    fr: Hors du feu, incorporez le reste du lait de coco. Servez chaud dans des bols et parsemez de sésame.
    es: Fuera del fuego, agrega el resto de la leche de coco. Sirve caliente en cuencos, con el sésamo por encima.
