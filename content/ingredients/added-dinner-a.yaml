pancetta: {kind: meat, en: pancetta, fr: pancetta (f), es: panceta curada (f)}
gnocchi: {kind: animal, en: potato gnocchi, fr: gnocchis de pomme de terre (mp), es: ñoquis de patata (mp)}
vegetarian-hard-cheese: {kind: animal, en: vegetarian hard cheese, fr: fromage à pâte dure sans présure animale (m), es: queso curado sin cuajo animal (m), cup: 90}
makrut-lime-leaf: {kind: plant, en: makrut lime leaf/makrut lime leaves, fr: feuille de combava/feuilles de combava (f), es: hoja de lima kaffir/hojas de lima kaffir (f)}
thai-basil: {kind: plant, en: Thai basil, fr: basilic thaï (m), es: albahaca tailandesa (f)}
pork-belly: {kind: meat, en: pork belly, fr: poitrine de porc fraîche (f), es: panceta fresca (f)}
sichuan-pepper: {kind: plant, en: Sichuan pepper, fr: poivre du Sichuan (m), es: pimienta de Sichuan (f)}
doubanjiang: {kind: plant, en: doubanjiang chili bean paste, fr: pâte de fèves pimentée doubanjiang (f), es: pasta picante doubanjiang (f)}
chili-crisp: {kind: plant, en: chili crisp, fr: huile pimentée croustillante (f), es: aceite de chile crujiente (m)}
dashi: {kind: fish, en: dashi, fr: dashi (m), es: caldo dashi (m), liquid: true}
sole-fillet: {kind: fish, en: sole fillet/sole fillets, fr: filet de sole/filets de sole (m), es: filete de lenguado/filetes de lenguado (m)}
brandy: {kind: plant, en: brandy, fr: cognac (m), es: brandy (m), liquid: true}
hake-fillet: {kind: fish, en: hake fillet/hake fillets, fr: filet de merlu/filets de merlu (m), es: lomo de merluza/lomos de merluza (m)}
clams: {kind: fish, en: clams, fr: palourdes (fp), es: almejas (fp)}
frozen-fries: {kind: plant, en: frozen oven fries, fr: frites surgelées pour le four (fp), es: patatas fritas congeladas para horno (fp)}
ground-chicken: {kind: meat, en: ground chicken, fr: poulet haché (m), es: carne picada de pollo (f)}
berbere: {kind: plant, en: berbere, fr: berbéré (m), es: mezcla de especias bereberé (f)}
lasagna-sheets: {kind: animal, en: no-boil egg lasagna sheets, fr: lasagnes aux œufs sans précuisson (fp), es: placas de lasaña al huevo precocidas (fp)}
whole-chicken: {kind: meat, en: whole chicken/whole chickens, fr: poulet entier/poulets entiers (m), es: pollo entero/pollos enteros (m)}
dried-black-beans: {kind: plant, en: dried black beans, fr: haricots noirs secs (mp), es: frijoles negros secos (mp), cup: 195, elide: false}
dried-large-white-beans: {kind: plant, en: dried large white beans, fr: gros haricots blancs secs (mp), es: alubias secas de fabada (fp), cup: 180}
pork-ribs: {kind: meat, en: pork ribs, fr: travers de porc (m), es: costillas de cerdo (fp)}
smoked-sausage: {kind: meat, en: smoked sausage, fr: saucisse fumée (f), es: salchicha ahumada (f)}
beef-bones: {kind: meat, en: beef bones, fr: os de bœuf (mp), es: huesos de ternera (mp)}
morcilla: {kind: meat, en: smoked morcilla, fr: boudin noir fumé (m), es: morcilla asturiana (f)}
grape-leaves: {kind: plant, en: drained jarred grape leaves, fr: feuilles de vigne en saumure égouttées (fp), es: hojas de parra en salmuera escurridas (fp)}
whole-sea-bass: {kind: fish, en: whole sea bass/whole sea bass, fr: bar entier/bars entiers (m), es: lubina entera/lubinas enteras (f)}
coarse-salt: {kind: plant, en: coarse salt, fr: gros sel (m), es: sal gorda (f)}
