title: {en: Miso soup with tofu, fr: Soupe miso au tofu, es: Sopa de miso con tofu}
short: {en: Miso soup, fr: Soupe miso, es: Sopa de miso}
description:
  en: A gentle kombu and shiitake broth, full of silky tofu and greens.
  fr: Un bouillon délicat de kombu et de shiitakés, garni de tofu soyeux.
  es: Un caldo delicado de kombu y shiitake, con tofu sedoso y hojas verdes.
cuisine: japanese
category: soup
picture:
  vessel: side-bowl
  colour: '#8f1f1c'
  layers:
    - {part: broth, colour: '#cfa25c'}
    - {part: spinach, n: 8, colour: '#2c5230'}
    - {part: cheese-cube, n: 11, size: 1.25}
    - {part: mushroom, n: 3, size: 1.1}
    - {part: spring-onion, n: 14, size: 1.2}
alsoFor: [breakfast]
vibes: [light, cozy]
effort: easy
servings: 4
minutes: {active: 15, total: 28}
needs: []
smallest: {servings: 2, because: simmer}
ingredients:
  - {item: water, amount: 1.2 l}
  - {item: kombu, amount: 10 g}
  - {item: shiitake, amount: 150 g, prep: sliced}
  - {item: wakame, amount: 1 tbsp}
  - {item: silken-tofu, amount: 400 g, prep: cubed}
  - {item: spinach, amount: 80 g}
  - {item: miso, amount: 5 tbsp}
  - {item: soy-sauce, amount: 2 tsp}
  - {item: spring-onion, amount: 2, prep: thinly-sliced}
steps:
  - uses: [water, kombu]
    timers: [{en: Broth, fr: Bouillon, es: Caldo}]
    en: Put the water and kombu in a pot over medium heat for about 10 minutes, until small bubbles rise. Lift out the kombu before it boils, or the broth turns bitter.
    fr: Chauffez l'eau et le kombu à feu moyen environ 10 minutes, jusqu'aux premières petites bulles. Retirez le kombu avant l'ébullition, qui rendrait le bouillon amer.
    es: Calienta el agua con el alga kombu a fuego medio unos 10 minutos, hasta que suban burbujitas. Saca el alga antes de que el agua hierva, para que el caldo no amargue.
  - uses: [shiitake]
    timers: [{en: Shiitake, fr: Shiitakés, es: Setas}]
    en: Add the shiitake, bring to a simmer and cook for 6 minutes, until tender all the way through.
    fr: Ajoutez les shiitakés, portez à frémissement et laissez cuire 6 minutes, jusqu'à ce qu'ils soient tendres à cœur.
    es: Añade las setas shiitake, lleva a un hervor suave y cuece 6 minutos, hasta que estén bien tiernas.
  - uses: [wakame, silken-tofu, spinach]
    timers: [{en: Tofu, fr: Tofu, es: Tofu}]
    en: Slip in the wakame, tofu and spinach. Simmer over low heat for 3 minutes, until the seaweed unfurls and the tofu is hot.
    fr: Ajoutez délicatement le wakamé, le tofu et les épinards. Laissez frémir 3 minutes à feu doux, le temps que l'algue se déploie et que le tofu soit chaud.
    es: Incorpora con cuidado el wakame, el tofu y las espinacas. Cuece 3 minutos a fuego bajo, hasta que el alga se abra y el tofu esté caliente.
  - uses: [miso, soy-sauce]
    en: Turn off the heat. Loosen the miso with a ladle of broth in a cup, then stir it gently into the pan with the soy sauce. Don't let it boil again.
    fr: Coupez le feu. Délayez le miso dans une louche de bouillon, puis versez-le dans la casserole avec la sauce soja, en remuant doucement. Ne faites plus bouillir.
    es: Apaga el fuego. Disuelve el miso en un cucharón de caldo y añádelo a la sopa con la salsa de soja. No dejes que vuelva a hervir.
  - uses: [spring-onion]
    en: Ladle into bowls while still cloudy and add the scallions.
    fr: Versez dans des bols avant que le miso ne se dépose et parsemez d'oignons nouveaux.
    es: Sirve antes de que el miso se pose, con las cebolletas finas por encima.
