meringues: {kind: animal, en: crisp meringues, fr: meringues (fp), es: merengues secos (mp)}
orange-blossom-water: {kind: plant, en: orange blossom water, fr: eau de fleur d'oranger (f), es: agua de azahar (f), liquid: true}
rose-water: {kind: plant, en: rose water, fr: eau de rose (f), es: agua de rosas (f), liquid: true}
frozen-banana-slices: {kind: plant, en: frozen ripe banana slices, fr: rondelles de banane mûre congelées (fp), es: plátano maduro congelado en rodajas (m), cup: 150}
ghee: {kind: animal, en: ghee, fr: ghee (m), es: ghee (m), cup: 215}
semolina: {kind: plant, en: fine semolina, fr: semoule fine (f), es: sémola fina (f), cup: 170}
glutinous-rice: {kind: plant, en: Thai sticky rice, fr: riz gluant (m), es: arroz glutinoso (m), cup: 190}
glutinous-rice-flour: {kind: plant, en: glutinous rice flour, fr: farine de riz gluant (f), es: harina de arroz glutinoso (f), cup: 120}
red-bean-paste: {kind: plant, en: sweet red bean paste, fr: pâte de haricots rouges sucrée (f), es: pasta dulce de judía roja (f)}
black-sesame-seeds: {kind: plant, en: black sesame seeds, fr: graines de sésame noir (fp), es: semillas de sésamo negro (fp), cup: 145}
agar: {kind: plant, en: agar powder, fr: agar-agar en poudre (m), es: agar-agar en polvo (m)}
ladyfinger: {kind: animal, en: ladyfinger/ladyfingers, fr: boudoir/boudoirs (m), es: bizcocho de soletilla/bizcochos de soletilla (m)}
dulce-de-leche: {kind: animal, en: thick dulce de leche, fr: confiture de lait épaisse (f), es: dulce de leche repostero (m), cup: 305}
chocolate-sprinkles: {kind: animal, en: chocolate sprinkles, fr: vermicelles en chocolat (mp), es: fideos de chocolate (mp), cup: 180}
milk-powder: {kind: animal, en: whole milk powder, fr: lait entier en poudre (m), es: leche entera en polvo (f), cup: 125}
vanilla-bean: {kind: plant, en: vanilla bean/vanilla beans, fr: gousse de vanille/gousses de vanille (f), es: vaina de vainilla/vainas de vainilla (f)}
