title: {en: Molten chocolate cakes, fr: Coulants au chocolat, es: Coulant de chocolate}
short: {en: Molten cakes, fr: Coulants au chocolat, es: Coulant de chocolate}
description:
  en: A thin wall of cake holds back a pool of hot dark chocolate.
  fr: Sous une fine croûte de gâteau, un cœur de chocolat noir tout chaud.
  es: Una capa fina de bizcocho que esconde un río de chocolate caliente.
cuisine: french
category: cake
picture:
  vessel: side-plate
  colour: white
  layers:
    - {part: lava-cake, at: [0, -2], size: 1.05}
vibes: [indulgent, cozy]
effort: easy
servings: 4
minutes: {active: 20, total: 35}
needs: [oven]
smallest: {servings: 2, because: dough}
ingredients:
  - {item: butter, amount: 120 g}
  - {item: cocoa, amount: for dusting}
  - {item: dark-chocolate, amount: 150 g, prep: chopped}
  - {item: egg, amount: 2, prep: room-temperature}
  - {item: egg-yolk, amount: 2, whole: true}
  - {item: sugar, amount: 50 g}
  - {item: salt, amount: pinch}
  - {item: flour, amount: 30 g}
steps:
  - uses: [butter 1/8, cocoa]
    en: Heat the oven to 220 °C (425 °F). Rub a little of the butter thickly inside 9 cm (3½-inch) ramekins, one per person, and dust them with cocoa.
    fr: Préchauffez le four à 220 °C (425 °F). Avec une petite partie du beurre, graissez généreusement des ramequins de 9 cm (3½ po), un par personne, et poudrez-les de cacao.
    es: Precalienta el horno a 220 °C (425 °F). Unta bien con una pequeña parte de la mantequilla unos moldes de 9 cm (3½ pulgadas), uno por persona, y espolvoréalos con cacao.
  - uses: [dark-chocolate, butter 7/8]
    en: Melt the chocolate with the rest of the butter in a bowl set over barely simmering water. Stir until smooth and take off the heat.
    fr: Faites fondre le chocolat avec le reste du beurre au bain-marie frémissant. Lissez et retirez du feu.
    es: Funde el chocolate con el resto de la mantequilla al baño maría, a fuego suave. Remueve hasta que quede liso y retíralo del fuego.
  - uses: [egg, egg-yolk, sugar, salt]
    timers: [{en: Eggs and sugar, fr: Œufs et sucre, es: Huevos y azúcar}]
    en: Whisk the eggs, yolks, sugar and salt hard for 3 minutes, until pale and thick. The centers stay runny, so use pasteurized eggs for anyone vulnerable.
    fr: Fouettez vivement les œufs, les jaunes, le sucre et le sel 3 minutes, jusqu'à ce que le mélange blanchisse et épaississe. Le cœur restant coulant, prenez des œufs pasteurisés pour les personnes fragiles.
    es: Bate los huevos, las yemas, el azúcar y la sal enérgicamente con varillas 3 minutos, hasta que blanqueen y espesen. El centro queda líquido, así que usa huevos pasteurizados para personas vulnerables.
  - uses: [flour]
    en: Fold in the melted chocolate, then the flour. Divide among the ramekins and set them on a baking sheet.
    fr: Incorporez délicatement le chocolat fondu, puis la farine. Répartissez dans les ramequins et posez-les sur une plaque.
    es: Incorpora el chocolate fundido con movimientos envolventes, y después la harina. Reparte en los moldes y ponlos en una bandeja.
  - timers: [{en: Cakes, fr: Coulants, es: Coulant}]
    en: Bake for 10–12 minutes, until the sides are firm and the tops look dry but wobble in the center.
    fr: Enfournez 10 à 12 minutes, jusqu'à ce que les bords soient fermes et le dessus sec, mais encore tremblotant au centre.
    es: Hornea de 10 a 12 minutos, hasta que los bordes estén firmes y la superficie seca, pero el centro aún tiemble.
  - timers: [{en: Cakes resting, fr: Repos des coulants, es: Reposo del coulant}]
    en: Wait 1 minute for the sides to settle, then loosen with a knife. Holding each ramekin with a cloth, turn it out onto a plate and serve at once.
    fr: Attendez 1 minute que les bords se tiennent, puis décollez-les au couteau. Saisissez chaque ramequin avec un torchon, retournez-le sur une assiette et servez aussitôt.
    es: Espera 1 minuto a que se asienten los bordes y despégalos con un cuchillo. Sujeta cada molde con un paño, vuélcalo en un plato y sirve enseguida.
