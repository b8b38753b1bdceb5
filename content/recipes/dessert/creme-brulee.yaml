title: {en: Crème brûlée, fr: Crème brûlée, es: Crème brûlée}
short: {en: Crème brûlée, fr: Crème brûlée, es: Crème brûlée}
description:
  en: Cold vanilla custard under a sheet of burnt sugar that cracks like glass.
  fr: Une crème vanillée bien froide sous un caramel qui craque à la cuillère.
  es: Crema fría de vainilla bajo una lámina de azúcar quemado que cruje como cristal.
cuisine: french
category: cream
picture:
  vessel: none
  layers:
    - {part: brulee-crust, size: 1.12}
vibes: [indulgent, comforting]
effort: project
servings: 4
minutes: {active: 25, total: 345}
needs: [oven]
smallest: {servings: 2, because: dough}
ingredients:
  - {item: vanilla-bean, amount: 1}
  - {item: heavy-cream, amount: 480 ml}
  - {item: salt, amount: pinch}
  - {item: egg-yolk, amount: 5, whole: true}
  - {item: sugar, amount: 100 g}
steps:
  - uses: [vanilla-bean, heavy-cream, salt]
    timers: [{en: Vanilla cream, fr: Crème vanillée, es: Nata con vainilla}]
    en: Split the vanilla bean, scrape the seeds into the cream and add the pod and salt. Warm over medium heat until steaming, cover and leave off the heat for 15 minutes, until fragrant. Heat the oven to 150 °C (300 °F).
    fr: Fendez la gousse de vanille, grattez les graines au-dessus de la crème et ajoutez la gousse et le sel. Chauffez à feu moyen jusqu'à ce que la crème fume, puis laissez infuser 15 minutes à couvert, hors du feu. Préchauffez le four à 150 °C (300 °F).
    es: Abre la vainilla a lo largo, raspa las semillas sobre la nata y añade la vaina y la sal. Calienta a fuego medio hasta que humee, tapa y deja infusionar 15 minutos fuera del fuego, hasta que la nata tome aroma. Precalienta el horno a 150 °C (300 °F).
  - uses: [egg-yolk, sugar 3/5]
    en: Stir the yolks with a little over half the sugar without making foam. Slowly mix in the warm cream, strain into a pitcher and skim off any bubbles.
    fr: Mélangez les jaunes avec un peu plus de la moitié du sucre, sans les faire mousser. Versez peu à peu la crème chaude en remuant, filtrez dans un pichet et écumez.
    es: Mezcla las yemas con algo más de la mitad del azúcar sin hacer espuma. Añade poco a poco la nata caliente, cuela y retira las burbujas.
  - en: Set shallow 12 cm (5-inch) ramekins, one per person, in a roasting pan, or more than one, and fill them. Pour hot water into the pan to come halfway up their sides.
    fr: Posez des ramequins plats de 12 cm (5 po), un par personne, dans un grand plat à four, ou dans plusieurs, et remplissez-les de crème. Versez de l'eau chaude dans le plat, jusqu'à mi-hauteur des ramequins.
    es: Pon unas cazuelitas bajas de 12 cm (5 pulgadas), una por persona, en una fuente de horno, o en varias, y llénalas de crema. Vierte agua caliente en la fuente hasta media altura de las cazuelitas.
  - timers: [{en: Custards, fr: Crèmes, es: Cremas}]
    en: Bake for 30–35 minutes, until set at the edges with a jelly-like quiver in the center.
    fr: Enfournez 30 à 35 minutes, jusqu'à ce que les bords soient pris et que le centre tremble comme une gelée.
    es: Hornea de 30 a 35 minutos, hasta que los bordes cuajen y el centro tiemble como una gelatina.
  - timers: [{en: Custards cooling, fr: Repos des crèmes, es: Reposo de las cremas}, {en: Custards chilling, fr: Crèmes au frais, es: Cremas en la nevera}]
    en: Lift out of the water and cool for 30 minutes, until lukewarm. Refrigerate for 4 hours, until cold and firm.
    fr: Sortez les crèmes de l'eau et laissez-les tiédir 30 minutes. Réfrigérez 4 heures, jusqu'à ce qu'elles soient froides et fermes.
    es: Saca las cazuelitas del agua y déjalas templar 30 minutos. Guárdalas 4 horas en la nevera, hasta que las cremas estén frías y firmes.
  - uses: [sugar 2/5]
    timers: [{en: Caramel, fr: Caramel, es: Caramelo}]
    en: Blot the tops and sprinkle evenly with the remaining sugar. Melt it with a kitchen torch, or close under a very hot broiler, until deep amber. Wait 2 minutes, until hard, and serve.
    fr: Épongez la surface et poudrez-la régulièrement du reste du sucre. Caramélisez au chalumeau, ou tout près du gril du four très chaud, jusqu'à obtenir une couleur ambrée. Laissez durcir 2 minutes et servez.
    es: Seca la superficie y cúbrela por igual con el resto del azúcar. Quémalo con un soplete, o muy cerca del grill bien caliente, hasta que tome color ámbar oscuro. Espera 2 minutos a que se endurezca y sirve.
