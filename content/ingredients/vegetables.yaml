arugula: {kind: plant, en: arugula, fr: roquette (f), es: rúcula (f), cup: 20, aka: [rocket]}
asparagus: {kind: plant, en: asparagus, fr: asperges vertes (fp), es: espárragos verdes (mp)}
avocado: {kind: plant, en: avocado/avocados, fr: avocat/avocats (m), es: aguacate/aguacates (m)}
bean-sprouts: {kind: plant, en: bean sprouts, fr: pousses de haricot mungo (fp), es: brotes de soja (mp), aka: [beansprouts]}
beet: {kind: plant, en: raw beet/raw beets, fr: betterave crue/betteraves crues (f), es: remolacha cruda/remolachas crudas (f), aka: [beet, beetroot]}
bok-choy: {kind: plant, en: bok choy, fr: pak-choï (m), es: pak choi (m), aka: [pak choi]}
broccoli: {kind: plant, en: broccoli, fr: brocoli (m), es: brócoli (m)}
butternut-squash: {kind: plant, en: butternut squash, fr: courge butternut (f), es: calabaza cacahuete (f), aka: [squash]}
cabbage: {kind: plant, en: green cabbage, fr: chou blanc (m), es: repollo (m), aka: [cabbage, white cabbage, savoy cabbage]}
carrot: {kind: plant, en: carrot/carrots, fr: carotte/carottes (f), es: zanahoria/zanahorias (f)}
cauliflower: {kind: plant, en: cauliflower, fr: chou-fleur (m), es: coliflor (f)}
celeriac: {kind: plant, en: celeriac, fr: céleri-rave (m), es: apionabo (m)}
celery-stalk: {kind: plant, en: celery stalk/celery stalks, fr: branche de céleri/branches de céleri (f), es: rama de apio/ramas de apio (f), aka: [celery, celery stick]}
cherry-tomato: {kind: plant, en: cherry tomato/cherry tomatoes, fr: tomate cerise/tomates cerises (f), es: tomate cherry/tomates cherry (m), cup: 150}
cooked-beet: {kind: plant, en: cooked beet/cooked beets, fr: betterave cuite/betteraves cuites (f), es: remolacha cocida/remolachas cocidas (f), aka: [cooked beetroot]}
corn: {kind: plant, en: corn kernels, fr: maïs en grains (m), es: maíz en grano (m), cup: 160, aka: [sweetcorn, corn]}
cucumber: {kind: plant, en: cucumber/cucumbers, fr: concombre/concombres (m), es: pepino/pepinos (m)}
edamame: {kind: plant, en: shelled edamame, fr: edamames écossés (mp), es: edamame desgranado (m), cup: 155}
edamame-pods: {kind: plant, en: edamame in the pod, fr: edamames en cosse (mp), es: edamame con vaina (m)}
eggplant: {kind: plant, en: eggplant/eggplants, fr: aubergine/aubergines (f), es: berenjena/berenjenas (f), aka: [aubergine, egg plant]}
fennel-bulb: {kind: plant, en: fennel bulb/fennel bulbs, fr: bulbe de fenouil/bulbes de fenouil (m), es: bulbo de hinojo/bulbos de hinojo (m), aka: [fennel]}
frozen-fries: {kind: plant, en: frozen oven fries, fr: frites surgelées pour le four (fp), es: patatas fritas congeladas para horno (fp)}
garlic-clove: {kind: plant, en: garlic clove/garlic cloves, fr: gousse d'ail/gousses d'ail (f), es: diente de ajo/dientes de ajo (m), aka: [garlic, minced garlic, garlic bulb, clove of garlic]}
ginger: {kind: plant, en: fresh ginger, fr: gingembre frais (m), es: jengibre fresco (m), aka: [ginger, root ginger, ginger paste]}
green-beans: {kind: plant, en: green beans, fr: haricots verts (mp), es: judías verdes (fp), elide: false, aka: [French beans, string beans]}
green-bell-pepper: {kind: plant, en: green bell pepper/green bell peppers, fr: poivron vert/poivrons verts (m), es: pimiento verde/pimientos verdes (m), aka: [green pepper]}
green-chili: {kind: plant, en: green chili/green chilies, fr: piment vert/piments verts (m), es: guindilla verde/guindillas verdes (f)}
jalapeno: {kind: plant, en: jalapeño/jalapeños, fr: piment jalapeño/piments jalapeños (m), es: jalapeño/jalapeños (m)}
kale: {kind: plant, en: kale, fr: chou kale (m), es: col kale (f)}
leek: {kind: plant, en: leek/leeks, fr: poireau/poireaux (m), es: puerro/puerros (m)}
lemongrass-stalk: {kind: plant, en: lemongrass stalk/lemongrass stalks, fr: tige de citronnelle/tiges de citronnelle (f), es: tallo de hierba limón/tallos de hierba limón (m), aka: [lemongrass]}
lettuce-leaf: {kind: plant, en: lettuce leaf/lettuce leaves, fr: feuille de laitue/feuilles de laitue (f), es: hoja de lechuga/hojas de lechuga (f)}
mushroom: {kind: plant, en: mushroom/mushrooms, fr: champignon de Paris/champignons de Paris (m), es: champiñón/champiñones (m), aka: [chestnut mushroom, button mushroom, cremini mushroom]}
napa-cabbage: {kind: plant, en: napa cabbage, fr: chou chinois (m), es: col china (f), aka: [Chinese leaf, Chinese cabbage]}
new-potato: {kind: plant, en: new potato/new potatoes, fr: pomme de terre nouvelle/pommes de terre nouvelles (f), es: patata nueva/patatas nuevas (f), aka: [Charlotte potato]}
onion: {kind: plant, en: onion/onions, fr: oignon/oignons (m), es: cebolla/cebollas (f), aka: [yellow onion, white onion, brown onion]}
peas: {kind: plant, en: frozen peas, fr: petits pois surgelés (mp), es: guisantes congelados (mp), cup: 140, aka: [peas, green peas]}
potato: {kind: plant, en: potato/potatoes, fr: pomme de terre/pommes de terre (f), es: patata/patatas (f), aka: [red potato, russet potato, floury potato]}
pumpkin: {kind: plant, en: pumpkin, fr: potiron (m), es: calabaza (f)}
radish: {kind: plant, en: radish/radishes, fr: radis/radis (m), es: rabanito/rabanitos (m)}
red-bell-pepper: {kind: plant, en: red bell pepper/red bell peppers, fr: poivron rouge/poivrons rouges (m), es: pimiento rojo/pimientos rojos (m), aka: [red pepper, bell pepper, yellow pepper, sweet red pepper, romano pepper]}
red-cabbage: {kind: plant, en: red cabbage, fr: chou rouge (m), es: col lombarda (f)}
red-chili: {kind: plant, en: red chili/red chilies, fr: piment rouge/piments rouges (m), es: guindilla roja/guindillas rojas (f), aka: [chili, bird's-eye chili, dried red chili]}
red-onion: {kind: plant, en: red onion/red onions, fr: oignon rouge/oignons rouges (m), es: cebolla morada/cebollas moradas (f)}
romaine: {kind: plant, en: romaine lettuce/romaine lettuces, fr: laitue romaine/laitues romaines (f), es: lechuga romana/lechugas romanas (f), aka: [lettuce, iceberg lettuce, little gem lettuce]}
rutabaga: {kind: plant, en: rutabaga/rutabagas, fr: rutabaga/rutabagas (m), es: colinabo/colinabos (m), aka: [swede]}
salad-leaves: {kind: plant, en: salad leaves, fr: mesclun (m), es: mezcla de lechugas (f)}
scotch-bonnet: {kind: plant, en: Scotch bonnet chili/Scotch bonnet chilies, fr: piment antillais/piments antillais (m), es: chile habanero/chiles habaneros (m), aka: [Scotch bonnet, habanero]}
shallot: {kind: plant, en: shallot/shallots, fr: échalote/échalotes (f), es: chalota/chalotas (f), aka: [challot]}
shiitake: {kind: plant, en: shiitake mushroom/shiitake mushrooms, fr: shiitaké/shiitakés (m), es: seta shiitake/setas shiitake (f)}
snow-peas: {kind: plant, en: snow peas, fr: pois gourmands (mp), es: tirabeques (mp), aka: [mangetout, sugar snap peas]}
spinach: {kind: plant, en: spinach, fr: épinards (mp), es: espinacas (fp), cup: 30}
spring-onion: {kind: plant, en: spring onion/spring onions, fr: oignon nouveau/oignons nouveaux (m), es: cebolleta/cebolletas (f), aka: [scallion, green onion]}
sweet-potato: {kind: plant, en: sweet potato/sweet potatoes, fr: patate douce/patates douces (f), es: boniato/boniatos (m)}
tomatillo: {kind: plant, en: tomatillo/tomatillos, fr: tomatille/tomatilles (f), es: tomatillo/tomatillos (m)}
tomato: {kind: plant, en: tomato/tomatoes, fr: tomate/tomates (f), es: tomate/tomates (m), aka: [plum tomato, beef tomato, vine tomato]}
turnip: {kind: plant, en: turnip/turnips, fr: navet/navets (m), es: nabo/nabos (m)}
zucchini: {kind: plant, en: zucchini/zucchini, fr: courgette/courgettes (f), es: calabacín/calabacines (m), aka: [courgette]}
