chicken-breast: {kind: meat, en: chicken breast/chicken breasts, fr: blanc de poulet/blancs de poulet (m), es: pechuga de pollo/pechugas de pollo (f), aka: [chicken breast fillet, chicken]}
chicken-thigh: {kind: meat, en: boneless chicken thigh/boneless chicken thighs, fr: haut de cuisse de poulet désossé/hauts de cuisse de poulet désossés (m), es: contramuslo de pollo deshuesado/contramuslos de pollo deshuesados (m), elide: false, aka: [chicken thigh]}
bone-in-chicken-thigh: {kind: meat, en: bone-in chicken thigh/bone-in chicken thighs, fr: haut de cuisse de poulet/hauts de cuisse de poulet (m), es: contramuslo de pollo con hueso/contramuslos de pollo con hueso (m), elide: false, aka: [chicken leg, chicken drumstick]}
cooked-chicken: {kind: meat, en: cooked chicken, fr: poulet cuit (m), es: pollo cocinado (m)}
ground-beef: {kind: meat, en: ground beef, fr: bœuf haché (m), es: carne picada de ternera (f), aka: [minced beef, beef mince]}
ground-pork: {kind: meat, en: ground pork, fr: porc haché (m), es: carne picada de cerdo (f), aka: [minced pork, pork mince]}
ground-lamb: {kind: meat, en: ground lamb, fr: agneau haché (m), es: carne picada de cordero (f), aka: [minced lamb, lamb mince]}
stewing-beef: {kind: meat, en: beef chuck, fr: paleron de bœuf (m), es: aguja de ternera (f), aka: [beef, stewing beef, beef brisket, beef shin]}
sirloin: {kind: meat, en: sirloin steak, fr: faux-filet (m), es: lomo bajo de ternera (m), aka: [beef fillet, steak]}
lamb-shoulder: {kind: meat, en: boneless lamb shoulder, fr: épaule d'agneau désossée (f), es: paletilla de cordero deshuesada (f), aka: [lamb, lamb shoulder, lamb leg, leg of lamb]}
pork-shoulder: {kind: meat, en: boneless pork shoulder, fr: épaule de porc désossée (f), es: paleta de cerdo deshuesada (f), aka: [pork, pork shoulder]}
pork-tenderloin: {kind: meat, en: pork tenderloin, fr: filet mignon de porc (m), es: solomillo de cerdo (m)}
pork-chop: {kind: meat, en: pork chop/pork chops, fr: côte de porc/côtes de porc (f), es: chuleta de cerdo/chuletas de cerdo (f)}
sausage: {kind: meat, en: pork sausage/pork sausages, fr: saucisse de porc/saucisses de porc (f), es: salchicha fresca/salchichas frescas (f), aka: [sausage]}
bacon: {kind: meat, en: bacon, fr: poitrine fumée (f), es: beicon (m), aka: [streaky bacon, smoked bacon, bacon lardons]}
bacon-slice: {kind: meat, en: bacon slice/bacon slices, fr: tranche de poitrine fumée/tranches de poitrine fumée (f), es: loncha de beicon/lonchas de beicon (f)}
ham-slice: {kind: meat, en: ham slice/ham slices, fr: tranche de jambon blanc/tranches de jambon blanc (f), es: loncha de jamón cocido/lonchas de jamón cocido (f), aka: [ham]}
serrano-ham: {kind: meat, en: serrano ham, fr: jambon serrano (m), es: jamón serrano (m), aka: [Parma ham, prosciutto]}
chorizo: {kind: meat, en: chorizo, fr: chorizo (m), es: chorizo (m)}
chicken-stock: {kind: meat, en: chicken stock, fr: bouillon de volaille (m), es: caldo de pollo (m), liquid: true, aka: [chicken broth]}
beef-stock: {kind: meat, en: beef stock, fr: bouillon de bœuf (m), es: caldo de carne (m), liquid: true, aka: [beef broth]}
gelatin: {kind: meat, en: powdered gelatin, fr: gélatine en poudre (f), es: gelatina en polvo (f), aka: [gelatin, gelatine]}
salmon-fillet: {kind: fish, en: salmon fillet/salmon fillets, fr: pavé de saumon/pavés de saumon (m), es: lomo de salmón/lomos de salmón (m), aka: [salmon]}
smoked-salmon: {kind: fish, en: smoked salmon, fr: saumon fumé (m), es: salmón ahumado (m)}
cod-fillet: {kind: fish, en: cod fillet/cod fillets, fr: filet de cabillaud/filets de cabillaud (m), es: lomo de bacalao fresco/lomos de bacalao fresco (m), aka: [cod]}
white-fish: {kind: fish, en: white fish fillet/white fish fillets, fr: filet de poisson blanc/filets de poisson blanc (m), es: filete de pescado blanco/filetes de pescado blanco (m), aka: [white fish, fish fillet, haddock, smoked haddock, monkfish]}
shrimp: {kind: fish, en: raw peeled shrimp, fr: crevettes crues décortiquées (fp), es: gambas crudas peladas (fp), aka: [shrimp, prawns, king prawns, tiger prawns]}
mussels: {kind: fish, en: mussels, fr: moules (fp), es: mejillones (mp)}
canned-tuna: {kind: fish, en: drained canned tuna, fr: thon en conserve égoutté (m), es: atún en conserva escurrido (m), aka: [tuna, canned tuna]}
anchovy: {kind: fish, en: anchovy fillet/anchovy fillets, fr: filet d'anchois/filets d'anchois (m), es: filete de anchoa/filetes de anchoa (m), aka: [anchovy]}
fish-stock: {kind: fish, en: fish stock, fr: fumet de poisson (m), es: caldo de pescado (m), liquid: true, aka: [seafood stock]}
fish-sauce: {kind: fish, en: fish sauce, fr: sauce nuoc-mâm (f), es: salsa de pescado (f), liquid: true}
oyster-sauce: {kind: fish, en: oyster sauce, fr: sauce d'huître (f), es: salsa de ostras (f), liquid: true}
worcestershire: {kind: fish, en: Worcestershire sauce, fr: sauce Worcestershire (f), es: salsa Worcestershire (f), liquid: true}
meat-stock-cube: {kind: meat, en: meat stock cube/meat stock cubes, fr: cube de bouillon de viande/cubes de bouillon de viande (m), es: pastilla de caldo de carne/pastillas de caldo de carne (f), aka: [chicken stock cube, beef stock cube]}
sardine: {kind: fish, en: sardine/sardines, fr: sardine/sardines (f), es: sardina/sardinas (f), aka: [pilchard]}
