bagel: {kind: plant, en: bagel/bagels, fr: bagel/bagels (m), es: bagel/bagels (m)}
canned-fava-beans: {kind: plant, en: drained canned fava beans, fr: fèves en conserve égouttées (fp), es: habas cocidas escurridas (fp), cup: 170}
curry-leaf: {kind: plant, en: curry leaf/curry leaves, fr: feuille de curry/feuilles de curry (f), es: hoja de curry/hojas de curry (f)}
dashi-powder: {kind: fish, en: dashi powder, fr: dashi en poudre (m), es: dashi en polvo (m)}
english-muffin: {kind: animal, en: English muffin/English muffins, fr: muffin anglais/muffins anglais (m), es: muffin inglés/muffins ingleses (m)}
flattened-rice: {kind: plant, en: thick flattened rice, fr: flocons de riz épais (mp), es: copos de arroz gruesos (mp), cup: 85}
frozen-mango: {kind: plant, en: frozen mango, fr: mangue surgelée (f), es: mango congelado (m), cup: 140}
guajillo-chili: {kind: plant, en: dried guajillo chili/dried guajillo chilies, fr: piment guajillo séché/piments guajillo séchés (m), es: chile guajillo seco/chiles guajillos secos (m)}
kiwi: {kind: plant, en: kiwi/kiwis, fr: kiwi/kiwis (m), es: kiwi/kiwis (m)}
