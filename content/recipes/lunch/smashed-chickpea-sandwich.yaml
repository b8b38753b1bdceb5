title: {en: Smashed chickpea sandwich, fr: Sandwich à l'écrasé de pois chiches, es: Sándwich de garbanzos machacados}
short: {en: Chickpea sandwich, fr: Sandwich végétal, es: Sándwich de garbanzo}
description:
  en: A creamy, lemony filling with dill and plenty of crunch.
  fr: Une garniture crémeuse et citronnée, avec de l'aneth et beaucoup de croquant.
  es: Un relleno cremoso con limón, eneldo y un punto crujiente.
cuisine: american
category: sandwich
picture:
  vessel: side-plate
  colour: clay
  layers:
    - {part: chickpea-sandwich-half, at: [18, -28], size: 1.15, turn: 6}
    - {part: chickpea-sandwich-half, at: [-10, 22], size: 1.3}
    - {part: chickpeas, n: 4, at: [58, 58], spread: [12, 5], size: 1.3}
vibes: [fresh, comforting]
effort: easy
servings: 4
minutes: {active: 15, total: 15}
needs: []
ingredients:
  - {item: tahini, amount: 4 tbsp}
  - {item: lemon-juice, amount: 3 tbsp}
  - {item: dijon-mustard, amount: 2 tsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: water, amount: 3 tbsp}
  - {item: chickpeas, amount: 480 g, prep: then-rinsed}
  - {item: celery-stalk, amount: 2, prep: finely-diced}
  - {item: cornichon, amount: 6, prep: chopped}
  - {item: dill, amount: 3 tbsp, prep: chopped}
  - {item: bread-slice, amount: 8}
  - {item: lettuce-leaf, amount: 4}
  - {item: cucumber, amount: 1/2, prep: in-thin-rounds}
steps:
  - uses: [tahini, lemon-juice, dijon-mustard, salt, water]
    en: Stir the tahini, lemon juice, mustard and salt in a large bowl. It will seize; beat in the water little by little until it is as smooth as mayonnaise.
    fr: Mélangez le tahini, le jus de citron, la moutarde et le sel dans un saladier. La préparation va épaissir ; détendez-la peu à peu avec l'eau, en battant, jusqu'à obtenir la texture d'une mayonnaise.
    es: Mezcla el tahini, el zumo de limón, la mostaza y la sal en un bol grande. Se espesará de golpe; añade el agua poco a poco, batiendo, hasta que la salsa tenga textura de mayonesa.
  - uses: [chickpeas]
    en: Add the chickpeas and crush them with a potato masher, leaving some in large pieces.
    fr: Ajoutez les pois chiches et écrasez-les au presse-purée en gardant quelques morceaux.
    es: Añade los garbanzos y aplástalos con un machacador de patatas, dejando algunos casi enteros.
  - uses: [celery-stalk, cornichon, dill]
    en: Fold in the celery, cornichons and dill. The filling should hold together on a spoon.
    fr: Incorporez le céleri, les cornichons et l'aneth. La garniture doit se tenir sur la cuillère.
    es: Incorpora el apio, los pepinillos y el eneldo. El relleno debe quedar ligado.
  - uses: [bread-slice, lettuce-leaf, cucumber]
    en: Lightly toast the bread. Cover half the slices with the lettuce, a thick layer of filling and the cucumber.
    fr: Faites à peine griller le pain. Sur la moitié des tranches, disposez la laitue, une bonne couche de garniture et le concombre.
    es: Tuesta ligeramente el pan. Cubre la mitad de las rebanadas con la lechuga, una buena capa de relleno y el pepino.
  - en: Close the sandwiches, press gently and halve with a serrated knife.
    fr: Refermez les sandwichs, appuyez doucement et coupez-les en deux au couteau-scie.
    es: Cierra los sándwiches, presiona un poco y pártelos por la mitad con un cuchillo de sierra.
