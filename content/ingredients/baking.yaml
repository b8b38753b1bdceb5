agar: {kind: plant, contains: [], en: agar powder, fr: agar-agar en poudre (m), es: agar-agar en polvo (m), cup: 130, scooped: true, aka: [agar, agar-agar]}
almond-extract: {kind: plant, contains: [tree-nut, alcohol], from: [almonds], en: almond extract, fr: extrait d'amande (m), es: extracto de almendra (m), liquid: true, aka: [almond essence, almond flavoring]}
almonds: {kind: plant, contains: [tree-nut], en: almonds, fr: amandes (fp), es: almendras (fp), cup: 140, scooped: true}
arepa-flour: {kind: plant, contains: [], from: [corn], en: precooked cornmeal for arepas, fr: farine de maïs précuite (f), es: harina de maíz precocida (f), cup: 150, scooped: true, aka: [masarepa]}
baking-powder: {kind: plant, contains: [gluten], en: baking powder, fr: levure chimique (f), es: levadura química (f), cup: 220, scooped: true}
baking-soda: {kind: plant, contains: [], en: baking soda, fr: bicarbonate de soude (m), es: bicarbonato sódico (m), cup: 275, scooped: true, aka: [bicarbonate of soda, sodium bicarbonate]}
barley-malt-flour: {kind: plant, contains: [gluten], from: [pearl-barley], en: coarse malted barley flour, fr: farine grossière d'orge maltée (f), es: harina gruesa de malta de cebada (f), cup: 120, scooped: true}
black-sesame-seeds: {kind: plant, contains: [sesame], from: [sesame-seeds], en: black sesame seeds, fr: graines de sésame noir (fp), es: semillas de sésamo negro (fp), cup: 145, scooped: true}
bread-flour: {kind: plant, contains: [gluten], from: [flour], en: bread flour, fr: farine de force (f), es: harina de fuerza (f), cup: 130, scooped: true, aka: [strong white bread flour, strong white flour, strong flour, white bread flour]}
brown-sugar: {kind: plant, contains: [], en: brown sugar, fr: cassonade (f), es: azúcar moreno (m), cup: 210, scooped: true, aka: [muscovado sugar, demerara sugar, light brown sugar, dark brown sugar, light brown soft sugar, dark brown soft sugar, dark soft brown sugar]}
buckwheat-flour: {kind: plant, contains: [], en: buckwheat flour, fr: farine de sarrasin (f), es: harina de trigo sarraceno (f), cup: 120, scooped: true}
candied-peel: {kind: plant, contains: [], from: [lemon, orange], en: candied peel, fr: écorces d'agrumes confites (fp), es: piel de cítricos confitada (f), cup: 160, scooped: true, aka: [mixed peel]}
cashews: {kind: plant, contains: [tree-nut], en: cashews, fr: noix de cajou (fp), es: anacardos (mp), cup: 135, scooped: true, aka: [cashew nuts]}
chia-seeds: {kind: plant, contains: [], en: chia seeds, fr: graines de chia (fp), es: semillas de chía (fp), cup: 170, scooped: true}
chickpea-flour: {kind: plant, contains: [], from: [chickpeas], en: chickpea flour, fr: farine de pois chiche (f), es: harina de garbanzo (f), cup: 100, scooped: true, aka: [gram flour, besan]}
chocolate: {kind: animal, contains: [dairy, soy], en: chocolate, fr: chocolat (m), es: chocolate (m), cup: 170, aka: [milk chocolate, white chocolate, chocolate chips, white chocolate chips]}
chocolate-sprinkles: {kind: animal, contains: [dairy, gluten, soy], from: [chocolate], en: chocolate sprinkles, fr: vermicelles en chocolat (mp), es: fideos de chocolate (mp), cup: 180, scooped: true}
cocoa: {kind: plant, contains: [], from: [chocolate], en: unsweetened cocoa powder, fr: cacao en poudre non sucré (m), es: cacao puro en polvo (m), cup: 85, scooped: true, aka: [cocoa, cocoa powder, cacao, unsweetened cocoa]}
cornstarch: {kind: plant, contains: [], from: [corn], en: cornstarch, fr: fécule de maïs (f), es: maicena (f), cup: 120, scooped: true, aka: [cornflour, corn flour, corn starch]}
dairy-free-dark-chocolate: {kind: plant, contains: [soy], from: [chocolate, dark-chocolate], en: dairy-free dark chocolate, fr: chocolat noir sans lait (m), es: chocolate negro sin leche (m), cup: 170, aka: [vegan dark chocolate]}
dark-chocolate: {kind: animal, contains: [dairy, soy], from: [chocolate], en: dark chocolate, fr: chocolat noir (m), es: chocolate negro (m), cup: 170, aka: [plain chocolate, bittersweet chocolate, semisweet chocolate, dark chocolate chips]}
dulce-de-leche: {kind: animal, contains: [dairy], from: [milk], en: thick dulce de leche, fr: confiture de lait épaisse (f), es: dulce de leche repostero (m), cup: 305, scooped: true, aka: [dulce de leche]}
flour: {kind: plant, contains: [gluten], en: flour, fr: farine (f), es: harina (f), cup: 125, scooped: true, aka: [plain flour, all-purpose flour, white flour, wheat flour, plain white flour]}
glutinous-rice-flour: {kind: plant, contains: [], from: [rice], en: glutinous rice flour, fr: farine de riz gluant (f), es: harina de arroz glutinoso (f), cup: 120, scooped: true, aka: [sweet rice flour, mochiko]}
golden-syrup: {kind: plant, contains: [], en: golden syrup, fr: sirop de sucre roux (m), es: sirope dorado (m), cup: 340, scooped: true, aka: [corn syrup]}
ground-almonds: {kind: plant, contains: [tree-nut], from: [almonds], en: ground almonds, fr: poudre d'amandes (f), es: almendra molida (f), cup: 100, scooped: true, aka: [almond flour, almond meal]}
hazelnuts: {kind: plant, contains: [tree-nut], en: hazelnuts, fr: noisettes (fp), es: avellanas (fp), cup: 135, scooped: true}
honey: {kind: animal, contains: [], en: honey, fr: miel (m), es: miel (f), cup: 340, scooped: true, aka: [clear honey, runny honey]}
jam: {kind: plant, contains: [], from: [apricot, raspberry, strawberry], en: jam, fr: confiture (f), es: mermelada (f), cup: 320, scooped: true, aka: [apricot jam, raspberry jam, strawberry jam]}
ladyfinger: {kind: animal, contains: [egg, dairy, gluten], from: [egg, flour], en: ladyfinger/ladyfingers, fr: boudoir/boudoirs (m), es: bizcocho de soletilla/bizcochos de soletilla (m), whole: true, aka: [sponge finger, savoiardi]}
maple-syrup: {kind: plant, contains: [], en: maple syrup, fr: sirop d'érable (m), es: sirope de arce (m), liquid: true}
marshmallows: {kind: meat, contains: [pork, beef, egg], from: [egg, gelatin], en: marshmallows, fr: guimauves (fp), es: nubes de azúcar (fp), cup: 50, scooped: true, aka: [miniature marshmallows]}
masa-harina: {kind: plant, contains: [], from: [corn], en: masa harina, fr: masa harina (f), es: harina de maíz nixtamalizado (f), cup: 115, scooped: true}
meringues: {kind: animal, contains: [egg], from: [egg], en: crisp meringues, fr: meringues (fp), es: merengues secos (mp), aka: [meringue nests]}
molasses: {kind: plant, contains: [], en: molasses, fr: mélasse (f), es: melaza (f), cup: 340, scooped: true, aka: [black treacle, treacle]}
orange-blossom-water: {kind: plant, contains: [], from: [orange], en: orange blossom water, fr: eau de fleur d'oranger (f), es: agua de azahar (f), liquid: true}
palm-sugar: {kind: plant, contains: [], en: palm sugar, fr: sucre de palme (m), es: azúcar de palma (m), cup: 190, scooped: true, aka: [coconut sugar]}
peanuts: {kind: plant, contains: [peanut], en: roasted peanuts, fr: cacahuètes grillées (fp), es: cacahuetes tostados (mp), cup: 145, scooped: true, aka: [peanuts]}
pecans: {kind: plant, contains: [tree-nut], en: pecans, fr: noix de pécan (fp), es: nueces pecanas (fp), cup: 105, scooped: true, aka: [pecan nuts]}
phyllo-sheet: {kind: plant, contains: [gluten], from: [flour], en: phyllo sheet/phyllo sheets, fr: feuille de pâte filo/feuilles de pâte filo (f), es: hoja de pasta filo/hojas de pasta filo (f), whole: true, aka: [filo pastry, phyllo dough, filo, phyllo]}
piloncillo: {kind: plant, contains: [], en: piloncillo or panela, fr: panela (f), es: piloncillo o panela (m), cup: 200, aka: [piloncillo, panela]}
pine-nuts: {kind: plant, contains: [tree-nut], en: pine nuts, fr: pignons de pin (mp), es: piñones (mp), cup: 135, scooped: true}
pistachios: {kind: plant, contains: [tree-nut], en: shelled pistachios, fr: pistaches décortiquées (fp), es: pistachos pelados (mp), cup: 125, scooped: true, aka: [pistachios]}
powdered-sugar: {kind: plant, contains: [], en: powdered sugar, fr: sucre glace (m), es: azúcar glas (m), cup: 120, scooped: true, aka: [icing sugar, confectioners' sugar]}
puff-pastry: {kind: animal, contains: [dairy, gluten], from: [butter, flour], en: all-butter puff pastry, fr: pâte feuilletée pur beurre (f), es: hojaldre de mantequilla (m), aka: [puff pastry]}
pumpkin-seeds: {kind: plant, contains: [], en: pumpkin seeds, fr: graines de courge (fp), es: pipas de calabaza (fp), cup: 130, scooped: true, aka: [pepitas]}
red-bean-paste: {kind: plant, contains: [], en: sweet red bean paste, fr: pâte de haricots rouges sucrée (f), es: pasta dulce de judía roja (f), cup: 295, scooped: true}
rose-water: {kind: plant, contains: [], en: rose water, fr: eau de rose (f), es: agua de rosas (f), liquid: true, aka: [rosewater]}
self-rising-flour: {kind: plant, contains: [gluten], from: [flour], en: self-rising flour, fr: farine à gâteaux (f), es: harina leudante (f), cup: 125, scooped: true, aka: [self-raising flour]}
sesame-seeds: {kind: plant, contains: [sesame], en: sesame seeds, fr: graines de sésame (fp), es: semillas de sésamo (fp), cup: 145, scooped: true}
shredded-coconut: {kind: plant, contains: [], en: unsweetened shredded coconut, fr: noix de coco râpée (f), es: coco rallado (m), cup: 85, scooped: true, aka: [desiccated coconut, shredded coconut]}
sliced-almonds: {kind: plant, contains: [tree-nut], from: [almonds], en: sliced almonds, fr: amandes effilées (fp), es: almendras laminadas (fp), cup: 90, scooped: true, aka: [flaked almonds, slivered almonds]}
sugar: {kind: plant, contains: [], en: sugar, fr: sucre (m), es: azúcar (m), cup: 200, scooped: true, aka: [caster sugar, golden caster sugar, granulated sugar, white sugar, superfine sugar]}
tapioca-starch: {kind: plant, contains: [], en: tapioca starch, fr: fécule de tapioca (f), es: almidón de yuca (m), cup: 120, scooped: true, aka: [tapioca flour]}
vanilla: {kind: plant, contains: [alcohol], en: vanilla extract, fr: extrait de vanille (m), es: extracto de vainilla (m), liquid: true, aka: [vanilla, vanilla essence]}
vanilla-bean: {kind: plant, contains: [], from: [vanilla], en: vanilla bean/vanilla beans, fr: gousse de vanille/gousses de vanille (f), es: vaina de vainilla/vainas de vainilla (f), aka: [vanilla pod]}
walnuts: {kind: plant, contains: [tree-nut], en: walnuts, fr: cerneaux de noix (mp), es: nueces peladas (fp), cup: 110, scooped: true, aka: [walnut halves]}
whole-wheat-flour: {kind: plant, contains: [gluten], from: [flour], en: whole wheat flour, fr: farine complète (f), es: harina integral (f), cup: 120, scooped: true, aka: [wholemeal flour, strong wholemeal flour, wholewheat flour]}
yeast: {kind: plant, contains: [], en: instant yeast, fr: levure boulangère instantanée (f), es: levadura seca de panadería (f), cup: 150, scooped: true, aka: [yeast, fast-action yeast, dried yeast, active dry yeast]}
