aji-amarillo-paste: {kind: plant, contains: [chili], from: [red-chili], en: ají amarillo paste, fr: pâte d'ají amarillo (f), es: pasta de ají amarillo (f), cup: 250, scooped: true}
almond-milk: {kind: plant, contains: [tree-nut], from: [almonds], en: almond milk, fr: boisson à l'amande (f), es: bebida de almendras (f), liquid: true}
balsamic-vinegar: {kind: plant, contains: [], en: balsamic vinegar, fr: vinaigre balsamique (m), es: vinagre balsámico (m), liquid: true}
black-olives: {kind: plant, contains: [], from: [green-olives], en: pitted black olives, fr: olives noires dénoyautées (fp), es: aceitunas negras sin hueso (fp), cup: 135, scooped: true, aka: [black olives, Kalamata olives]}
canned-tomatoes: {kind: plant, contains: [], from: [tomato], en: canned chopped tomatoes, fr: tomates concassées en conserve (fp), es: tomate troceado en conserva (m), cup: 245, aka: [canned tomatoes, tinned tomatoes, canned diced tomatoes]}
capers: {kind: plant, contains: [], en: capers, fr: câpres (fp), es: alcaparras (fp), cup: 140, scooped: true}
chili-crisp: {kind: plant, contains: [gluten, peanut, sesame, soy, mushroom, chili], from: [garlic-clove, mushroom, onion, peanuts, red-chili, sesame-seeds, sichuan-pepper], en: chili crisp, fr: huile pimentée croustillante (f), es: aceite de chile crujiente (m), cup: 220, scooped: true}
chipotle: {kind: plant, contains: [chili], from: [garlic-clove, green-chili, jalapeno, red-chili, tomato, onion], en: chipotle paste, fr: pâte de piment chipotle (f), es: pasta de chipotle (f), cup: 255, scooped: true}
cider-vinegar: {kind: plant, contains: [], from: [apple], en: cider vinegar, fr: vinaigre de cidre (m), es: vinagre de manzana (m), liquid: true, aka: [apple cider vinegar]}
coconut-cream: {kind: plant, contains: [], from: [coconut-milk, shredded-coconut], en: coconut cream, fr: crème de coco (f), es: crema de coco (f), liquid: true}
coconut-milk: {kind: plant, contains: [], from: [shredded-coconut], en: coconut milk, fr: lait de coco (m), es: leche de coco (f), liquid: true}
coconut-oil: {kind: plant, contains: [], from: [shredded-coconut], en: coconut oil, fr: huile de coco (f), es: aceite de coco (m), cup: 215, scooped: true}
corn-husk: {kind: plant, contains: [], from: [corn], en: dried corn husk/dried corn husks, fr: feuille de maïs séchée/feuilles de maïs séchées (f), es: hoja de maíz seca/hojas de maíz secas (f), whole: true}
cornichon: {kind: plant, contains: [], from: [cucumber, dijon-mustard, onion], en: cornichon/cornichons, fr: cornichon/cornichons (m), es: pepinillo/pepinillos (m), whole: true, aka: [gherkin]}
dijon-mustard: {kind: plant, contains: [alcohol], from: [white-wine], en: Dijon mustard, fr: moutarde de Dijon (f), es: mostaza de Dijon (f), cup: 250, scooped: true, aka: [mustard, English mustard, wholegrain mustard]}
dill-pickle: {kind: plant, contains: [], from: [cucumber, dijon-mustard, dill, garlic-clove], en: dill pickle/dill pickles, fr: gros cornichon/gros cornichons (m), es: pepinillo grande/pepinillos grandes (m)}
doubanjiang: {kind: plant, contains: [gluten, soy, chili], from: [canned-fava-beans, red-chili], en: doubanjiang chili bean paste, fr: pâte de fèves pimentée doubanjiang (f), es: pasta picante doubanjiang (f), cup: 280, scooped: true, aka: [doubanjiang, chili bean paste]}
dried-porcini: {kind: plant, contains: [mushroom], from: [mushroom], en: dried porcini, fr: cèpes séchés (mp), es: boletus secos (mp), cup: 30}
gochujang: {kind: plant, contains: [gluten, soy, chili, alcohol], from: [garlic-clove, red-chili, rice], en: gochujang, fr: gochujang (m), es: gochujang (m), cup: 310, scooped: true}
grape-leaves: {kind: plant, contains: [], en: drained jarred grape leaves, fr: feuilles de vigne en saumure égouttées (fp), es: hojas de parra en salmuera escurridas (fp), aka: [vine leaves, grape leaves]}
green-curry-paste: {kind: fish, contains: [fish, shellfish, chili], from: [cilantro, coriander-seeds, garlic-clove, green-chili, ground-cumin, lemongrass-stalk, onion, red-chili, shallot, shrimp, makrut-lime-leaf], en: Thai green curry paste, fr: pâte de curry vert (f), es: pasta de curry verde (f), cup: 250, scooped: true, aka: [green curry paste]}
green-olives: {kind: plant, contains: [], en: pitted green olives, fr: olives vertes dénoyautées (fp), es: aceitunas verdes sin hueso (fp), cup: 135, scooped: true, aka: [green olives, olives]}
harissa: {kind: plant, contains: [chili], from: [caraway-seeds, coriander-seeds, garlic-clove, ground-cumin, red-chili, red-bell-pepper], en: harissa, fr: harissa (f), es: harissa (f), cup: 245, scooped: true, elide: false, aka: [harissa paste, harissa spice]}
hoisin: {kind: plant, contains: [gluten, sesame, soy, chili], from: [garlic-clove, sesame-seeds, soy-sauce, red-chili], en: hoisin sauce, fr: sauce hoisin (f), es: salsa hoisin (f), liquid: true, aka: [hoisin]}
hot-sauce: {kind: plant, contains: [chili], from: [garlic-clove, red-chili], en: hot sauce, fr: sauce piquante (f), es: salsa picante (f), liquid: true, aka: [hotsauce, Tabasco, Tabasco sauce, sriracha, chili sauce]}
ice-cube: {kind: plant, contains: [], en: ice cube/ice cubes, fr: glaçon/glaçons (m), es: cubito de hielo/cubitos de hielo (m), whole: true, aka: [ice]}
ketchup: {kind: plant, contains: [], from: [onion, tomato], en: ketchup, fr: ketchup (m), es: kétchup (m), cup: 270, scooped: true, aka: [tomato ketchup]}
kimchi: {kind: fish, contains: [fish, shellfish, chili], from: [anchovy, cabbage, garlic-clove, ginger, napa-cabbage, onion, radish, red-chili, shrimp, spring-onion], en: kimchi, fr: kimchi (m), es: kimchi (m), cup: 150, scooped: true}
kombu: {kind: plant, contains: [], en: dried kombu, fr: kombu séché (m), es: alga kombu seca (f), aka: [kombu]}
lingonberry-jam: {kind: plant, contains: [], en: lingonberry jam, fr: confiture d'airelles (f), es: mermelada de arándanos rojos (f), cup: 320, scooped: true}
mirin: {kind: plant, contains: [alcohol], from: [rice], en: mirin, fr: mirin (m), es: mirin (m), liquid: true}
miso: {kind: plant, contains: [gluten, soy], from: [rice], en: white miso, fr: miso blanc (m), es: miso blanco (m), cup: 275, scooped: true, aka: [miso, miso paste]}
nori-sheet: {kind: plant, contains: [], en: nori sheet/nori sheets, fr: feuille de nori/feuilles de nori (f), es: hoja de nori/hojas de nori (f), whole: true, aka: [nori]}
oat-milk: {kind: plant, contains: [gluten], from: [oats], en: oat milk, fr: boisson à l'avoine (f), es: bebida de avena (f), liquid: true}
olive-oil: {kind: plant, contains: [], en: olive oil, fr: huile d'olive (f), es: aceite de oliva (m), liquid: true, aka: [extra-virgin olive oil]}
passata: {kind: plant, contains: [], from: [tomato], en: tomato passata, fr: coulis de tomate (m), es: tomate triturado (m), liquid: true, aka: [passata]}
peanut-butter: {kind: plant, contains: [peanut], from: [peanuts], en: peanut butter, fr: beurre de cacahuète (m), es: crema de cacahuete (f), cup: 255, scooped: true}
peanut-oil: {kind: plant, contains: [peanut], from: [peanuts], en: peanut oil, fr: huile d'arachide (f), es: aceite de cacahuete (m), liquid: true, aka: [groundnut oil, ground nut oil]}
red-curry-paste: {kind: fish, contains: [fish, shellfish, chili], from: [cilantro, coriander-seeds, garlic-clove, ground-cumin, lemongrass-stalk, onion, red-chili, shallot, shrimp, makrut-lime-leaf], en: Thai red curry paste, fr: pâte de curry rouge (f), es: pasta de curry rojo (f), cup: 250, scooped: true, aka: [red curry paste]}
red-wine: {kind: plant, contains: [alcohol], en: red wine, fr: vin rouge (m), es: vino tinto (m), liquid: true, aka: [dry red wine]}
red-wine-vinegar: {kind: plant, contains: [], from: [red-wine], en: red wine vinegar, fr: vinaigre de vin rouge (m), es: vinagre de vino tinto (m), liquid: true}
rice-vinegar: {kind: plant, contains: [], from: [rice], en: rice vinegar, fr: vinaigre de riz (m), es: vinagre de arroz (m), liquid: true, aka: [rice wine vinegar]}
roasted-peppers: {kind: plant, contains: [], from: [red-bell-pepper], en: jarred roasted red peppers, fr: poivrons rouges grillés en bocal (mp), es: pimientos asados en conserva (mp), cup: 180, aka: [roasted peppers, roasted red peppers]}
sesame-oil: {kind: plant, contains: [sesame], from: [sesame-seeds], en: toasted sesame oil, fr: huile de sésame grillé (f), es: aceite de sésamo tostado (m), liquid: true, aka: [sesame oil, sesame seed oil]}
sherry-vinegar: {kind: plant, contains: [], from: [sherry], en: sherry vinegar, fr: vinaigre de xérès (m), es: vinagre de Jerez (m), liquid: true}
soy-milk: {kind: plant, contains: [soy], en: soy milk, fr: boisson au soja (f), es: bebida de soja (f), liquid: true, aka: [soya milk]}
soy-sauce: {kind: plant, contains: [gluten, soy], en: soy sauce, fr: sauce soja (f), es: salsa de soja (f), liquid: true, aka: [soya sauce, light soy sauce, dark soy sauce, tamari]}
tahini: {kind: plant, contains: [sesame], from: [sesame-seeds], en: tahini, fr: tahini (m), es: tahini (m), cup: 240, scooped: true, aka: [tahini paste]}
tamarind-paste: {kind: plant, contains: [], en: tamarind paste, fr: pâte de tamarin (f), es: pasta de tamarindo (f), cup: 270, scooped: true}
tomato-paste: {kind: plant, contains: [], from: [tomato], en: tomato paste, fr: concentré de tomate (m), es: concentrado de tomate (m), cup: 260, scooped: true, aka: [tomato purée]}
vegetable-oil: {kind: plant, contains: [soy], en: vegetable oil, fr: huile neutre (f), es: aceite de girasol (m), liquid: true, aka: [oil, sunflower oil, rapeseed oil, canola oil, corn oil, neutral oil]}
vegetable-stock: {kind: plant, contains: [gluten], from: [carrot, celery-stalk, garlic-clove, leek, onion], en: vegetable stock, fr: bouillon de légumes (m), es: caldo de verduras (m), liquid: true, aka: [vegetable broth]}
vegetable-stock-cube: {kind: plant, contains: [gluten, soy], from: [carrot, celery-stalk, garlic-clove, leek, onion], en: vegetable stock cube/vegetable stock cubes, fr: cube de bouillon de légumes/cubes de bouillon de légumes (m), es: pastilla de caldo de verduras/pastillas de caldo de verduras (f), aka: [vegetable bouillon cube]}
wakame: {kind: plant, contains: [], en: dried wakame, fr: wakamé séché (m), es: alga wakame seca (f), cup: 50, scooped: true, aka: [wakame]}
wasabi: {kind: plant, contains: [], from: [dijon-mustard], en: wasabi, fr: wasabi (m), es: wasabi (m), cup: 260, scooped: true, aka: [wasabi paste]}
water: {kind: plant, contains: [], en: water, fr: eau (f), es: agua (f), liquid: true}
white-wine: {kind: plant, contains: [alcohol], en: dry white wine, fr: vin blanc sec (m), es: vino blanco seco (m), liquid: true, aka: [white wine]}
white-wine-vinegar: {kind: plant, contains: [], from: [white-wine], en: white wine vinegar, fr: vinaigre de vin blanc (m), es: vinagre de vino blanco (m), liquid: true, aka: [vinegar, white vinegar]}
yellow-mustard: {kind: plant, contains: [], from: [dijon-mustard, turmeric], en: yellow mustard, fr: moutarde douce (f), es: mostaza americana (f), cup: 250, scooped: true}
