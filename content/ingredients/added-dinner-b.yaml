gunpowder-tea: {kind: plant, en: gunpowder green tea, fr: thé vert gunpowder (m), es: té verde gunpowder (m)}
coconut-cream: {kind: plant, en: coconut cream, fr: crème de coco (f), es: crema de coco (f), liquid: true}
ground-coffee: {kind: plant, en: coarsely ground coffee, fr: café moulu gros (m), es: café de molienda gruesa (m), cup: 85}
piloncillo: {kind: plant, en: piloncillo or panela, fr: panela (f), es: piloncillo o panela (m)}
dried-mint: {kind: plant, en: dried mint, fr: menthe séchée (f), es: menta seca (f)}
black-salt: {kind: plant, en: kala namak black salt, fr: sel noir kala namak (m), es: sal negra kala namak (f)}
tamarind-paste: {kind: plant, en: tamarind paste, fr: pâte de tamarin (f), es: pasta de tamarindo (f)}
dried-porcini: {kind: plant, en: dried porcini, fr: cèpes séchés (mp), es: boletus secos (mp)}
ras-el-hanout: {kind: plant, en: ras el hanout, fr: ras el-hanout (m), es: ras el hanout (m)}
squid: {kind: fish, en: cleaned squid, fr: calamars nettoyés (mp), es: calamares limpios (mp)}
reblochon: {kind: meat, en: Reblochon, fr: reblochon (m), es: queso reblochon (m)}
tomatillo: {kind: plant, en: tomatillo/tomatillos, fr: tomatille/tomatilles (f), es: tomatillo/tomatillos (m)}
espelette-pepper: {kind: plant, en: Espelette pepper, fr: piment d'Espelette (m), es: pimiento de Espelette molido (m)}
sea-bream: {kind: fish, en: cleaned whole sea bream/cleaned whole sea bream, fr: dorade vidée et écaillée/dorades vidées et écaillées (f), es: dorada limpia/doradas limpias (f)}
scotch-bonnet: {kind: plant, en: Scotch bonnet chili/Scotch bonnet chilies, fr: piment antillais/piments antillais (m), es: chile habanero/chiles habaneros (m)}
napa-cabbage: {kind: plant, en: napa cabbage, fr: chou chinois (m), es: col china (f)}
lingonberry-jam: {kind: plant, en: lingonberry jam, fr: confiture d'airelles (f), es: mermelada de arándanos rojos (f)}
dried-hibiscus: {kind: plant, en: dried hibiscus flowers, fr: fleurs d'hibiscus séchées (fp), es: flor de jamaica seca (f), cup: 40}
purple-corn: {kind: plant, en: dried purple corn on the cob, fr: maïs violet séché en épis (m), es: maíz morado seco en mazorca (m)}
pearl-barley: {kind: plant, en: pearl barley, fr: orge perlé (m), es: cebada perlada (f), cup: 200}
barley-malt-flour: {kind: plant, en: coarse malted barley flour, fr: farine grossière d'orge maltée (f), es: harina gruesa de malta de cebada (f), cup: 120}
guava: {kind: plant, en: guava/guavas, fr: goyave/goyaves (f), es: guayaba/guayabas (f)}
prune: {kind: plant, en: pitted prune/pitted prunes, fr: pruneau dénoyauté/pruneaux dénoyautés (m), es: ciruela pasa sin hueso/ciruelas pasas sin hueso (f)}
dried-persimmon: {kind: plant, en: dried persimmon/dried persimmons, fr: kaki séché/kakis séchés (m), es: caqui seco/caquis secos (m)}
tamarind-pods: {kind: plant, en: sour tamarind pods, fr: gousses de tamarin acide (fp), es: vainas de tamarindo ácido (fp)}
grape-juice: {kind: plant, en: red grape juice, fr: jus de raisin rouge (m), es: mosto tinto (m), liquid: true}
