apple: {kind: plant, en: apple/apples, fr: pomme/pommes (f), es: manzana/manzanas (f), aka: [Bramley apple, Braeburn apple, cooking apple, Granny Smith apple]}
apple-juice: {kind: plant, en: apple juice, fr: jus de pomme (m), es: zumo de manzana (m), liquid: true}
apricot: {kind: plant, en: apricot/apricots, fr: abricot/abricots (m), es: albaricoque/albaricoques (m)}
banana: {kind: plant, en: banana/bananas, fr: banane/bananes (f), es: plátano/plátanos (m)}
blackberry: {kind: plant, en: blackberry/blackberries, fr: mûre/mûres (f), es: mora/moras (f), cup: 145}
blueberry: {kind: plant, en: blueberry/blueberries, fr: myrtille/myrtilles (f), es: arándano/arándanos (m), cup: 150}
cherry: {kind: plant, en: cherry/cherries, fr: cerise/cerises (f), es: cereza/cerezas (f), cup: 150}
date: {kind: plant, en: pitted date/pitted dates, fr: datte dénoyautée/dattes dénoyautées (f), es: dátil sin hueso/dátiles sin hueso (m), aka: [date, stoned date, Medjool date]}
dried-apricot: {kind: plant, en: dried apricot/dried apricots, fr: abricot sec/abricots secs (m), es: orejón de albaricoque/orejones de albaricoque (m)}
dried-fruit: {kind: plant, en: mixed dried fruit, fr: fruits séchés (mp), es: fruta deshidratada (f), cup: 150, aka: [dried fruit, dried cranberries]}
dried-persimmon: {kind: plant, en: dried persimmon/dried persimmons, fr: kaki séché/kakis séchés (m), es: caqui seco/caquis secos (m)}
fig: {kind: plant, en: fig/figs, fr: figue/figues (f), es: higo/higos (m)}
frozen-banana-slices: {kind: plant, en: frozen ripe banana slices, fr: rondelles de banane mûre congelées (fp), es: plátano maduro congelado en rodajas (m), cup: 150}
frozen-mango: {kind: plant, en: frozen mango, fr: mangue surgelée (f), es: mango congelado (m), cup: 140}
grapefruit: {kind: plant, en: grapefruit/grapefruits, fr: pamplemousse/pamplemousses (m), es: pomelo/pomelos (m)}
guava: {kind: plant, en: guava/guavas, fr: goyave/goyaves (f), es: guayaba/guayabas (f)}
kiwi: {kind: plant, en: kiwi/kiwis, fr: kiwi/kiwis (m), es: kiwi/kiwis (m)}
lemon: {kind: plant, en: lemon/lemons, fr: citron/citrons (m), es: limón/limones (m)}
lemon-juice: {kind: plant, en: lemon juice, fr: jus de citron (m), es: zumo de limón (m), liquid: true}
lemon-zest: {kind: plant, en: grated lemon zest, fr: zeste de citron râpé (m), es: ralladura de limón (f), aka: [lemon zest, lemon peel, lemon rind]}
lime: {kind: plant, en: lime/limes, fr: citron vert/citrons verts (m), es: lima/limas (f)}
lime-juice: {kind: plant, en: lime juice, fr: jus de citron vert (m), es: zumo de lima (m), liquid: true}
lime-zest: {kind: plant, en: grated lime zest, fr: zeste de citron vert râpé (m), es: ralladura de lima (f), aka: [lime zest, lime peel]}
mango: {kind: plant, en: mango/mangoes, fr: mangue/mangues (f), es: mango/mangos (m)}
mixed-berries: {kind: plant, en: mixed berries, fr: fruits rouges (mp), es: frutos rojos (mp), cup: 140}
orange: {kind: plant, en: orange/oranges, fr: orange/oranges (f), es: naranja/naranjas (f), aka: [blood orange]}
orange-juice: {kind: plant, en: orange juice, fr: jus d'orange (m), es: zumo de naranja (m), liquid: true}
orange-zest: {kind: plant, en: grated orange zest, fr: zeste d'orange râpé (m), es: ralladura de naranja (f), aka: [orange zest, orange peel, orange rind]}
peach: {kind: plant, en: peach/peaches, fr: pêche/pêches (f), es: melocotón/melocotones (m)}
pear: {kind: plant, en: pear/pears, fr: poire/poires (f), es: pera/peras (f)}
pineapple: {kind: plant, en: pineapple flesh, fr: chair d'ananas (f), es: piña pelada (f), cup: 165, aka: [pineapple]}
plantain: {kind: plant, en: plantain/plantains, fr: banane plantain/bananes plantains (f), es: plátano macho/plátanos machos (m)}
pomegranate-seeds: {kind: plant, en: pomegranate seeds, fr: graines de grenade (fp), es: granos de granada (mp), cup: 175}
prune: {kind: plant, en: pitted prune/pitted prunes, fr: pruneau dénoyauté/pruneaux dénoyautés (m), es: ciruela pasa sin hueso/ciruelas pasas sin hueso (f), aka: [prune]}
raisins: {kind: plant, en: raisins, fr: raisins secs (mp), es: pasas (fp), cup: 150, aka: [sultanas, currants, golden raisins]}
raspberry: {kind: plant, en: raspberry/raspberries, fr: framboise/framboises (f), es: frambuesa/frambuesas (f), cup: 125}
strawberry: {kind: plant, en: strawberry/strawberries, fr: fraise/fraises (f), es: fresa/fresas (f), cup: 150}
tamarind-pods: {kind: plant, en: sour tamarind pods, fr: gousses de tamarin acide (fp), es: vainas de tamarindo ácido (fp)}
watermelon: {kind: plant, en: watermelon flesh, fr: chair de pastèque (f), es: sandía sin corteza (f), cup: 150, aka: [watermelon]}
