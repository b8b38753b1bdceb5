arugula: {kind: plant, contains: [], en: arugula, fr: roquette (f), es: rúcula (f), cup: 20, aka: [rocket]}
asparagus: {kind: plant, contains: [], en: asparagus, fr: asperges vertes (fp), es: espárragos verdes (mp)}
avocado: {kind: plant, contains: [], en: avocado/avocados, fr: avocat/avocats (m), es: aguacate/aguacates (m)}
bean-sprouts: {kind: plant, contains: [], en: bean sprouts, fr: pousses de haricot mungo (fp), es: brotes de soja (mp), cup: 100, aka: [beansprouts]}
beet: {kind: plant, contains: [], en: raw beet/raw beets, fr: betterave crue/betteraves crues (f), es: remolacha cruda/remolachas crudas (f), aka: [beet, beetroot]}
belgian-endive: {kind: plant, contains: [], en: Belgian endive/Belgian endives, fr: endive/endives (f), es: endibia/endibias (f), whole: true, aka: [endive, witloof]}
bok-choy: {kind: plant, contains: [], en: bok choy, fr: pak-choï (m), es: pak choi (m), aka: [pak choi]}
broccoli: {kind: plant, contains: [], en: broccoli, fr: brocoli (m), es: brócoli (m)}
butternut-squash: {kind: plant, contains: [], from: [pumpkin], en: butternut squash, fr: courge butternut (f), es: calabaza cacahuete (f), aka: [squash]}
cabbage: {kind: plant, contains: [], en: green cabbage, fr: chou blanc (m), es: repollo (m), aka: [cabbage, white cabbage, savoy cabbage]}
carrot: {kind: plant, contains: [], en: carrot/carrots, fr: carotte/carottes (f), es: zanahoria/zanahorias (f)}
cauliflower: {kind: plant, contains: [], en: cauliflower, fr: chou-fleur (m), es: coliflor (f)}
celeriac: {kind: plant, contains: [], from: [celery-stalk], en: celeriac, fr: céleri-rave (m), es: apionabo (m), aka: [celery root]}
celery-stalk: {kind: plant, contains: [], en: celery stalk/celery stalks, fr: branche de céleri/branches de céleri (f), es: rama de apio/ramas de apio (f), aka: [celery, celery stick]}
cherry-tomato: {kind: plant, contains: [], from: [tomato], en: cherry tomato/cherry tomatoes, fr: tomate cerise/tomates cerises (f), es: tomate cherry/tomates cherry (m), cup: 150, whole: true, aka: [grape tomato]}
cooked-beet: {kind: plant, contains: [], from: [beet], en: cooked beet/cooked beets, fr: betterave cuite/betteraves cuites (f), es: remolacha cocida/remolachas cocidas (f), aka: [cooked beetroot]}
corn: {kind: plant, contains: [], en: corn kernels, fr: maïs en grains (m), es: maíz en grano (m), cup: 160, scooped: true, aka: [sweetcorn, corn]}
cucumber: {kind: plant, contains: [], en: cucumber/cucumbers, fr: concombre/concombres (m), es: pepino/pepinos (m)}
edamame: {kind: plant, contains: [soy], en: shelled edamame, fr: edamames écossés (mp), es: edamame desgranado (m), cup: 155, scooped: true, aka: [edamame]}
edamame-pods: {kind: plant, contains: [soy], from: [edamame], en: edamame in the pod, fr: edamames en cosse (mp), es: edamame con vaina (m)}
eggplant: {kind: plant, contains: [], en: eggplant/eggplants, fr: aubergine/aubergines (f), es: berenjena/berenjenas (f), aka: [aubergine, egg plant]}
fennel-bulb: {kind: plant, contains: [], en: fennel bulb/fennel bulbs, fr: bulbe de fenouil/bulbes de fenouil (m), es: bulbo de hinojo/bulbos de hinojo (m), aka: [fennel]}
frozen-fries: {kind: plant, contains: [gluten], from: [potato], en: frozen oven fries, fr: frites surgelées pour le four (fp), es: patatas fritas congeladas para horno (fp)}
frozen-spinach: {kind: plant, contains: [], from: [spinach], en: frozen spinach, fr: épinards surgelés (mp), es: espinacas congeladas (fp), cup: 155}
garlic-clove: {kind: plant, contains: [], en: garlic clove/garlic cloves, fr: gousse d'ail/gousses d'ail (f), es: diente de ajo/dientes de ajo (m), aka: [garlic, minced garlic, garlic bulb, clove of garlic]}
ginger: {kind: plant, contains: [], en: fresh ginger, fr: gingembre frais (m), es: jengibre fresco (m), cup: 96, aka: [ginger, root ginger, ginger paste]}
green-beans: {kind: plant, contains: [], en: green beans, fr: haricots verts (mp), es: judías verdes (fp), elide: false, aka: [French beans, string beans]}
green-bell-pepper: {kind: plant, contains: [], from: [red-bell-pepper], en: green bell pepper/green bell peppers, fr: poivron vert/poivrons verts (m), es: pimiento verde/pimientos verdes (m), aka: [green pepper]}
green-chili: {kind: plant, contains: [chili], from: [red-chili], en: green chili/green chilies, fr: piment vert/piments verts (m), es: guindilla verde/guindillas verdes (f), aka: [serrano pepper]}
jalapeno: {kind: plant, contains: [chili], from: [green-chili, red-chili], en: jalapeño/jalapeños, fr: piment jalapeño/piments jalapeños (m), es: jalapeño/jalapeños (m), aka: [jalapeño pepper]}
kale: {kind: plant, contains: [], en: kale, fr: chou kale (m), es: col kale (f), aka: [cavolo nero]}
leek: {kind: plant, contains: [], en: leek/leeks, fr: poireau/poireaux (m), es: puerro/puerros (m)}
lemongrass-stalk: {kind: plant, contains: [], en: lemongrass stalk/lemongrass stalks, fr: tige de citronnelle/tiges de citronnelle (f), es: tallo de hierba limón/tallos de hierba limón (m), aka: [lemongrass]}
lettuce-leaf: {kind: plant, contains: [], from: [romaine], en: lettuce leaf/lettuce leaves, fr: feuille de laitue/feuilles de laitue (f), es: hoja de lechuga/hojas de lechuga (f), whole: true}
mushroom: {kind: plant, contains: [mushroom], en: mushroom/mushrooms, fr: champignon de Paris/champignons de Paris (m), es: champiñón/champiñones (m), whole: true, aka: [chestnut mushroom, button mushroom, cremini mushroom]}
napa-cabbage: {kind: plant, contains: [], from: [cabbage], en: napa cabbage, fr: chou chinois (m), es: col china (f), aka: [Chinese leaf, Chinese cabbage]}
new-potato: {kind: plant, contains: [], from: [potato], en: new potato/new potatoes, fr: pomme de terre nouvelle/pommes de terre nouvelles (f), es: patata nueva/patatas nuevas (f), whole: true, aka: [Charlotte potato, baby potato]}
onion: {kind: plant, contains: [], en: onion/onions, fr: oignon/oignons (m), es: cebolla/cebollas (f), aka: [yellow onion, white onion, brown onion]}
peas: {kind: plant, contains: [], en: frozen peas, fr: petits pois surgelés (mp), es: guisantes congelados (mp), cup: 140, scooped: true, aka: [peas, green peas]}
potato: {kind: plant, contains: [], en: potato/potatoes, fr: pomme de terre/pommes de terre (f), es: patata/patatas (f), aka: [red potato, russet potato, floury potato, Yukon Gold potato, baking potato]}
pumpkin: {kind: plant, contains: [], en: pumpkin, fr: potiron (m), es: calabaza (f)}
radish: {kind: plant, contains: [], en: radish/radishes, fr: radis/radis (m), es: rabanito/rabanitos (m), whole: true}
red-bell-pepper: {kind: plant, contains: [], en: red bell pepper/red bell peppers, fr: poivron rouge/poivrons rouges (m), es: pimiento rojo/pimientos rojos (m), aka: [red pepper, bell pepper, yellow pepper, sweet red pepper, romano pepper]}
red-cabbage: {kind: plant, contains: [], from: [cabbage], en: red cabbage, fr: chou rouge (m), es: col lombarda (f)}
red-chili: {kind: plant, contains: [chili], en: red chili/red chilies, fr: piment rouge/piments rouges (m), es: guindilla roja/guindillas rojas (f), aka: [chili, bird's-eye chili, dried red chili]}
red-onion: {kind: plant, contains: [], from: [onion], en: red onion/red onions, fr: oignon rouge/oignons rouges (m), es: cebolla morada/cebollas moradas (f)}
romaine: {kind: plant, contains: [], en: romaine lettuce/romaine lettuces, fr: laitue romaine/laitues romaines (f), es: lechuga romana/lechugas romanas (f), aka: [lettuce, iceberg lettuce, little gem lettuce, romaine, cos lettuce]}
rutabaga: {kind: plant, contains: [], en: rutabaga/rutabagas, fr: rutabaga/rutabagas (m), es: colinabo/colinabos (m), aka: [swede]}
salad-leaves: {kind: plant, contains: [], from: [arugula, romaine], en: salad leaves, fr: mesclun (m), es: mezcla de lechugas (f), aka: [mixed greens, mixed salad leaves]}
scotch-bonnet: {kind: plant, contains: [chili], from: [red-chili], en: Scotch bonnet chili/Scotch bonnet chilies, fr: piment antillais/piments antillais (m), es: chile habanero/chiles habaneros (m), aka: [Scotch bonnet, habanero]}
shallot: {kind: plant, contains: [], from: [onion], en: shallot/shallots, fr: échalote/échalotes (f), es: chalota/chalotas (f), aka: [challot]}
shiitake: {kind: plant, contains: [mushroom], from: [mushroom], en: shiitake mushroom/shiitake mushrooms, fr: shiitaké/shiitakés (m), es: seta shiitake/setas shiitake (f), whole: true, aka: [shiitake]}
snow-peas: {kind: plant, contains: [], from: [peas], en: snow peas, fr: pois gourmands (mp), es: tirabeques (mp), aka: [mangetout, sugar snap peas]}
spinach: {kind: plant, contains: [], en: spinach, fr: épinards (mp), es: espinacas (fp), cup: 30, aka: [baby spinach]}
spring-onion: {kind: plant, contains: [], from: [onion], en: scallion/scallions, fr: oignon nouveau/oignons nouveaux (m), es: cebolleta fina/cebolletas finas (f), aka: [spring onion, green onion]}
sweet-potato: {kind: plant, contains: [], en: sweet potato/sweet potatoes, fr: patate douce/patates douces (f), es: boniato/boniatos (m)}
tomatillo: {kind: plant, contains: [], en: tomatillo/tomatillos, fr: tomatille/tomatilles (f), es: tomatillo/tomatillos (m)}
tomato: {kind: plant, contains: [], en: tomato/tomatoes, fr: tomate/tomates (f), es: tomate/tomates (m), aka: [plum tomato, beef tomato, vine tomato]}
turnip: {kind: plant, contains: [], en: turnip/turnips, fr: navet/navets (m), es: nabo/nabos (m)}
zucchini: {kind: plant, contains: [], en: zucchini/zucchini, fr: courgette/courgettes (f), es: calabacín/calabacines (m), aka: [courgette]}
