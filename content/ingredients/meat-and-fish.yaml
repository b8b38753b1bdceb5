anchovy: {kind: fish, contains: [fish], en: anchovy fillet/anchovy fillets, fr: filet d'anchois/filets d'anchois (m), es: filete de anchoa/filetes de anchoa (m), whole: true, aka: [anchovy]}
bacon: {kind: meat, contains: [pork], en: bacon, fr: poitrine fumée (f), es: beicon (m), aka: [streaky bacon, smoked bacon, bacon lardons]}
bacon-slice: {kind: meat, contains: [pork], from: [bacon], en: bacon slice/bacon slices, fr: tranche de poitrine fumée/tranches de poitrine fumée (f), es: loncha de beicon/lonchas de beicon (f), whole: true}
beef-bones: {kind: meat, contains: [beef], en: beef bones, fr: os de bœuf (mp), es: huesos de ternera (mp)}
beef-stock: {kind: meat, contains: [beef, gluten], from: [carrot, celery-stalk, onion], en: beef stock, fr: bouillon de bœuf (m), es: caldo de carne (m), liquid: true, aka: [beef broth]}
bone-in-chicken-thigh: {kind: meat, contains: [poultry], from: [chicken-thigh, whole-chicken], en: bone-in chicken thigh/bone-in chicken thighs, fr: haut de cuisse de poulet/hauts de cuisse de poulet (m), es: contramuslo de pollo con hueso/contramuslos de pollo con hueso (m), whole: true, elide: false, aka: [chicken leg, chicken drumstick]}
bonito-flakes: {kind: fish, contains: [fish], en: bonito flakes, fr: flocons de bonite séchée (mp), es: copos de bonito seco (mp), cup: 12, scooped: true, aka: [katsuobushi]}
canned-tuna: {kind: fish, contains: [fish, soy], en: drained canned tuna, fr: thon en conserve égoutté (m), es: atún en conserva escurrido (m), aka: [tuna, canned tuna]}
chicken-breast: {kind: meat, contains: [poultry], from: [whole-chicken], en: chicken breast/chicken breasts, fr: blanc de poulet/blancs de poulet (m), es: pechuga de pollo/pechugas de pollo (f), aka: [chicken breast fillet, chicken]}
chicken-stock: {kind: meat, contains: [poultry, gluten], from: [carrot, celery-stalk, onion, whole-chicken], en: chicken stock, fr: bouillon de volaille (m), es: caldo de pollo (m), liquid: true, aka: [chicken broth]}
chicken-thigh: {kind: meat, contains: [poultry], from: [whole-chicken], en: boneless chicken thigh/boneless chicken thighs, fr: haut de cuisse de poulet désossé/hauts de cuisse de poulet désossés (m), es: contramuslo de pollo deshuesado/contramuslos de pollo deshuesados (m), whole: true, elide: false, aka: [chicken thigh]}
chicken-wing: {kind: meat, contains: [poultry], from: [whole-chicken], en: chicken wing/chicken wings, fr: aile de poulet/ailes de poulet (f), es: alita de pollo/alitas de pollo (f), whole: true}
chorizo: {kind: meat, contains: [pork, dairy, chili], from: [garlic-clove, paprika, sausage], en: Spanish chorizo, fr: chorizo (m), es: chorizo (m), aka: [chorizo]}
clams: {kind: fish, contains: [shellfish], en: clams, fr: palourdes (fp), es: almejas (fp)}
cod-fillet: {kind: fish, contains: [fish], en: cod fillet/cod fillets, fr: filet de cabillaud/filets de cabillaud (m), es: lomo de bacalao fresco/lomos de bacalao fresco (m), aka: [cod]}
cooked-chicken: {kind: meat, contains: [poultry], from: [whole-chicken], en: cooked chicken, fr: poulet cuit (m), es: pollo cocido (m), cup: 140}
dashi: {kind: fish, contains: [fish, soy], from: [bonito-flakes, kombu], en: dashi, fr: dashi (m), es: caldo dashi (m), liquid: true}
dashi-powder: {kind: fish, contains: [fish, gluten, soy, dairy], from: [bonito-flakes, dashi, kombu], en: dashi powder, fr: dashi en poudre (m), es: dashi en polvo (m), cup: 145, scooped: true}
fish-sauce: {kind: fish, contains: [fish, shellfish], from: [anchovy], en: fish sauce, fr: sauce nuoc-mâm (f), es: salsa de pescado (f), liquid: true}
fish-stock: {kind: fish, contains: [fish, shellfish, gluten], from: [carrot, celery-stalk, onion], en: fish stock, fr: fumet de poisson (m), es: caldo de pescado (m), liquid: true, aka: [seafood stock]}
gelatin: {kind: meat, contains: [pork, beef], en: powdered gelatin, fr: gélatine en poudre (f), es: gelatina en polvo (f), cup: 150, scooped: true, aka: [gelatin, gelatine]}
ground-beef: {kind: meat, contains: [beef], en: ground beef, fr: bœuf haché (m), es: carne picada de ternera (f), aka: [minced beef, beef mince]}
ground-chicken: {kind: meat, contains: [poultry], from: [whole-chicken], en: ground chicken, fr: poulet haché (m), es: carne picada de pollo (f), aka: [chicken mince, minced chicken]}
ground-lamb: {kind: meat, contains: [lamb], en: ground lamb, fr: agneau haché (m), es: carne picada de cordero (f), aka: [minced lamb, lamb mince]}
ground-pork: {kind: meat, contains: [pork], en: ground pork, fr: porc haché (m), es: carne picada de cerdo (f), aka: [minced pork, pork mince]}
ground-turkey: {kind: meat, contains: [poultry], en: ground turkey, fr: dinde hachée (f), es: carne picada de pavo (f), aka: [turkey mince, minced turkey]}
hake-fillet: {kind: fish, contains: [fish], en: hake fillet/hake fillets, fr: filet de merlu/filets de merlu (m), es: lomo de merluza/lomos de merluza (m)}
ham-slice: {kind: meat, contains: [pork], en: ham slice/ham slices, fr: tranche de jambon blanc/tranches de jambon blanc (f), es: loncha de jamón cocido/lonchas de jamón cocido (f), whole: true, aka: [ham]}
lamb-shoulder: {kind: meat, contains: [lamb], en: boneless lamb shoulder, fr: épaule d'agneau désossée (f), es: paletilla de cordero deshuesada (f), aka: [lamb, lamb shoulder, lamb leg, leg of lamb]}
lard: {kind: meat, contains: [pork], en: lard, fr: saindoux (m), es: manteca de cerdo (f), cup: 205, scooped: true}
lardons: {kind: meat, contains: [pork], from: [bacon], en: diced thick-cut bacon, fr: lardons fumés (mp), es: tiras de beicon (fp)}
meat-stock-cube: {kind: meat, contains: [pork, beef, poultry, dairy, gluten, soy], from: [carrot, celery-stalk, garlic-clove, onion, whole-chicken], en: meat stock cube/meat stock cubes, fr: cube de bouillon de viande/cubes de bouillon de viande (m), es: pastilla de caldo de carne/pastillas de caldo de carne (f), aka: [chicken stock cube, beef stock cube, chicken bouillon cube, beef bouillon cube]}
morcilla: {kind: meat, contains: [pork, beef, gluten], from: [garlic-clove, onion, paprika, sausage], en: smoked morcilla, fr: boudin noir fumé (m), es: morcilla asturiana (f), aka: [morcilla, black pudding]}
mussels: {kind: fish, contains: [shellfish], en: mussels, fr: moules (fp), es: mejillones (mp)}
oyster-sauce: {kind: fish, contains: [fish, shellfish, gluten, soy], en: oyster sauce, fr: sauce d'huître (f), es: salsa de ostras (f), liquid: true}
pancetta: {kind: meat, contains: [pork], from: [bacon], en: pancetta, fr: pancetta (f), es: panceta curada (f)}
pork-belly: {kind: meat, contains: [pork], en: pork belly, fr: poitrine de porc fraîche (f), es: panceta fresca (f)}
pork-chop: {kind: meat, contains: [pork], en: pork chop/pork chops, fr: côte de porc/côtes de porc (f), es: chuleta de cerdo/chuletas de cerdo (f), whole: true}
pork-ribs: {kind: meat, contains: [pork], en: pork ribs, fr: travers de porc (m), es: costillas de cerdo (fp), aka: [spare ribs, baby back ribs]}
pork-shoulder: {kind: meat, contains: [pork], en: boneless pork shoulder, fr: épaule de porc désossée (f), es: paleta de cerdo deshuesada (f), aka: [pork, pork shoulder, pork butt]}
pork-tenderloin: {kind: meat, contains: [pork], en: pork tenderloin, fr: filet mignon de porc (m), es: solomillo de cerdo (m), aka: [pork fillet]}
salmon-fillet: {kind: fish, contains: [fish], en: salmon fillet/salmon fillets, fr: pavé de saumon/pavés de saumon (m), es: lomo de salmón/lomos de salmón (m), aka: [salmon]}
sardine: {kind: fish, contains: [fish], en: sardine/sardines, fr: sardine/sardines (f), es: sardina/sardinas (f), whole: true, aka: [pilchard]}
sausage: {kind: meat, contains: [pork, beef, lamb, gluten], from: [garlic-clove], en: pork sausage/pork sausages, fr: saucisse de porc/saucisses de porc (f), es: salchicha fresca/salchichas frescas (f), whole: true, aka: [sausage]}
sea-bream: {kind: fish, contains: [fish], en: cleaned whole sea bream/cleaned whole sea bream, fr: dorade vidée et écaillée/dorades vidées et écaillées (f), es: dorada limpia/doradas limpias (f), whole: true}
serrano-ham: {kind: meat, contains: [pork], from: [ham-slice], en: serrano ham, fr: jambon serrano (m), es: jamón serrano (m), aka: [Parma ham, prosciutto]}
shrimp: {kind: fish, contains: [shellfish], en: raw peeled shrimp, fr: crevettes crues décortiquées (fp), es: gambas crudas peladas (fp), aka: [shrimp, prawns, king prawns, tiger prawns]}
sirloin: {kind: meat, contains: [beef], en: sirloin steak, fr: faux-filet (m), es: lomo bajo de ternera (m), aka: [beef fillet, steak]}
smoked-salmon: {kind: fish, contains: [fish], from: [salmon-fillet], en: smoked salmon, fr: saumon fumé (m), es: salmón ahumado (m)}
smoked-sausage: {kind: meat, contains: [pork, beef, gluten], from: [garlic-clove, sausage], en: smoked sausage, fr: saucisse fumée (f), es: salchicha ahumada (f), aka: [kielbasa]}
sole-fillet: {kind: fish, contains: [fish], en: sole fillet/sole fillets, fr: filet de sole/filets de sole (m), es: filete de lenguado/filetes de lenguado (m)}
squid: {kind: fish, contains: [shellfish], en: cleaned squid, fr: calamars nettoyés (mp), es: calamares limpios (mp), aka: [squid]}
stewing-beef: {kind: meat, contains: [beef], en: beef chuck, fr: paleron de bœuf (m), es: aguja de ternera (f), aka: [beef, stewing beef, beef brisket, beef shin, chuck roast, braising steak]}
trout-fillet: {kind: fish, contains: [fish], en: trout fillet/trout fillets, fr: filet de truite/filets de truite (m), es: filete de trucha/filetes de trucha (m), whole: true, aka: [trout, rainbow trout]}
turkey-cutlet: {kind: meat, contains: [poultry], en: turkey cutlet/turkey cutlets, fr: escalope de dinde/escalopes de dinde (f), es: filete de pavo/filetes de pavo (m), whole: true, aka: [turkey breast steak, turkey escalope]}
veal-shoulder: {kind: meat, contains: [beef], en: boneless veal shoulder, fr: épaule de veau désossée (f), es: espaldilla de ternera blanca (f), aka: [veal, stewing veal]}
white-fish: {kind: fish, contains: [fish], from: [cod-fillet, hake-fillet], en: white fish fillet/white fish fillets, fr: filet de poisson blanc/filets de poisson blanc (m), es: filete de pescado blanco/filetes de pescado blanco (m), aka: [white fish, fish fillet, haddock, smoked haddock, monkfish]}
whole-chicken: {kind: meat, contains: [poultry], en: whole chicken, fr: poulet entier (m), es: pollo entero (m)}
whole-sea-bass: {kind: fish, contains: [fish], en: whole sea bass, fr: bar entier (m), es: lubina entera (f), aka: [sea bass]}
worcestershire: {kind: fish, contains: [fish, gluten, soy, chili], from: [anchovy, garlic-clove, onion, tamarind-paste], en: Worcestershire sauce, fr: sauce Worcestershire (f), es: salsa Worcestershire (f), liquid: true}
