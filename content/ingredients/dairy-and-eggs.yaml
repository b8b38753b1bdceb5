blue-cheese: {kind: meat, contains: [dairy], from: [milk], en: blue cheese, fr: fromage bleu (m), es: queso azul (m), cup: 135, scooped: true, aka: [Roquefort, Gorgonzola, Stilton]}
butter: {kind: animal, contains: [dairy], from: [milk], en: unsalted butter, fr: beurre doux (m), es: mantequilla sin sal (f), cup: 227, scooped: true, aka: [butter, salted butter]}
buttermilk: {kind: animal, contains: [dairy], from: [milk], en: buttermilk, fr: lait fermenté (m), es: suero de mantequilla (m), liquid: true}
camembert: {kind: meat, contains: [dairy], from: [milk], en: Camembert, fr: camembert (m), es: queso camembert (m)}
cheddar: {kind: animal, contains: [dairy], from: [milk], en: cheddar, fr: cheddar (m), es: queso cheddar (m), cup: 113, scooped: true, aka: [cheddar cheese, mature cheddar]}
condensed-milk: {kind: animal, contains: [dairy], from: [milk], en: sweetened condensed milk, fr: lait concentré sucré (m), es: leche condensada (f), cup: 305, aka: [condensed milk]}
cream-cheese: {kind: animal, contains: [dairy], from: [milk], en: cream cheese, fr: fromage frais à tartiner (m), es: queso crema (m), cup: 230, scooped: true, aka: [soft cheese]}
custard: {kind: animal, contains: [egg, dairy], from: [egg, milk, vanilla], en: custard, fr: crème anglaise (f), es: natillas (fp), cup: 250, scooped: true}
egg: {kind: animal, contains: [egg], en: egg/eggs, fr: œuf/œufs (m), es: huevo/huevos (m)}
egg-white: {kind: animal, contains: [egg], from: [egg], en: egg white/egg whites, fr: blanc d'œuf/blancs d'œufs (m), es: clara de huevo/claras de huevo (f), whole: true}
egg-yolk: {kind: animal, contains: [egg], from: [egg], en: egg yolk/egg yolks, fr: jaune d'œuf/jaunes d'œufs (m), es: yema de huevo/yemas de huevo (f), whole: true}
emmental: {kind: meat, contains: [dairy], from: [milk], en: Emmental, fr: emmental (m), es: queso emmental (m), cup: 110, scooped: true, aka: [Swiss cheese, Emmentaler]}
evaporated-milk: {kind: animal, contains: [dairy], from: [milk], en: evaporated milk, fr: lait concentré non sucré (m), es: leche evaporada (f), liquid: true}
feta: {kind: animal, contains: [dairy], from: [milk], en: feta, fr: feta (f), es: queso feta (m), cup: 150, scooped: true, aka: [feta cheese]}
frying-cheese: {kind: animal, contains: [dairy], from: [milk], en: firm queso blanco or halloumi, fr: queso blanco ferme ou halloumi (m), es: queso blanco firme o halloumi (m), aka: [queso de freir]}
ghee: {kind: animal, contains: [dairy], from: [butter, milk], en: ghee, fr: ghee (m), es: ghee (m), cup: 215, scooped: true, aka: [clarified butter]}
goat-cheese: {kind: animal, contains: [dairy], from: [milk], en: soft goat cheese, fr: fromage de chèvre frais (m), es: queso de cabra tierno (m), cup: 225, aka: [goat cheese, goat's cheese]}
goat-cheese-log: {kind: animal, contains: [dairy], from: [goat-cheese, milk], en: goat cheese log, fr: bûche de chèvre (f), es: rulo de cabra (m)}
greek-yogurt: {kind: animal, contains: [dairy], from: [yogurt, milk], en: Greek yogurt, fr: yaourt grec (m), es: yogur griego (m), cup: 250, scooped: true, elide: false, aka: [Greek yoghurt]}
gruyere: {kind: meat, contains: [dairy], from: [milk], en: Gruyère, fr: gruyère (m), es: queso gruyer (m), cup: 110, scooped: true, aka: [Gruyère cheese]}
halloumi: {kind: animal, contains: [dairy], from: [milk], en: halloumi, fr: halloumi (m), es: queso halloumi (m), elide: false}
heavy-cream: {kind: animal, contains: [dairy], from: [milk], en: heavy cream, fr: crème liquide entière (f), es: nata para montar (f), liquid: true, aka: [double cream, whipping cream, heavy whipping cream, cream, single cream, light cream, half-and-half]}
manchego: {kind: meat, contains: [egg, dairy], from: [egg, milk], en: Manchego, fr: manchego (m), es: queso manchego (m), cup: 110}
mascarpone: {kind: animal, contains: [dairy], from: [heavy-cream, milk], en: mascarpone, fr: mascarpone (m), es: mascarpone (m), cup: 230, scooped: true, aka: [mascarpone cheese]}
mayonnaise: {kind: animal, contains: [egg, soy], from: [dijon-mustard, egg], en: mayonnaise, fr: mayonnaise (f), es: mayonesa (f), cup: 225, scooped: true, aka: [mayo]}
milk: {kind: animal, contains: [dairy], en: whole milk, fr: lait entier (m), es: leche entera (f), liquid: true, aka: [milk, semi-skimmed milk, skimmed milk, skim milk, full-fat milk]}
milk-powder: {kind: animal, contains: [dairy], from: [milk], en: whole milk powder, fr: lait entier en poudre (m), es: leche entera en polvo (f), cup: 125, scooped: true, aka: [milk powder]}
mozzarella: {kind: animal, contains: [dairy], from: [milk], en: mozzarella, fr: mozzarella (f), es: mozzarella (f), cup: 113, aka: [mozzarella cheese, mozzarella balls]}
oaxaca-cheese: {kind: animal, contains: [dairy], from: [milk], en: Oaxaca cheese, fr: fromage Oaxaca (m), es: queso Oaxaca (m), cup: 113, scooped: true, aka: [queso Oaxaca]}
paneer: {kind: animal, contains: [dairy], from: [milk], en: paneer, fr: paneer (m), es: queso paneer (m)}
parmesan: {kind: meat, contains: [dairy], from: [milk], en: Parmesan, fr: parmesan (m), es: queso parmesano (m), cup: 90, scooped: true, aka: [Parmesan cheese, Parmigiano-Reggiano, Parmigiano]}
pecorino: {kind: meat, contains: [dairy], from: [milk], en: pecorino romano, fr: pecorino romano (m), es: queso pecorino (m), cup: 90, scooped: true, aka: [pecorino]}
queso-fresco: {kind: animal, contains: [dairy], from: [milk], en: queso fresco, fr: queso fresco (m), es: queso fresco (m), cup: 125, scooped: true}
reblochon: {kind: meat, contains: [dairy], from: [milk], en: Reblochon, fr: reblochon (m), es: queso reblochon (m)}
ricotta: {kind: animal, contains: [dairy], from: [milk], en: ricotta, fr: ricotta (f), es: ricota (f), cup: 245, scooped: true, aka: [ricotta cheese]}
sour-cream: {kind: animal, contains: [dairy], from: [heavy-cream, milk], en: sour cream, fr: crème fraîche épaisse (f), es: nata agria (f), cup: 240, scooped: true, aka: [soured cream, crème fraîche]}
vanilla-ice-cream: {kind: animal, contains: [egg, dairy], from: [egg, heavy-cream, milk, vanilla], en: vanilla ice cream, fr: glace à la vanille (f), es: helado de vainilla (m), cup: 135, scooped: true, aka: [ice cream]}
vegetarian-hard-cheese: {kind: animal, contains: [egg, dairy], from: [egg, milk], en: vegetarian hard cheese, fr: fromage à pâte dure sans présure animale (m), es: queso curado sin cuajo animal (m), cup: 90, scooped: true}
whipped-cream: {kind: animal, contains: [dairy], from: [heavy-cream, milk], en: whipped cream, fr: crème fouettée (f), es: nata montada (f), cup: 120, scooped: true}
yogurt: {kind: animal, contains: [dairy], from: [milk], en: plain yogurt, fr: yaourt nature (m), es: yogur natural (m), cup: 245, scooped: true, elide: false, aka: [yogurt, yoghurt, natural yogurt, natural yoghurt, plain yoghurt]}
