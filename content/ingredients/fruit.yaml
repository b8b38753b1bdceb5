lemon: {kind: plant, en: lemon/lemons, fr: citron/citrons (m), es: limón/limones (m)}
lime: {kind: plant, en: lime/limes, fr: citron vert/citrons verts (m), es: lima/limas (f)}
orange: {kind: plant, en: orange/oranges, fr: orange/oranges (f), es: naranja/naranjas (f), aka: [blood orange]}
grapefruit: {kind: plant, en: grapefruit/grapefruits, fr: pamplemousse/pamplemousses (m), es: pomelo/pomelos (m)}
lemon-juice: {kind: plant, en: lemon juice, fr: jus de citron (m), es: zumo de limón (m), liquid: true}
lime-juice: {kind: plant, en: lime juice, fr: jus de citron vert (m), es: zumo de lima (m), liquid: true}
orange-juice: {kind: plant, en: orange juice, fr: jus d'orange (m), es: zumo de naranja (m), liquid: true}
apple-juice: {kind: plant, en: apple juice, fr: jus de pomme (m), es: zumo de manzana (m), liquid: true}
lemon-zest: {kind: plant, en: grated lemon zest, fr: zeste de citron râpé (m), es: ralladura de limón (f), aka: [lemon zest, lemon peel, lemon rind]}
orange-zest: {kind: plant, en: grated orange zest, fr: zeste d'orange râpé (m), es: ralladura de naranja (f), aka: [orange zest, orange peel, orange rind]}
apple: {kind: plant, en: apple/apples, fr: pomme/pommes (f), es: manzana/manzanas (f), aka: [Bramley apple, Braeburn apple, cooking apple, Granny Smith apple]}
pear: {kind: plant, en: pear/pears, fr: poire/poires (f), es: pera/peras (f)}
banana: {kind: plant, en: banana/bananas, fr: banane/bananes (f), es: plátano/plátanos (m)}
plantain: {kind: plant, en: plantain/plantains, fr: banane plantain/bananes plantains (f), es: plátano macho/plátanos machos (m)}
peach: {kind: plant, en: peach/peaches, fr: pêche/pêches (f), es: melocotón/melocotones (m)}
mango: {kind: plant, en: mango/mangoes, fr: mangue/mangues (f), es: mango/mangos (m)}
pineapple: {kind: plant, en: pineapple flesh, fr: chair d'ananas (f), es: piña pelada (f), cup: 165, aka: [pineapple]}
watermelon: {kind: plant, en: watermelon flesh, fr: chair de pastèque (f), es: sandía sin corteza (f), cup: 150, aka: [watermelon]}
strawberry: {kind: plant, en: strawberry/strawberries, fr: fraise/fraises (f), es: fresa/fresas (f), cup: 150}
raspberry: {kind: plant, en: raspberry/raspberries, fr: framboise/framboises (f), es: frambuesa/frambuesas (f), cup: 125}
blueberry: {kind: plant, en: blueberry/blueberries, fr: myrtille/myrtilles (f), es: arándano/arándanos (m), cup: 150}
mixed-berries: {kind: plant, en: mixed berries, fr: fruits rouges (mp), es: frutos rojos (mp), cup: 140}
cherry: {kind: plant, en: cherry/cherries, fr: cerise/cerises (f), es: cereza/cerezas (f), cup: 150}
pomegranate-seeds: {kind: plant, en: pomegranate seeds, fr: graines de grenade (fp), es: granos de granada (mp), cup: 175}
date: {kind: plant, en: pitted date/pitted dates, fr: datte dénoyautée/dattes dénoyautées (f), es: dátil sin hueso/dátiles sin hueso (m), aka: [date, stoned date, Medjool date]}
raisins: {kind: plant, en: raisins, fr: raisins secs (mp), es: pasas (fp), cup: 150, aka: [sultanas, currants, golden raisins]}
dried-apricot: {kind: plant, en: dried apricot/dried apricots, fr: abricot sec/abricots secs (m), es: orejón de albaricoque/orejones de albaricoque (m)}
blackberry: {kind: plant, en: blackberry/blackberries, fr: mûre/mûres (f), es: mora/moras (f), cup: 145}
apricot: {kind: plant, en: apricot/apricots, fr: abricot/abricots (m), es: albaricoque/albaricoques (m)}
fig: {kind: plant, en: fig/figs, fr: figue/figues (f), es: higo/higos (m)}
lime-zest: {kind: plant, en: grated lime zest, fr: zeste de citron vert râpé (m), es: ralladura de lima (f), aka: [lime zest, lime peel]}
dried-fruit: {kind: plant, en: mixed dried fruit, fr: fruits secs (mp), es: fruta deshidratada (f), cup: 150, aka: [dried fruit, dried cranberries]}
