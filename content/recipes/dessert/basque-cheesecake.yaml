title: {en: Basque cheesecake, fr: Cheesecake basque, es: Tarta de queso vasca}
short: {en: Basque cheesecake, fr: Cheesecake basque, es: Tarta de queso}
description:
  en: Scorched on top, barely set in the middle and with no crust to make.
  fr: Brûlé dessus, à peine pris à cœur, et sans fond de pâte.
  es: Tostada por fuera, cremosa por dentro y sin base de galleta.
cuisine: spanish
category: cake
picture:
  vessel: side-plate
  colour: navy
  layers:
    - {part: basque-cheesecake, at: [0, 0]}
vibes: [indulgent, comforting]
effort: project
servings: 8
minutes: {active: 20, total: 335}
needs: [oven]
smallest: {servings: 4, because: tin}
pan: {kind: tin, cm: [20]}
ingredients:
  - {item: cream-cheese, amount: 680 g, prep: room-temperature}
  - {item: sugar, amount: 200 g}
  - {item: salt, amount: 1/4 tsp}
  - {item: egg, amount: 4, prep: room-temperature}
  - {item: flour, amount: 2 tbsp}
  - {item: heavy-cream, amount: 300 ml}
steps:
  - en: Heat the oven to 220 °C (425 °F). Wet and wring out large sheets of parchment and press them into a deep {pan} springform pan, so that they stand well above the rim.
    fr: Préchauffez le four à 220 °C (425 °F). Mouillez et essorez de grandes feuilles de papier cuisson, puis tapissez-en un moule à charnière de {pan} à bords hauts, en les laissant bien dépasser.
    es: Precalienta el horno a 220 °C (425 °F). Moja y escurre unas hojas grandes de papel de horno y forra con ellas un molde desmontable alto de {pan}, dejando que sobresalgan bien.
  - uses: [cream-cheese, sugar, salt, egg]
    timers: [{en: Cream cheese, fr: Fromage frais, es: Queso crema}]
    en: Beat the cream cheese, sugar and salt with a wooden spoon for 2 minutes, until perfectly smooth. Whisk in the eggs one by one, scraping the bowl.
    fr: Battez le fromage frais, le sucre et le sel 2 minutes à la cuillère en bois, jusqu'à ce que le mélange soit bien lisse. Incorporez les œufs un à un, au fouet, en raclant le bol.
    es: Bate el queso crema, el azúcar y la sal 2 minutos con una cuchara de madera, hasta obtener una crema muy lisa. Incorpora los huevos de uno en uno con unas varillas, rebañando el bol.
  - uses: [flour, heavy-cream]
    en: Whisk the flour to a paste with a splash of the cream, add the rest of the cream and stir into the batter. Pour into the pan and tap it to free the bubbles.
    fr: Délayez la farine dans un peu de crème, ajoutez le reste de la crème et incorporez à l'appareil. Versez dans le moule et tapotez-le pour chasser les bulles.
    es: Deslíe la harina en un chorrito de nata, añade el resto de la nata e incorpóralo todo a la crema de queso. Vierte en el molde y dale unos golpecitos para sacar las burbujas.
  - timers: [{en: Cheesecake, fr: Cheesecake, es: Tarta}]
    en: Bake on a sheet for 40–45 minutes, until puffed and dark brown, with a center that still wobbles a lot. As it stays soft, use pasteurized eggs for anyone vulnerable.
    fr: Enfournez sur une plaque 40 à 45 minutes, jusqu'à ce que le cheesecake soit gonflé, brun foncé et encore très tremblotant au centre. Le cœur restant crémeux, prenez des œufs pasteurisés pour les personnes fragiles.
    es: Hornea sobre una bandeja de 40 a 45 minutos, hasta que la tarta esté hinchada y muy tostada y el centro aún tiemble bastante. Como queda cremosa, usa huevos pasteurizados para personas vulnerables.
  - timers: [{en: Cheesecake cooling, fr: Repos du cheesecake, es: Reposo de la tarta}, {en: Cheesecake chilling, fr: Cheesecake au frais, es: Tarta en la nevera}]
    en: Cool in the pan for 90 minutes, until it has sunk, then refrigerate for 3 hours, until set. Peel back the paper and slice with a hot knife.
    fr: Laissez le cheesecake refroidir et retomber 90 minutes dans son moule, puis faites-le prendre 3 heures au réfrigérateur. Écartez le papier et tranchez avec un couteau chaud.
    es: Déjala 90 minutos en el molde, hasta que baje, y después 3 horas en la nevera, hasta que se asiente. Aparta el papel y corta con un cuchillo caliente.
