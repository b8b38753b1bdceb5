anchovy: {kind: fish, en: anchovy fillet/anchovy fillets, fr: filet d'anchois/filets d'anchois (m), es: filete de anchoa/filetes de anchoa (m), aka: [anchovy]}
bacon: {kind: meat, en: bacon, fr: poitrine fumée (f), es: beicon (m), aka: [streaky bacon, smoked bacon, bacon lardons]}
bacon-slice: {kind: meat, en: bacon slice/bacon slices, fr: tranche de poitrine fumée/tranches de poitrine fumée (f), es: loncha de beicon/lonchas de beicon (f)}
beef-bones: {kind: meat, en: beef bones, fr: os de bœuf (mp), es: huesos de ternera (mp)}
beef-stock: {kind: meat, en: beef stock, fr: bouillon de bœuf (m), es: caldo de carne (m), liquid: true, aka: [beef broth]}
bone-in-chicken-thigh: {kind: meat, en: bone-in chicken thigh/bone-in chicken thighs, fr: haut de cuisse de poulet/hauts de cuisse de poulet (m), es: contramuslo de pollo con hueso/contramuslos de pollo con hueso (m), elide: false, aka: [chicken leg, chicken drumstick]}
bonito-flakes: {kind: fish, en: bonito flakes, fr: flocons de bonite séchée (mp), es: copos de bonito seco (mp)}
canned-tuna: {kind: fish, en: drained canned tuna, fr: thon en conserve égoutté (m), es: atún en conserva escurrido (m), aka: [tuna, canned tuna]}
chicken-breast: {kind: meat, en: chicken breast/chicken breasts, fr: blanc de poulet/blancs de poulet (m), es: pechuga de pollo/pechugas de pollo (f), aka: [chicken breast fillet, chicken]}
chicken-stock: {kind: meat, en: chicken stock, fr: bouillon de volaille (m), es: caldo de pollo (m), liquid: true, aka: [chicken broth]}
chicken-thigh: {kind: meat, en: boneless chicken thigh/boneless chicken thighs, fr: haut de cuisse de poulet désossé/hauts de cuisse de poulet désossés (m), es: contramuslo de pollo deshuesado/contramuslos de pollo deshuesados (m), elide: false, aka: [chicken thigh]}
chicken-wing: {kind: meat, en: chicken wing/chicken wings, fr: aile de poulet/ailes de poulet (f), es: alita de pollo/alitas de pollo (f)}
chorizo: {kind: meat, en: chorizo, fr: chorizo (m), es: chorizo (m)}
clams: {kind: fish, en: clams, fr: palourdes (fp), es: almejas (fp)}
cod-fillet: {kind: fish, en: cod fillet/cod fillets, fr: filet de cabillaud/filets de cabillaud (m), es: lomo de bacalao fresco/lomos de bacalao fresco (m), aka: [cod]}
cooked-chicken: {kind: meat, en: cooked chicken, fr: poulet cuit (m), es: pollo cocinado (m)}
dashi: {kind: fish, en: dashi, fr: dashi (m), es: caldo dashi (m), liquid: true}
dashi-powder: {kind: fish, en: dashi powder, fr: dashi en poudre (m), es: dashi en polvo (m)}
fish-sauce: {kind: fish, en: fish sauce, fr: sauce nuoc-mâm (f), es: salsa de pescado (f), liquid: true}
fish-stock: {kind: fish, en: fish stock, fr: fumet de poisson (m), es: caldo de pescado (m), liquid: true, aka: [seafood stock]}
gelatin: {kind: meat, en: powdered gelatin, fr: gélatine en poudre (f), es: gelatina en polvo (f), aka: [gelatin, gelatine]}
ground-beef: {kind: meat, en: ground beef, fr: bœuf haché (m), es: carne picada de ternera (f), aka: [minced beef, beef mince]}
ground-chicken: {kind: meat, en: ground chicken, fr: poulet haché (m), es: carne picada de pollo (f)}
ground-lamb: {kind: meat, en: ground lamb, fr: agneau haché (m), es: carne picada de cordero (f), aka: [minced lamb, lamb mince]}
ground-pork: {kind: meat, en: ground pork, fr: porc haché (m), es: carne picada de cerdo (f), aka: [minced pork, pork mince]}
hake-fillet: {kind: fish, en: hake fillet/hake fillets, fr: filet de merlu/filets de merlu (m), es: lomo de merluza/lomos de merluza (m)}
ham-slice: {kind: meat, en: ham slice/ham slices, fr: tranche de jambon blanc/tranches de jambon blanc (f), es: loncha de jamón cocido/lonchas de jamón cocido (f), aka: [ham]}
lamb-shoulder: {kind: meat, en: boneless lamb shoulder, fr: épaule d'agneau désossée (f), es: paletilla de cordero deshuesada (f), aka: [lamb, lamb shoulder, lamb leg, leg of lamb]}
lard: {kind: meat, en: lard, fr: saindoux (m), es: manteca de cerdo (f), cup: 205}
meat-stock-cube: {kind: meat, en: meat stock cube/meat stock cubes, fr: cube de bouillon de viande/cubes de bouillon de viande (m), es: pastilla de caldo de carne/pastillas de caldo de carne (f), aka: [chicken stock cube, beef stock cube]}
morcilla: {kind: meat, en: smoked morcilla, fr: boudin noir fumé (m), es: morcilla asturiana (f)}
mussels: {kind: fish, en: mussels, fr: moules (fp), es: mejillones (mp)}
oyster-sauce: {kind: fish, en: oyster sauce, fr: sauce d'huître (f), es: salsa de ostras (f), liquid: true}
pancetta: {kind: meat, en: pancetta, fr: pancetta (f), es: panceta curada (f)}
pork-belly: {kind: meat, en: pork belly, fr: poitrine de porc fraîche (f), es: panceta fresca (f)}
pork-chop: {kind: meat, en: pork chop/pork chops, fr: côte de porc/côtes de porc (f), es: chuleta de cerdo/chuletas de cerdo (f)}
pork-ribs: {kind: meat, en: pork ribs, fr: travers de porc (m), es: costillas de cerdo (fp)}
pork-shoulder: {kind: meat, en: boneless pork shoulder, fr: épaule de porc désossée (f), es: paleta de cerdo deshuesada (f), aka: [pork, pork shoulder]}
pork-tenderloin: {kind: meat, en: pork tenderloin, fr: filet mignon de porc (m), es: solomillo de cerdo (m)}
salmon-fillet: {kind: fish, en: salmon fillet/salmon fillets, fr: pavé de saumon/pavés de saumon (m), es: lomo de salmón/lomos de salmón (m), aka: [salmon]}
sardine: {kind: fish, en: sardine/sardines, fr: sardine/sardines (f), es: sardina/sardinas (f), aka: [pilchard]}
sausage: {kind: meat, en: pork sausage/pork sausages, fr: saucisse de porc/saucisses de porc (f), es: salchicha fresca/salchichas frescas (f), aka: [sausage]}
sea-bream: {kind: fish, en: cleaned whole sea bream/cleaned whole sea bream, fr: dorade vidée et écaillée/dorades vidées et écaillées (f), es: dorada limpia/doradas limpias (f)}
serrano-ham: {kind: meat, en: serrano ham, fr: jambon serrano (m), es: jamón serrano (m), aka: [Parma ham, prosciutto]}
shrimp: {kind: fish, en: raw peeled shrimp, fr: crevettes crues décortiquées (fp), es: gambas crudas peladas (fp), aka: [shrimp, prawns, king prawns, tiger prawns]}
sirloin: {kind: meat, en: sirloin steak, fr: faux-filet (m), es: lomo bajo de ternera (m), aka: [beef fillet, steak]}
smoked-salmon: {kind: fish, en: smoked salmon, fr: saumon fumé (m), es: salmón ahumado (m)}
smoked-sausage: {kind: meat, en: smoked sausage, fr: saucisse fumée (f), es: salchicha ahumada (f)}
sole-fillet: {kind: fish, en: sole fillet/sole fillets, fr: filet de sole/filets de sole (m), es: filete de lenguado/filetes de lenguado (m)}
squid: {kind: fish, en: cleaned squid, fr: calamars nettoyés (mp), es: calamares limpios (mp), aka: [squid]}
stewing-beef: {kind: meat, en: beef chuck, fr: paleron de bœuf (m), es: aguja de ternera (f), aka: [beef, stewing beef, beef brisket, beef shin]}
white-fish: {kind: fish, en: white fish fillet/white fish fillets, fr: filet de poisson blanc/filets de poisson blanc (m), es: filete de pescado blanco/filetes de pescado blanco (m), aka: [white fish, fish fillet, haddock, smoked haddock, monkfish]}
whole-chicken: {kind: meat, en: whole chicken, fr: poulet entier (m), es: pollo entero (m)}
whole-sea-bass: {kind: fish, en: whole sea bass, fr: bar entier (m), es: lubina entera (f), aka: [sea bass]}
worcestershire: {kind: fish, en: Worcestershire sauce, fr: sauce Worcestershire (f), es: salsa Worcestershire (f), liquid: true}
