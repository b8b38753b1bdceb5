# {masculine|feminine} follows the ingredient's gender, and {s} appears in the plural.
chopped: {en: chopped, fr: 'haché{|e}{s}', es: 'picad{o|a}{s}'}
finely-chopped: {en: finely chopped, fr: 'finement haché{|e}{s}', es: 'picad{o|a}{s} fin{o|a}{s}'}
roughly-chopped: {en: roughly chopped, fr: 'grossièrement haché{|e}{s}', es: 'picad{o|a}{s} grues{o|a}{s}'}
snipped: {en: finely chopped, fr: 'ciselé{|e}{s}', es: 'picad{o|a}{s} fin{o|a}{s}'}
diced: {en: diced, fr: en dés, es: en dados}
finely-diced: {en: finely diced, fr: en petits dés, es: en dados pequeños}
peeled-diced: {en: peeled and diced, fr: 'épluché{|e}{s} et coupé{|e}{s} en dés', es: 'pelad{o|a}{s} y en dados'}
sliced: {en: sliced, fr: 'émincé{|e}{s}', es: en láminas}
thinly-sliced: {en: thinly sliced, fr: 'finement émincé{|e}{s}', es: en láminas finas}
thin-half-moons: {en: thinly sliced, fr: 'finement émincé{|e}{s}', es: en juliana}
in-rounds: {en: sliced into rounds, fr: en rondelles, es: en rodajas}
in-thin-rounds: {en: sliced into thin rounds, fr: en fines rondelles, es: en rodajas finas}
in-slices: {en: cut into slices, fr: en tranches, es: en lonchas}
in-thick-slices: {en: thickly sliced, fr: en tranches épaisses, es: en rodajas gruesas}
peeled-sliced: {en: peeled and thinly sliced, fr: 'épluché{|e}{s} et coupé{|e}{s} en fines tranches', es: 'pelad{o|a}{s} y en láminas finas'}
in-strips: {en: cut into strips, fr: en lanières, es: en tiras}
in-thin-strips: {en: cut into thin strips, fr: en fines lanières, es: en tiras finas}
in-matchsticks: {en: cut into matchsticks, fr: en julienne, es: en bastoncitos finos}
in-sticks: {en: cut into sticks, fr: en bâtonnets, es: en bastones}
in-chunks: {en: cut into chunks, fr: en gros morceaux, es: en trozos grandes}
peeled-chunks: {en: peeled and cut into chunks, fr: 'épluché{|e}{s} et coupé{|e}{s} en gros morceaux', es: 'pelad{o|a}{s} y en trozos grandes'}
bite-size: {en: cut into bite-size pieces, fr: en petits morceaux, es: en trozos pequeños}
cubed: {en: cubed, fr: en cubes, es: en dados}
in-wedges: {en: cut into wedges, fr: en quartiers, es: en gajos}
in-florets: {en: cut into florets, fr: en fleurettes, es: en ramilletes}
in-lardons: {en: cut into small strips, fr: 'coupé{|e}{s} en lardons', es: en tiritas, state: true}
halved: {en: halved, fr: 'coupé{|e}{s} en deux', es: 'partid{o|a}{s} por la mitad'}
quartered: {en: quartered, fr: 'coupé{|e}{s} en quatre', es: en cuartos}
shredded: {en: finely shredded, fr: en fines lanières, es: en juliana fina}
pulled: {en: shredded, fr: 'effiloché{|e}{s}', es: 'desmenuzad{o|a}{s}'}
grated: {en: grated, fr: 'râpé{|e}{s}', es: 'rallad{o|a}{s}'}
finely-grated: {en: finely grated, fr: 'finement râpé{|e}{s}', es: 'rallad{o|a}{s} fin{o|a}{s}'}
peeled-grated: {en: peeled and grated, fr: 'épluché{|e}{s} et râpé{|e}{s}', es: 'pelad{o|a}{s} y rallad{o|a}{s}'}
shaved: {en: shaved, fr: en copeaux, es: en lascas}
crushed: {en: crushed, fr: 'écrasé{|e}{s}', es: 'machacad{o|a}{s}'}
cracked: {en: coarsely crushed, fr: 'concassé{|e}{s}', es: 'trocead{o|a}{s}'}
mashed: {en: mashed, fr: 'écrasé{|e}{s}', es: 'aplastad{o|a}{s}'}
crumbled: {en: crumbled, fr: 'émietté{|e}{s}', es: 'desmenuzad{o|a}{s}'}
torn: {en: torn, fr: 'déchiré{|e}{s} en morceaux', es: 'trocead{o|a}{s} a mano'}
peeled: {en: peeled, fr: 'épluché{|e}{s}', es: 'pelad{o|a}{s}'}
pitted: {en: pitted, fr: 'dénoyauté{|e}{s}', es: sin hueso}
hulled: {en: hulled, fr: 'équeuté{|e}{s}', es: sin rabito}
trimmed: {en: trimmed, fr: 'paré{|e}{s}', es: 'limpi{o|a}{s}'}
seeded-chopped: {en: seeded and finely chopped, fr: 'épépiné{|e}{s} et finement haché{|e}{s}', es: 'sin semillas y picad{o|a}{s} fin{o|a}{s}'}
cored-sliced: {en: cored and sliced, fr: 'évidé{|e}{s} et émincé{|e}{s}', es: sin corazón y en láminas}
leaves: {en: leaves only, fr: 'effeuillé{|e}{s}', es: solo las hojas}
rinsed: {en: rinsed, fr: 'rincé{|e}{s}', es: 'enjuagad{o|a}{s}'}
# For canned goods, whose names end in "drained" in French and Spanish.
then-rinsed: {en: rinsed, fr: 'puis rincé{|e}{s}', es: 'lavad{o|a}{s} bajo el grifo'}
drained: {en: drained, fr: 'égoutté{|e}{s}', es: 'escurrid{o|a}{s}'}
patted-dry: {en: patted dry, fr: 'épongé{|e}{s}', es: 'bien sec{o|a}{s}'}
scrubbed: {en: scrubbed, fr: 'bien brossé{|e}{s}', es: 'bien lavad{o|a}{s}'}
beaten: {en: beaten, fr: 'battu{|e}{s}', es: 'batid{o|a}{s}'}
separated: {en: separated, fr: 'blanc{s} et jaune{s} séparés', es: con la clara separada de la yema}
melted: {en: melted, fr: 'fondu{|e}{s}', es: 'derretid{o|a}{s}', state: true}
softened: {en: softened, fr: 'ramolli{|e}{s}', es: en pomada, state: true}
cold: {en: cold, fr: 'bien froid{|e}{s}', es: 'muy frí{o|a}{s}', state: true}
cold-cubed: {en: cold and cubed, fr: 'froid{|e}{s} et coupé{|e}{s} en dés', es: 'frí{o|a}{s} y en dados'}
warm: {en: lukewarm, fr: 'tiède{s}', es: 'templad{o|a}{s}', state: true}
hot: {en: hot, fr: 'chaud{|e}{s}', es: 'caliente{s}', state: true}
boiling: {en: boiling, fr: 'bouillant{|e}{s}', es: hirviendo, state: true}
room-temperature: {en: at room temperature, fr: à température ambiante, es: a temperatura ambiente, state: true}
frozen: {en: frozen, fr: 'surgelé{|e}{s}', es: 'congelad{o|a}{s}', state: true}
thawed: {en: thawed, fr: 'décongelé{|e}{s}', es: 'descongelad{o|a}{s}', state: true}
toasted: {en: toasted, fr: 'grillé{|e}{s}', es: 'tostad{o|a}{s}', state: true}
ripe: {en: ripe, fr: 'bien mûr{|e}{s}', es: 'madur{o|a}{s}', state: true}
stale: {en: a day old, fr: de la veille, es: del día anterior, state: true}
juiced: {en: juiced, fr: 'pressé{|e}{s}', es: 'exprimid{o|a}{s}'}
zested-juiced: {en: zested and juiced, fr: zeste et jus, es: ralladura y zumo}
skinless: {en: skinless, fr: sans peau, es: sin piel, state: true}
