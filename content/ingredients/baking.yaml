flour: {kind: plant, en: flour, fr: farine (f), es: harina (f), cup: 125, aka: [plain flour, all-purpose flour, white flour, wheat flour, plain white flour]}
bread-flour: {kind: plant, en: bread flour, fr: farine de force (f), es: harina de fuerza (f), cup: 130, aka: [strong white bread flour, strong white flour, strong flour, white bread flour]}
whole-wheat-flour: {kind: plant, en: whole wheat flour, fr: farine complète (f), es: harina integral (f), cup: 120, aka: [wholemeal flour, strong wholemeal flour, wholewheat flour]}
chickpea-flour: {kind: plant, en: chickpea flour, fr: farine de pois chiche (f), es: harina de garbanzo (f), cup: 100, aka: [gram flour, besan]}
cornstarch: {kind: plant, en: cornstarch, fr: fécule de maïs (f), es: maicena (f), cup: 120, aka: [cornflour, corn flour, corn starch]}
baking-powder: {kind: plant, en: baking powder, fr: levure chimique (f), es: levadura química (f)}
baking-soda: {kind: plant, en: baking soda, fr: bicarbonate de soude (m), es: bicarbonato (m), aka: [bicarbonate of soda, sodium bicarbonate]}
yeast: {kind: plant, en: instant yeast, fr: levure boulangère instantanée (f), es: levadura seca de panadería (f), aka: [yeast, fast-action yeast, dried yeast, active dry yeast]}
sugar: {kind: plant, en: sugar, fr: sucre (m), es: azúcar (m), cup: 200, aka: [caster sugar, golden caster sugar, granulated sugar, white sugar, superfine sugar]}
brown-sugar: {kind: plant, en: brown sugar, fr: cassonade (f), es: azúcar moreno (m), cup: 210, aka: [muscovado sugar, demerara sugar, light brown sugar, dark brown sugar, light brown soft sugar, dark brown soft sugar, dark soft brown sugar]}
powdered-sugar: {kind: plant, en: powdered sugar, fr: sucre glace (m), es: azúcar glas (m), cup: 120, aka: [icing sugar, confectioners' sugar]}
honey: {kind: animal, en: honey, fr: miel (m), es: miel (f), cup: 340, aka: [clear honey, runny honey]}
maple-syrup: {kind: plant, en: maple syrup, fr: sirop d'érable (m), es: sirope de arce (m), liquid: true}
vanilla: {kind: plant, en: vanilla extract, fr: extrait de vanille (m), es: extracto de vainilla (m), liquid: true, aka: [vanilla, vanilla essence]}
cocoa: {kind: plant, en: unsweetened cocoa powder, fr: cacao en poudre non sucré (m), es: cacao puro en polvo (m), cup: 85, aka: [cocoa, cocoa powder, cacao, unsweetened cocoa]}
dark-chocolate: {kind: plant, en: dairy-free dark chocolate, fr: chocolat noir sans lait (m), es: chocolate negro sin leche (m), cup: 170}
puff-pastry: {kind: animal, en: all-butter puff pastry, fr: pâte feuilletée pur beurre (f), es: hojaldre de mantequilla (m), aka: [puff pastry]}
phyllo-sheet: {kind: plant, en: phyllo sheet/phyllo sheets, fr: feuille de pâte filo/feuilles de pâte filo (f), es: hoja de pasta filo/hojas de pasta filo (f), aka: [filo pastry, phyllo dough, filo, phyllo]}
almonds: {kind: plant, en: almonds, fr: amandes (fp), es: almendras (fp), cup: 140}
sliced-almonds: {kind: plant, en: sliced almonds, fr: amandes effilées (fp), es: almendras laminadas (fp), cup: 90, aka: [flaked almonds]}
ground-almonds: {kind: plant, en: ground almonds, fr: poudre d'amandes (f), es: almendra molida (f), cup: 100, aka: [almond flour, almond meal]}
walnuts: {kind: plant, en: walnuts, fr: cerneaux de noix (mp), es: nueces peladas (fp), cup: 110}
pecans: {kind: plant, en: pecans, fr: noix de pécan (fp), es: nueces pecanas (fp), cup: 105, aka: [pecan nuts]}
hazelnuts: {kind: plant, en: hazelnuts, fr: noisettes (fp), es: avellanas (fp), cup: 135}
pistachios: {kind: plant, en: shelled pistachios, fr: pistaches décortiquées (fp), es: pistachos pelados (mp), cup: 125, aka: [pistachios]}
cashews: {kind: plant, en: cashews, fr: noix de cajou (fp), es: anacardos (mp), cup: 135, aka: [cashew nuts]}
peanuts: {kind: plant, en: roasted peanuts, fr: cacahuètes grillées (fp), es: cacahuetes tostados (mp), cup: 145, aka: [peanuts]}
pine-nuts: {kind: plant, en: pine nuts, fr: pignons de pin (mp), es: piñones (mp), cup: 135}
sesame-seeds: {kind: plant, en: sesame seeds, fr: graines de sésame (fp), es: semillas de sésamo (fp), cup: 145}
pumpkin-seeds: {kind: plant, en: pumpkin seeds, fr: graines de courge (fp), es: pipas de calabaza (fp), cup: 130}
chia-seeds: {kind: plant, en: chia seeds, fr: graines de chia (fp), es: semillas de chía (fp), cup: 170}
shredded-coconut: {kind: plant, en: unsweetened shredded coconut, fr: noix de coco râpée (f), es: coco rallado (m), cup: 85, aka: [desiccated coconut, shredded coconut]}
self-rising-flour: {kind: plant, en: self-rising flour, fr: farine à gâteaux (f), es: harina leudante (f), cup: 125, aka: [self-raising flour]}
chocolate: {kind: animal, en: chocolate, fr: chocolat (m), es: chocolate (m), cup: 170, aka: [dark chocolate, plain chocolate, milk chocolate, white chocolate, chocolate chips, white chocolate chips]}
golden-syrup: {kind: plant, en: golden syrup, fr: sirop de sucre roux (m), es: sirope dorado (m), cup: 340, aka: [corn syrup]}
molasses: {kind: plant, en: molasses, fr: mélasse (f), es: melaza (f), cup: 340, aka: [black treacle, treacle]}
almond-extract: {kind: plant, en: almond extract, fr: extrait d'amande (m), es: extracto de almendra (m), liquid: true, aka: [almond essence, almond flavoring]}
jam: {kind: plant, en: jam, fr: confiture (f), es: mermelada (f), cup: 320, aka: [apricot jam, raspberry jam, strawberry jam]}
palm-sugar: {kind: plant, en: palm sugar, fr: sucre de palme (m), es: azúcar de palma (m), aka: [coconut sugar]}
candied-peel: {kind: plant, en: candied peel, fr: écorces d'agrumes confites (fp), es: piel de cítricos confitada (f), aka: [mixed peel]}
marshmallows: {kind: meat, en: marshmallows, fr: guimauves (fp), es: nubes de azúcar (fp), aka: [miniature marshmallows]}
