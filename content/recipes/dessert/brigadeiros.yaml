title: {en: Brigadeiros, fr: Brigadeiros, es: Brigadeiros}
short: {en: Brigadeiros, fr: Brigadeiros, es: Brigadeiros}
description:
  en: The soft chocolate fudge balls of every Brazilian birthday party.
  fr: Les truffes fondantes au cacao de tous les anniversaires brésiliens.
  es: Las tiernas trufas de cacao que no faltan en ningún cumpleaños brasileño.
cuisine: brazilian
category: sweets
picture:
  vessel: plate
  colour: sky
  layers:
    - {part: brigadeiro-ball, n: 6, place: ring, spread: 53, size: 1.02}
    - {part: brigadeiro-ball, at: [0, 0], size: 1.05, accent: pink}
vibes: [indulgent, comforting]
effort: medium
servings: 6
minutes: {active: 35, total: 75}
needs: []
smallest: {servings: 3, because: dough}
ingredients:
  - {item: cocoa, amount: 25 g}
  - {item: condensed-milk, amount: 395 g}
  - {item: salt, amount: pinch}
  - {item: butter, amount: 30 g, prep: softened}
  - {item: chocolate-sprinkles, amount: 80 g}
steps:
  - uses: [cocoa, condensed-milk, salt, butter 2/3]
    en: Sift the cocoa into a heavy saucepan and work in the condensed milk little by little, until smooth. Add the salt and most of the butter.
    fr: Tamisez le cacao dans une casserole à fond épais et délayez-le peu à peu avec le lait concentré. Ajoutez le sel et la plus grande partie du beurre.
    es: Tamiza el cacao en un cazo de fondo grueso y mézclalo poco a poco con la leche condensada, hasta que no haya grumos. Añade la sal y la mayor parte de la mantequilla.
  - timers: [{en: Fudge, fr: Pâte au cacao, es: Masa de cacao}]
    en: Stir without stopping over medium-low heat for 10–14 minutes, until a spatula leaves a lasting trail and the mixture slides as one mass when you tilt the pan.
    fr: Remuez sans arrêt 10 à 14 minutes à feu assez doux, jusqu'à ce que la spatule laisse un sillon net et que la masse glisse d'un bloc quand vous inclinez la casserole.
    es: Remueve sin parar a fuego medio-bajo de 10 a 14 minutos, hasta que la espátula deje un surco y la masa se despegue entera al inclinar el cazo.
  - uses: [butter 1/6]
    timers: [{en: Fudge chilling, fr: Pâte au frais, es: Masa en la nevera}]
    en: Smear a large plate with a little butter and spread the mixture thinly on it. Once it stops steaming, refrigerate for 35 minutes, until cool and firm.
    fr: Graissez une grande assiette d'un peu de beurre et étalez-y la pâte en couche fine. Quand elle ne fume plus, réfrigérez 35 minutes, jusqu'à ce qu'elle soit froide et ferme.
    es: Unta un plato grande con un poco de mantequilla y extiende la masa en una capa fina. Cuando deje de humear, métela en la nevera 35 minutos, hasta que esté fría y firme.
  - uses: [butter 1/6, chocolate-sprinkles]
    en: Rub your palms with the last of the butter and roll balls the size of a large cherry. Turn them in the sprinkles and set in paper liners.
    fr: Enduisez vos paumes du reste de beurre et roulez des boules grosses comme une belle cerise. Enrobez-les de vermicelles et posez-les dans des caissettes.
    es: Úntate las manos con la mantequilla que queda y forma bolas del tamaño de una cereza grande. Rebózalas en los fideos de chocolate y ponlas en cápsulas de papel.
