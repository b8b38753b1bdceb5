title: {en: Sticky toffee pudding, fr: Moelleux aux dattes et au caramel, es: Pudin de dátiles con tofe}
short: {en: Toffee pudding, fr: Moelleux aux dattes, es: Pudin de dátiles}
description:
  en: Dark, tender date sponge, drenched in hot toffee sauce.
  fr: Le sticky toffee pudding anglais, un gâteau aux dattes noyé de caramel chaud.
  es: Un bizcocho de dátiles oscuro y tierno, bañado en salsa de tofe caliente.
cuisine: british
category: cake
picture:
  vessel: side-plate
  colour: sage
  layers:
    - {part: puree, at: [0, 44], spread: [76, 27], colour: '#bf7020'}
    - {part: toffee-square, at: [0, 0], size: 1.08}
vibes: [cozy, indulgent, comforting]
effort: medium
servings: 8
minutes: {active: 30, total: 75}
needs: [oven]
smallest: {servings: 4, because: tin}
pan: {kind: tin, cm: [20, 20]}
ingredients:
  - {item: date, amount: 200 g, prep: finely-chopped}
  - {item: baking-soda, amount: 3/4 tsp}
  - {item: water, amount: 240 ml, prep: boiling}
  - {item: butter, amount: 160 g, prep: softened}
  - {item: brown-sugar, amount: 300 g}
  - {item: egg, amount: 2}
  - {item: vanilla, amount: 1 tsp}
  - {item: flour, amount: 175 g}
  - {item: baking-powder, amount: 1 1/2 tsp}
  - {item: salt, amount: 1/2 tsp}
  - {item: heavy-cream, amount: 240 ml}
steps:
  - uses: [date, baking-soda, water]
    timers: [{en: Dates, fr: Dattes, es: Remojo de los dátiles}]
    en: Cover the dates and baking soda with the boiling water and leave for 10 minutes, until soft, then mash. Heat the oven to 180 °C (350 °F) and line a {pan} pan.
    fr: Versez l'eau bouillante sur les dattes et le bicarbonate et laissez ramollir 10 minutes, puis écrasez. Préchauffez le four à 180 °C (350 °F) et chemisez un moule de {pan}.
    es: Cubre los dátiles y el bicarbonato con el agua hirviendo, espera 10 minutos, hasta que los dátiles se ablanden, y aplástalos. Precalienta el horno a 180 °C (350 °F) y forra un molde de {pan}.
  - uses: [butter 1/2, brown-sugar 1/2, egg, vanilla]
    timers: [{en: Butter and sugar, fr: Beurre et sucre, es: Mantequilla y azúcar}]
    en: Beat half the butter with half the sugar for 3 minutes, until fluffy. Beat in the eggs one by one, then the vanilla.
    fr: Battez la moitié du beurre et la moitié de la cassonade 3 minutes, jusqu'à obtenir une crème légère. Sans cesser de battre, ajoutez les œufs un à un, puis la vanille.
    es: Bate la mitad de la mantequilla con la mitad del azúcar 3 minutos, hasta que la mezcla esté esponjosa. Añade los huevos de uno en uno, y después la vainilla.
  - uses: [flour, baking-powder, salt 1/2]
    en: Fold in the flour, baking powder and half the salt, then the mashed dates with all their liquid. The batter will be loose.
    fr: Incorporez la farine, la levure et la moitié du sel, puis les dattes avec tout leur jus. La pâte doit être assez liquide.
    es: Incorpora la harina, la levadura y la mitad de la sal, y luego los dátiles con todo su líquido. La masa queda bastante fluida.
  - timers: [{en: Sponge, fr: Gâteau, es: Bizcocho}]
    en: Pour into the pan and bake for 30–35 minutes, until springy and a skewer comes out clean.
    fr: Versez dans le moule et enfournez 30 à 35 minutes, jusqu'à ce que le gâteau soit souple sous le doigt et qu'une pique ressorte propre.
    es: Vierte en el molde y hornea de 30 a 35 minutos, hasta que el bizcocho recupere la forma al tocarlo y un palillo salga limpio.
  - uses: [butter 1/2, brown-sugar 1/2, salt 1/2, heavy-cream]
    timers: [{en: Sauce, fr: Caramel, es: Tofe}]
    en: Meanwhile, melt the remaining butter, sugar and salt with the cream over medium heat. Simmer for 3–4 minutes, stirring, until it coats the spoon.
    fr: Pendant ce temps, faites fondre à feu moyen le reste du beurre, de la cassonade et du sel avec la crème. Laissez frémir 3 à 4 minutes en remuant, jusqu'à ce que la sauce nappe la cuillère.
    es: Mientras, funde a fuego medio el resto de la mantequilla con la nata y lo que queda de azúcar y de sal. Cuece de 3 a 4 minutos, removiendo, hasta que la salsa nape la cuchara.
  - timers: [{en: Sponge soaking, fr: Repos du gâteau, es: Reposo del bizcocho}]
    en: Prick the hot sponge all over, pour on a good ladleful of sauce and wait 10 minutes, until absorbed. Serve in squares with the rest of the sauce, hot.
    fr: Piquez le gâteau chaud, arrosez-le d'une bonne louche de sauce et attendez 10 minutes qu'elle soit absorbée. Servez en carrés, nappés du reste de sauce bien chaude.
    es: Pincha el bizcocho caliente por toda la superficie, riégalo con un buen cucharón de salsa y espera 10 minutos a que la absorba. Sirve en cuadrados con el resto de la salsa caliente.
