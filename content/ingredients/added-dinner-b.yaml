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
