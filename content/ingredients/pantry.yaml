aji-amarillo-paste: {kind: plant, en: ají amarillo paste, fr: pâte d'ají amarillo (f), es: pasta de ají amarillo (f)}
almond-milk: {kind: plant, en: almond milk, fr: boisson à l'amande (f), es: bebida de almendras (f), liquid: true}
balsamic-vinegar: {kind: plant, en: balsamic vinegar, fr: vinaigre balsamique (m), es: vinagre balsámico (m), liquid: true}
black-olives: {kind: plant, en: pitted black olives, fr: olives noires dénoyautées (fp), es: aceitunas negras sin hueso (fp), cup: 135, aka: [black olives, Kalamata olives]}
canned-tomatoes: {kind: plant, en: canned chopped tomatoes, fr: tomates concassées en conserve (fp), es: tomate troceado en conserva (m), aka: [canned tomatoes, tinned tomatoes]}
capers: {kind: plant, en: capers, fr: câpres (fp), es: alcaparras (fp)}
chili-crisp: {kind: plant, en: chili crisp, fr: huile pimentée croustillante (f), es: aceite de chile crujiente (m)}
chipotle: {kind: plant, en: chipotle paste, fr: pâte de piment chipotle (f), es: pasta de chipotle (f)}
cider-vinegar: {kind: plant, en: cider vinegar, fr: vinaigre de cidre (m), es: vinagre de manzana (m), liquid: true, aka: [apple cider vinegar]}
coconut-cream: {kind: plant, en: coconut cream, fr: crème de coco (f), es: crema de coco (f), liquid: true}
coconut-milk: {kind: plant, en: coconut milk, fr: lait de coco (m), es: leche de coco (f), liquid: true}
coconut-oil: {kind: plant, en: coconut oil, fr: huile de coco (f), es: aceite de coco (m), cup: 215}
corn-husk: {kind: plant, en: dried corn husk/dried corn husks, fr: feuille de maïs séchée/feuilles de maïs séchées (f), es: hoja de maíz seca/hojas de maíz secas (f)}
cornichon: {kind: plant, en: cornichon/cornichons, fr: cornichon/cornichons (m), es: pepinillo/pepinillos (m), aka: [gherkin]}
dijon-mustard: {kind: plant, en: Dijon mustard, fr: moutarde de Dijon (f), es: mostaza de Dijon (f), aka: [mustard, English mustard, wholegrain mustard]}
dill-pickle: {kind: plant, en: dill pickle/dill pickles, fr: gros cornichon/gros cornichons (m), es: pepinillo grande/pepinillos grandes (m)}
doubanjiang: {kind: plant, en: doubanjiang chili bean paste, fr: pâte de fèves pimentée doubanjiang (f), es: pasta picante doubanjiang (f)}
dried-porcini: {kind: plant, en: dried porcini, fr: cèpes séchés (mp), es: boletus secos (mp)}
gochujang: {kind: plant, en: gochujang, fr: gochujang (m), es: gochujang (m)}
grape-leaves: {kind: plant, en: drained jarred grape leaves, fr: feuilles de vigne en saumure égouttées (fp), es: hojas de parra en salmuera escurridas (fp)}
green-curry-paste: {kind: fish, en: Thai green curry paste, fr: pâte de curry vert (f), es: pasta de curry verde (f)}
green-olives: {kind: plant, en: pitted green olives, fr: olives vertes dénoyautées (fp), es: aceitunas verdes sin hueso (fp), cup: 135, aka: [green olives, olives]}
harissa: {kind: plant, en: harissa, fr: harissa (f), es: harissa (f), elide: false, aka: [harissa paste, harissa spice]}
hoisin: {kind: plant, en: hoisin sauce, fr: sauce hoisin (f), es: salsa hoisin (f), liquid: true}
hot-sauce: {kind: plant, en: hot sauce, fr: sauce piquante (f), es: salsa picante (f), liquid: true, aka: [hotsauce, Tabasco, Tabasco sauce, sriracha, chili sauce]}
ice-cube: {kind: plant, en: ice cube/ice cubes, fr: glaçon/glaçons (m), es: cubito de hielo/cubitos de hielo (m), aka: [ice]}
ketchup: {kind: plant, en: ketchup, fr: ketchup (m), es: kétchup (m), aka: [tomato ketchup]}
kimchi: {kind: fish, en: kimchi, fr: kimchi (m), es: kimchi (m), cup: 150}
kombu: {kind: plant, en: dried kombu, fr: kombu séché (m), es: alga kombu seca (f)}
lingonberry-jam: {kind: plant, en: lingonberry jam, fr: confiture d'airelles (f), es: mermelada de arándanos rojos (f)}
mirin: {kind: plant, en: mirin, fr: mirin (m), es: mirin (m), liquid: true}
miso: {kind: plant, en: white miso, fr: miso blanc (m), es: miso blanco (m)}
nori-sheet: {kind: plant, en: nori sheet/nori sheets, fr: feuille de nori/feuilles de nori (f), es: hoja de nori/hojas de nori (f)}
oat-milk: {kind: plant, en: oat milk, fr: boisson à l'avoine (f), es: bebida de avena (f), liquid: true}
olive-oil: {kind: plant, en: olive oil, fr: huile d'olive (f), es: aceite de oliva (m), liquid: true}
passata: {kind: plant, en: tomato passata, fr: coulis de tomate (m), es: tomate triturado (m), liquid: true, aka: [passata]}
peanut-butter: {kind: plant, en: peanut butter, fr: beurre de cacahuète (m), es: crema de cacahuete (f), cup: 255}
red-curry-paste: {kind: fish, en: Thai red curry paste, fr: pâte de curry rouge (f), es: pasta de curry rojo (f)}
red-wine: {kind: plant, en: red wine, fr: vin rouge (m), es: vino tinto (m), liquid: true, aka: [dry red wine]}
red-wine-vinegar: {kind: plant, en: red wine vinegar, fr: vinaigre de vin rouge (m), es: vinagre de vino tinto (m), liquid: true}
rice-vinegar: {kind: plant, en: rice vinegar, fr: vinaigre de riz (m), es: vinagre de arroz (m), liquid: true, aka: [rice wine vinegar]}
roasted-peppers: {kind: plant, en: jarred roasted red peppers, fr: poivrons rouges grillés en bocal (mp), es: pimientos asados en conserva (mp), aka: [roasted peppers, roasted red peppers]}
sesame-oil: {kind: plant, en: toasted sesame oil, fr: huile de sésame grillé (f), es: aceite de sésamo tostado (m), liquid: true, aka: [sesame oil, sesame seed oil]}
sherry-vinegar: {kind: plant, en: sherry vinegar, fr: vinaigre de xérès (m), es: vinagre de Jerez (m), liquid: true}
soy-milk: {kind: plant, en: soy milk, fr: boisson au soja (f), es: bebida de soja (f), liquid: true, aka: [soya milk]}
soy-sauce: {kind: plant, en: soy sauce, fr: sauce soja (f), es: salsa de soja (f), liquid: true, aka: [soya sauce, light soy sauce, dark soy sauce, tamari]}
tahini: {kind: plant, en: tahini, fr: tahini (m), es: tahini (m), cup: 240, aka: [tahini paste]}
tamarind-paste: {kind: plant, en: tamarind paste, fr: pâte de tamarin (f), es: pasta de tamarindo (f)}
tomato-paste: {kind: plant, en: tomato paste, fr: concentré de tomate (m), es: concentrado de tomate (m), aka: [tomato purée]}
vegetable-oil: {kind: plant, en: vegetable oil, fr: huile neutre (f), es: aceite de girasol (m), liquid: true, aka: [oil, sunflower oil, rapeseed oil, canola oil, groundnut oil, ground nut oil, peanut oil, corn oil]}
vegetable-stock: {kind: plant, en: vegetable stock, fr: bouillon de légumes (m), es: caldo de verduras (m), liquid: true, aka: [vegetable broth]}
vegetable-stock-cube: {kind: plant, en: vegetable stock cube/vegetable stock cubes, fr: cube de bouillon de légumes/cubes de bouillon de légumes (m), es: pastilla de caldo de verduras/pastillas de caldo de verduras (f)}
wakame: {kind: plant, en: dried wakame, fr: wakamé séché (m), es: alga wakame seca (f)}
wasabi: {kind: plant, en: wasabi, fr: wasabi (m), es: wasabi (m)}
water: {kind: plant, en: water, fr: eau (f), es: agua (f), liquid: true}
white-wine: {kind: plant, en: dry white wine, fr: vin blanc sec (m), es: vino blanco seco (m), liquid: true, aka: [white wine]}
white-wine-vinegar: {kind: plant, en: white wine vinegar, fr: vinaigre de vin blanc (m), es: vinagre de vino blanco (m), liquid: true, aka: [vinegar, white vinegar]}
yellow-mustard: {kind: plant, en: yellow mustard, fr: moutarde douce (f), es: mostaza americana (f)}
