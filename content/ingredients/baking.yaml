agar: {kind: plant, en: agar powder, fr: agar-agar en poudre (m), es: agar-agar en polvo (m)}
almond-extract: {kind: plant, en: almond extract, fr: extrait d'amande (m), es: extracto de almendra (m), liquid: true, aka: [almond essence, almond flavoring]}
almonds: {kind: plant, en: almonds, fr: amandes (fp), es: almendras (fp), cup: 140}
arepa-flour: {kind: plant, en: precooked cornmeal for arepas, fr: farine de maïs précuite (f), es: harina de maíz precocida (f), cup: 150}
baking-powder: {kind: plant, en: baking powder, fr: levure chimique (f), es: levadura química (f)}
baking-soda: {kind: plant, en: baking soda, fr: bicarbonate de soude (m), es: bicarbonato sódico (m), aka: [bicarbonate of soda, sodium bicarbonate]}
barley-malt-flour: {kind: plant, en: coarse malted barley flour, fr: farine grossière d'orge maltée (f), es: harina gruesa de malta de cebada (f), cup: 120}
black-sesame-seeds: {kind: plant, en: black sesame seeds, fr: graines de sésame noir (fp), es: semillas de sésamo negro (fp), cup: 145}
bread-flour: {kind: plant, en: bread flour, fr: farine de force (f), es: harina de fuerza (f), cup: 130, aka: [strong white bread flour, strong white flour, strong flour, white bread flour]}
brown-sugar: {kind: plant, en: brown sugar, fr: cassonade (f), es: azúcar moreno (m), cup: 210, aka: [muscovado sugar, demerara sugar, light brown sugar, dark brown sugar, light brown soft sugar, dark brown soft sugar, dark soft brown sugar]}
candied-peel: {kind: plant, en: candied peel, fr: écorces d'agrumes confites (fp), es: piel de cítricos confitada (f), aka: [mixed peel]}
cashews: {kind: plant, en: cashews, fr: noix de cajou (fp), es: anacardos (mp), cup: 135, aka: [cashew nuts]}
chia-seeds: {kind: plant, en: chia seeds, fr: graines de chia (fp), es: semillas de chía (fp), cup: 170}
chickpea-flour: {kind: plant, en: chickpea flour, fr: farine de pois chiche (f), es: harina de garbanzo (f), cup: 100, aka: [gram flour, besan]}
chocolate: {kind: animal, en: chocolate, fr: chocolat (m), es: chocolate (m), cup: 170, aka: [milk chocolate, white chocolate, chocolate chips, white chocolate chips]}
chocolate-sprinkles: {kind: animal, en: chocolate sprinkles, fr: vermicelles en chocolat (mp), es: fideos de chocolate (mp), cup: 180}
cocoa: {kind: plant, en: unsweetened cocoa powder, fr: cacao en poudre non sucré (m), es: cacao puro en polvo (m), cup: 85, aka: [cocoa, cocoa powder, cacao, unsweetened cocoa]}
cornstarch: {kind: plant, en: cornstarch, fr: fécule de maïs (f), es: maicena (f), cup: 120, aka: [cornflour, corn flour, corn starch]}
dairy-free-dark-chocolate: {kind: plant, en: dairy-free dark chocolate, fr: chocolat noir sans lait (m), es: chocolate negro sin leche (m), cup: 170, aka: [vegan dark chocolate]}
dark-chocolate: {kind: animal, en: dark chocolate, fr: chocolat noir (m), es: chocolate negro (m), cup: 170, aka: [plain chocolate, bittersweet chocolate]}
dulce-de-leche: {kind: animal, en: thick dulce de leche, fr: confiture de lait épaisse (f), es: dulce de leche repostero (m), cup: 305, aka: [dulce de leche]}
flour: {kind: plant, en: flour, fr: farine (f), es: harina (f), cup: 125, aka: [plain flour, all-purpose flour, white flour, wheat flour, plain white flour]}
glutinous-rice-flour: {kind: plant, en: glutinous rice flour, fr: farine de riz gluant (f), es: harina de arroz glutinoso (f), cup: 120}
golden-syrup: {kind: plant, en: golden syrup, fr: sirop de sucre roux (m), es: sirope dorado (m), cup: 340, aka: [corn syrup]}
ground-almonds: {kind: plant, en: ground almonds, fr: poudre d'amandes (f), es: almendra molida (f), cup: 100, aka: [almond flour, almond meal]}
hazelnuts: {kind: plant, en: hazelnuts, fr: noisettes (fp), es: avellanas (fp), cup: 135}
honey: {kind: animal, en: honey, fr: miel (m), es: miel (f), cup: 340, aka: [clear honey, runny honey]}
jam: {kind: plant, en: jam, fr: confiture (f), es: mermelada (f), cup: 320, aka: [apricot jam, raspberry jam, strawberry jam]}
ladyfinger: {kind: animal, en: ladyfinger/ladyfingers, fr: boudoir/boudoirs (m), es: bizcocho de soletilla/bizcochos de soletilla (m)}
maple-syrup: {kind: plant, en: maple syrup, fr: sirop d'érable (m), es: sirope de arce (m), liquid: true}
marshmallows: {kind: meat, en: marshmallows, fr: guimauves (fp), es: nubes de azúcar (fp), aka: [miniature marshmallows]}
masa-harina: {kind: plant, en: masa harina, fr: masa harina (f), es: harina de maíz nixtamalizado (f), cup: 115}
meringues: {kind: animal, en: crisp meringues, fr: meringues (fp), es: merengues secos (mp)}
molasses: {kind: plant, en: molasses, fr: mélasse (f), es: melaza (f), cup: 340, aka: [black treacle, treacle]}
orange-blossom-water: {kind: plant, en: orange blossom water, fr: eau de fleur d'oranger (f), es: agua de azahar (f), liquid: true}
palm-sugar: {kind: plant, en: palm sugar, fr: sucre de palme (m), es: azúcar de palma (m), aka: [coconut sugar]}
peanuts: {kind: plant, en: roasted peanuts, fr: cacahuètes grillées (fp), es: cacahuetes tostados (mp), cup: 145, aka: [peanuts]}
pecans: {kind: plant, en: pecans, fr: noix de pécan (fp), es: nueces pecanas (fp), cup: 105, aka: [pecan nuts]}
phyllo-sheet: {kind: plant, en: phyllo sheet/phyllo sheets, fr: feuille de pâte filo/feuilles de pâte filo (f), es: hoja de pasta filo/hojas de pasta filo (f), aka: [filo pastry, phyllo dough, filo, phyllo]}
piloncillo: {kind: plant, en: piloncillo or panela, fr: panela (f), es: piloncillo o panela (m)}
pine-nuts: {kind: plant, en: pine nuts, fr: pignons de pin (mp), es: piñones (mp), cup: 135}
pistachios: {kind: plant, en: shelled pistachios, fr: pistaches décortiquées (fp), es: pistachos pelados (mp), cup: 125, aka: [pistachios]}
powdered-sugar: {kind: plant, en: powdered sugar, fr: sucre glace (m), es: azúcar glas (m), cup: 120, aka: [icing sugar, confectioners' sugar]}
puff-pastry: {kind: animal, en: all-butter puff pastry, fr: pâte feuilletée pur beurre (f), es: hojaldre de mantequilla (m), aka: [puff pastry]}
pumpkin-seeds: {kind: plant, en: pumpkin seeds, fr: graines de courge (fp), es: pipas de calabaza (fp), cup: 130}
red-bean-paste: {kind: plant, en: sweet red bean paste, fr: pâte de haricots rouges sucrée (f), es: pasta dulce de judía roja (f)}
rose-water: {kind: plant, en: rose water, fr: eau de rose (f), es: agua de rosas (f), liquid: true}
self-rising-flour: {kind: plant, en: self-rising flour, fr: farine à gâteaux (f), es: harina leudante (f), cup: 125, aka: [self-raising flour]}
sesame-seeds: {kind: plant, en: sesame seeds, fr: graines de sésame (fp), es: semillas de sésamo (fp), cup: 145}
shredded-coconut: {kind: plant, en: unsweetened shredded coconut, fr: noix de coco râpée (f), es: coco rallado (m), cup: 85, aka: [desiccated coconut, shredded coconut]}
sliced-almonds: {kind: plant, en: sliced almonds, fr: amandes effilées (fp), es: almendras laminadas (fp), cup: 90, aka: [flaked almonds]}
sugar: {kind: plant, en: sugar, fr: sucre (m), es: azúcar (m), cup: 200, aka: [caster sugar, golden caster sugar, granulated sugar, white sugar, superfine sugar]}
tapioca-starch: {kind: plant, en: tapioca starch, fr: fécule de tapioca (f), es: almidón de yuca (m), cup: 120}
vanilla: {kind: plant, en: vanilla extract, fr: extrait de vanille (m), es: extracto de vainilla (m), liquid: true, aka: [vanilla, vanilla essence]}
vanilla-bean: {kind: plant, en: vanilla bean/vanilla beans, fr: gousse de vanille/gousses de vanille (f), es: vaina de vainilla/vainas de vainilla (f), aka: [vanilla pod]}
walnuts: {kind: plant, en: walnuts, fr: cerneaux de noix (mp), es: nueces peladas (fp), cup: 110}
whole-wheat-flour: {kind: plant, en: whole wheat flour, fr: farine complète (f), es: harina integral (f), cup: 120, aka: [wholemeal flour, strong wholemeal flour, wholewheat flour]}
yeast: {kind: plant, en: instant yeast, fr: levure boulangère instantanée (f), es: levadura seca de panadería (f), aka: [yeast, fast-action yeast, dried yeast, active dry yeast]}
