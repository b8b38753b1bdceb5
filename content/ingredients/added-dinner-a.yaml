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
