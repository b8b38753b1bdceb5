amaretto: {kind: plant, en: amaretto, fr: amaretto (m), es: amaretto (m), liquid: true}
anise-liqueur: {kind: plant, en: anise liqueur, fr: liqueur d'anis (f), es: licor de anís (m), liquid: true, aka: [sambuca, ouzo, pastis, anisette, absinthe]}
beer: {kind: plant, en: beer, fr: bière (f), es: cerveza (f), liquid: true, aka: [lager]}
bitters: {kind: plant, en: bitters, fr: amer (m), es: amargo (m), liquid: true, aka: [Angostura bitters, orange bitters]}
black-tea: {kind: plant, en: loose black tea, fr: thé noir en vrac (m), es: té negro en hojas (m)}
brandy: {kind: plant, en: brandy, fr: cognac (m), es: brandy (m), liquid: true, aka: [cognac]}
brewed-tea: {kind: plant, en: brewed tea, fr: thé infusé (m), es: té preparado (m), liquid: true, aka: [tea, iced tea]}
coffee: {kind: plant, en: strong coffee, fr: café fort (m), es: café cargado (m), liquid: true, aka: [coffee, espresso]}
coffee-liqueur: {kind: plant, en: coffee liqueur, fr: liqueur de café (f), es: licor de café (m), liquid: true, aka: [Kahlúa]}
cola: {kind: plant, en: cola, fr: cola (m), es: refresco de cola (m), liquid: true, aka: [Coca-Cola, Pepsi Cola]}
cranberry-juice: {kind: plant, en: cranberry juice, fr: jus de canneberge (m), es: zumo de arándano rojo (m), liquid: true}
cream-liqueur: {kind: animal, en: cream liqueur, fr: crème de whisky (f), es: crema de whisky (f), liquid: true, aka: [Irish cream, Baileys, Baileys Irish cream]}
dried-hibiscus: {kind: plant, en: dried hibiscus flowers, fr: fleurs d'hibiscus séchées (fp), es: flor de jamaica seca (f), cup: 40}
fruit-brandy: {kind: plant, en: fruit brandy, fr: eau-de-vie de fruits (f), es: aguardiente de frutas (m), liquid: true, aka: [apricot brandy, cherry brandy, peach brandy, apple brandy, applejack, kirsch, pisco]}
fruit-liqueur: {kind: plant, en: fruit liqueur, fr: liqueur de fruits (f), es: licor de frutas (m), liquid: true, aka: [maraschino liqueur, crème de cassis, peach schnapps, banana liqueur, melon liqueur, cherry liqueur, raspberry liqueur]}
gin: {kind: plant, en: gin, fr: gin (m), es: ginebra (f), liquid: true, aka: [dry gin, sloe gin]}
ginger-ale: {kind: plant, en: ginger ale, fr: soda au gingembre (m), es: refresco de jengibre (m), liquid: true, aka: [ginger beer]}
grape-juice: {kind: plant, en: red grape juice, fr: jus de raisin rouge (m), es: mosto tinto (m), liquid: true}
grapefruit-juice: {kind: plant, en: grapefruit juice, fr: jus de pamplemousse (m), es: zumo de pomelo (m), liquid: true}
grenadine: {kind: plant, en: grenadine, fr: sirop de grenadine (m), es: granadina (f), liquid: true}
ground-coffee: {kind: plant, en: coarsely ground coffee, fr: café moulu gros (m), es: café de molienda gruesa (m), cup: 85}
gunpowder-tea: {kind: plant, en: gunpowder green tea, fr: thé vert gunpowder (m), es: té verde gunpowder (m)}
hot-chocolate: {kind: animal, en: hot chocolate, fr: chocolat chaud (m), es: chocolate caliente (m), liquid: true}
lemon-soda: {kind: plant, en: lemon-lime soda, fr: limonade (f), es: gaseosa de limón (f), liquid: true, aka: [lemonade, 7-Up, Sprite]}
matcha: {kind: plant, en: matcha, fr: thé matcha (m), es: té matcha (m)}
orange-liqueur: {kind: plant, en: orange liqueur, fr: liqueur d'orange (f), es: licor de naranja (m), liquid: true, aka: [triple sec, Cointreau, Grand Marnier, curaçao, blue curaçao]}
pineapple-juice: {kind: plant, en: pineapple juice, fr: jus d'ananas (m), es: zumo de piña (m), liquid: true}
port: {kind: plant, en: port, fr: porto (m), es: oporto (m), liquid: true, aka: [ruby port]}
rum: {kind: plant, en: rum, fr: rhum (m), es: ron (m), liquid: true, aka: [light rum, white rum, dark rum, spiced rum, 151 proof rum, cachaça]}
sherry: {kind: plant, en: sherry, fr: xérès (m), es: jerez (m), liquid: true, aka: [dry sherry]}
simple-syrup: {kind: plant, en: simple syrup, fr: sirop de sucre (m), es: almíbar (m), liquid: true, aka: [sugar syrup]}
sparkling-water: {kind: plant, en: sparkling water, fr: eau gazeuse (f), es: agua con gas (f), liquid: true, aka: [soda water, club soda, carbonated water, seltzer]}
sparkling-wine: {kind: plant, en: sparkling wine, fr: vin pétillant (m), es: vino espumoso (m), liquid: true, aka: [champagne, prosecco, cava]}
tequila: {kind: plant, en: tequila, fr: tequila (f), es: tequila (m), liquid: true}
tomato-juice: {kind: plant, en: tomato juice, fr: jus de tomate (m), es: zumo de tomate (m), liquid: true}
tonic-water: {kind: plant, en: tonic water, fr: eau tonique (f), es: tónica (f), liquid: true, aka: [tonic]}
vermouth: {kind: plant, en: vermouth, fr: vermouth (m), es: vermut (m), liquid: true, aka: [dry vermouth, sweet vermouth]}
vodka: {kind: plant, en: vodka, fr: vodka (f), es: vodka (m), liquid: true}
whiskey: {kind: plant, en: whiskey, fr: whisky (m), es: whisky (m), liquid: true, aka: [whisky, Scotch, blended Scotch, bourbon, rye whiskey, Irish whiskey, blended whiskey]}
