apple: {kind: plant, contains: [], en: apple/apples, fr: pomme/pommes (f), es: manzana/manzanas (f), aka: [Bramley apple, Braeburn apple, cooking apple, Granny Smith apple]}
apple-juice: {kind: plant, contains: [], from: [apple], en: apple juice, fr: jus de pomme (m), es: zumo de manzana (m), liquid: true}
apricot: {kind: plant, contains: [], en: apricot/apricots, fr: abricot/abricots (m), es: albaricoque/albaricoques (m)}
banana: {kind: plant, contains: [], en: banana/bananas, fr: banane/bananes (f), es: plátano/plátanos (m)}
blackberry: {kind: plant, contains: [], en: blackberry/blackberries, fr: mûre/mûres (f), es: mora/moras (f), cup: 145, scooped: true, whole: true}
blueberry: {kind: plant, contains: [], en: blueberry/blueberries, fr: myrtille/myrtilles (f), es: arándano/arándanos (m), cup: 150, scooped: true, whole: true}
cherry: {kind: plant, contains: [], en: cherry/cherries, fr: cerise/cerises (f), es: cereza/cerezas (f), cup: 150, whole: true}
date: {kind: plant, contains: [], en: pitted date/pitted dates, fr: datte dénoyautée/dattes dénoyautées (f), es: dátil sin hueso/dátiles sin hueso (m), cup: 150, scooped: true, whole: true, aka: [date, stoned date, Medjool date]}
dried-apricot: {kind: plant, contains: [], from: [apricot], en: dried apricot/dried apricots, fr: abricot sec/abricots secs (m), es: orejón de albaricoque/orejones de albaricoque (m), cup: 130, scooped: true, whole: true}
dried-fruit: {kind: plant, contains: [], from: [raisins, apricot], en: mixed dried fruit, fr: fruits séchés (mp), es: fruta deshidratada (f), cup: 150, scooped: true, aka: [dried fruit, dried cranberries]}
dried-persimmon: {kind: plant, contains: [], en: dried persimmon/dried persimmons, fr: kaki séché/kakis séchés (m), es: caqui seco/caquis secos (m)}
fig: {kind: plant, contains: [], en: fig/figs, fr: figue/figues (f), es: higo/higos (m)}
frozen-banana-slices: {kind: plant, contains: [], from: [banana], en: frozen ripe banana slices, fr: rondelles de banane mûre congelées (fp), es: plátano maduro congelado en rodajas (m), cup: 150, scooped: true}
frozen-mango: {kind: plant, contains: [], from: [mango], en: frozen mango, fr: mangue surgelée (f), es: mango congelado (m), cup: 140, scooped: true}
grapefruit: {kind: plant, contains: [], en: grapefruit/grapefruits, fr: pamplemousse/pamplemousses (m), es: pomelo/pomelos (m)}
guava: {kind: plant, contains: [], en: guava/guavas, fr: goyave/goyaves (f), es: guayaba/guayabas (f)}
kiwi: {kind: plant, contains: [], en: kiwi/kiwis, fr: kiwi/kiwis (m), es: kiwi/kiwis (m)}
lemon: {kind: plant, contains: [], en: lemon/lemons, fr: citron/citrons (m), es: limón/limones (m)}
lemon-juice: {kind: plant, contains: [], from: [lemon], en: lemon juice, fr: jus de citron (m), es: zumo de limón (m), liquid: true}
lemon-zest: {kind: plant, contains: [], from: [lemon], en: grated lemon zest, fr: zeste de citron râpé (m), es: ralladura de limón (f), cup: 96, scooped: true, aka: [lemon zest, lemon peel, lemon rind]}
lime: {kind: plant, contains: [], en: lime/limes, fr: citron vert/citrons verts (m), es: lima/limas (f)}
lime-juice: {kind: plant, contains: [], from: [lime], en: lime juice, fr: jus de citron vert (m), es: zumo de lima (m), liquid: true}
lime-zest: {kind: plant, contains: [], from: [lime], en: grated lime zest, fr: zeste de citron vert râpé (m), es: ralladura de lima (f), cup: 96, scooped: true, aka: [lime zest, lime peel]}
mango: {kind: plant, contains: [], en: mango/mangoes, fr: mangue/mangues (f), es: mango/mangos (m)}
mixed-berries: {kind: plant, contains: [], from: [blackberry, blueberry, raspberry, strawberry], en: mixed berries, fr: fruits rouges (mp), es: frutos rojos (mp), cup: 140, scooped: true}
orange: {kind: plant, contains: [], en: orange/oranges, fr: orange/oranges (f), es: naranja/naranjas (f), aka: [blood orange]}
orange-juice: {kind: plant, contains: [], from: [orange], en: orange juice, fr: jus d'orange (m), es: zumo de naranja (m), liquid: true}
orange-zest: {kind: plant, contains: [], from: [orange], en: grated orange zest, fr: zeste d'orange râpé (m), es: ralladura de naranja (f), cup: 96, scooped: true, aka: [orange zest, orange peel, orange rind]}
peach: {kind: plant, contains: [], en: peach/peaches, fr: pêche/pêches (f), es: melocotón/melocotones (m)}
pear: {kind: plant, contains: [], en: pear/pears, fr: poire/poires (f), es: pera/peras (f)}
pineapple: {kind: plant, contains: [], en: pineapple flesh, fr: chair d'ananas (f), es: piña pelada (f), cup: 165, scooped: true, aka: [pineapple]}
plantain: {kind: plant, contains: [], en: plantain/plantains, fr: banane plantain/bananes plantains (f), es: plátano macho/plátanos machos (m)}
pomegranate-seeds: {kind: plant, contains: [], en: pomegranate seeds, fr: graines de grenade (fp), es: granos de granada (mp), cup: 175, scooped: true}
prune: {kind: plant, contains: [], en: pitted prune/pitted prunes, fr: pruneau dénoyauté/pruneaux dénoyautés (m), es: ciruela pasa sin hueso/ciruelas pasas sin hueso (f), cup: 175, scooped: true, whole: true, aka: [prune]}
raisins: {kind: plant, contains: [], en: raisins, fr: raisins secs (mp), es: pasas (fp), cup: 150, scooped: true, aka: [sultanas, currants, golden raisins]}
raspberry: {kind: plant, contains: [], en: raspberry/raspberries, fr: framboise/framboises (f), es: frambuesa/frambuesas (f), cup: 125, scooped: true, whole: true}
strawberry: {kind: plant, contains: [], en: strawberry/strawberries, fr: fraise/fraises (f), es: fresa/fresas (f), cup: 150, scooped: true, whole: true}
tamarind-pods: {kind: plant, contains: [], from: [tamarind-paste], en: sour tamarind pods, fr: gousses de tamarin acide (fp), es: vainas de tamarindo ácido (fp)}
watermelon: {kind: plant, contains: [], en: watermelon flesh, fr: chair de pastèque (f), es: sandía sin corteza (f), cup: 150, aka: [watermelon]}
