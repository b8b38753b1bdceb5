blue-cheese: {kind: meat, en: blue cheese, fr: fromage bleu (m), es: queso azul (m), cup: 135, aka: [Roquefort, Gorgonzola]}
butter: {kind: animal, en: unsalted butter, fr: beurre doux (m), es: mantequilla sin sal (f), cup: 227, aka: [butter, salted butter]}
buttermilk: {kind: animal, en: buttermilk, fr: lait fermenté (m), es: suero de mantequilla (m), liquid: true}
camembert: {kind: meat, en: Camembert, fr: camembert (m), es: queso camembert (m)}
cheddar: {kind: animal, en: cheddar, fr: cheddar (m), es: queso cheddar (m), cup: 113, aka: [cheddar cheese, mature cheddar]}
condensed-milk: {kind: animal, en: sweetened condensed milk, fr: lait concentré sucré (m), es: leche condensada (f), cup: 305, aka: [condensed milk]}
cream-cheese: {kind: animal, en: cream cheese, fr: fromage frais à tartiner (m), es: queso crema (m), cup: 230}
custard: {kind: animal, en: custard, fr: crème anglaise (f), es: natillas (fp)}
egg: {kind: animal, en: egg/eggs, fr: œuf/œufs (m), es: huevo/huevos (m)}
egg-white: {kind: animal, en: egg white/egg whites, fr: blanc d'œuf/blancs d'œufs (m), es: clara de huevo/claras de huevo (f)}
egg-yolk: {kind: animal, en: egg yolk/egg yolks, fr: jaune d'œuf/jaunes d'œufs (m), es: yema de huevo/yemas de huevo (f)}
emmental: {kind: meat, en: Emmental, fr: emmental (m), es: queso emmental (m), cup: 110}
evaporated-milk: {kind: animal, en: evaporated milk, fr: lait concentré non sucré (m), es: leche evaporada (f), liquid: true}
feta: {kind: animal, en: feta, fr: feta (f), es: queso feta (m), cup: 150, aka: [feta cheese]}
ghee: {kind: animal, en: ghee, fr: ghee (m), es: ghee (m), cup: 215}
goat-cheese: {kind: animal, en: soft goat cheese, fr: fromage de chèvre frais (m), es: queso de cabra tierno (m), aka: [goat cheese, goat's cheese]}
goat-cheese-log: {kind: animal, en: goat cheese log, fr: bûche de chèvre (f), es: rulo de cabra (m)}
greek-yogurt: {kind: animal, en: Greek yogurt, fr: yaourt grec (m), es: yogur griego (m), cup: 250, elide: false, aka: [Greek yoghurt]}
gruyere: {kind: meat, en: Gruyère, fr: gruyère (m), es: queso gruyer (m), cup: 110, aka: [Gruyère cheese]}
halloumi: {kind: animal, en: halloumi, fr: halloumi (m), es: queso halloumi (m), elide: false}
heavy-cream: {kind: animal, en: heavy cream, fr: crème liquide entière (f), es: nata para montar (f), liquid: true, aka: [double cream, whipping cream, heavy whipping cream, cream, single cream, light cream, half-and-half]}
manchego: {kind: meat, en: Manchego, fr: manchego (m), es: queso manchego (m)}
mascarpone: {kind: animal, en: mascarpone, fr: mascarpone (m), es: mascarpone (m), cup: 230, aka: [mascarpone cheese]}
mayonnaise: {kind: animal, en: mayonnaise, fr: mayonnaise (f), es: mayonesa (f), cup: 225}
milk: {kind: animal, en: whole milk, fr: lait entier (m), es: leche entera (f), liquid: true, aka: [milk, semi-skimmed milk, skimmed milk, skim milk, full-fat milk]}
milk-powder: {kind: animal, en: whole milk powder, fr: lait entier en poudre (m), es: leche entera en polvo (f), cup: 125, aka: [milk powder]}
mozzarella: {kind: animal, en: mozzarella, fr: mozzarella (f), es: mozzarella (f), aka: [mozzarella cheese, mozzarella balls]}
paneer: {kind: animal, en: paneer, fr: paneer (m), es: queso paneer (m)}
parmesan: {kind: meat, en: Parmesan, fr: parmesan (m), es: queso parmesano (m), cup: 90, aka: [Parmesan cheese, Parmigiano-Reggiano]}
pecorino: {kind: meat, en: pecorino romano, fr: pecorino romano (m), es: queso pecorino (m), cup: 90, aka: [pecorino]}
reblochon: {kind: meat, en: Reblochon, fr: reblochon (m), es: queso reblochon (m)}
ricotta: {kind: animal, en: ricotta, fr: ricotta (f), es: ricota (f), cup: 245, aka: [ricotta cheese]}
sour-cream: {kind: animal, en: sour cream, fr: crème fraîche épaisse (f), es: nata agria (f), cup: 240, aka: [soured cream, crème fraîche]}
vanilla-ice-cream: {kind: animal, en: vanilla ice cream, fr: glace à la vanille (f), es: helado de vainilla (m), cup: 135, aka: [ice cream]}
vegetarian-hard-cheese: {kind: animal, en: vegetarian hard cheese, fr: fromage à pâte dure sans présure animale (m), es: queso curado sin cuajo animal (m), cup: 90}
whipped-cream: {kind: animal, en: whipped cream, fr: crème fouettée (f), es: nata montada (f)}
yogurt: {kind: animal, en: plain yogurt, fr: yaourt nature (m), es: yogur natural (m), cup: 245, elide: false, aka: [yogurt, yoghurt, natural yogurt, natural yoghurt, plain yoghurt]}
