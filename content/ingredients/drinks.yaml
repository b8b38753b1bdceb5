gin: {kind: plant, en: gin, fr: gin (m), es: ginebra (f), liquid: true, aka: [dry gin, sloe gin]}
vodka: {kind: plant, en: vodka, fr: vodka (f), es: vodka (m), liquid: true}
rum: {kind: plant, en: rum, fr: rhum (m), es: ron (m), liquid: true, aka: [light rum, white rum, dark rum, spiced rum, 151 proof rum, cachaça]}
tequila: {kind: plant, en: tequila, fr: tequila (f), es: tequila (m), liquid: true}
whiskey: {kind: plant, en: whiskey, fr: whisky (m), es: whisky (m), liquid: true, aka: [whisky, Scotch, blended Scotch, bourbon, rye whiskey, Irish whiskey, blended whiskey]}
cognac: {kind: plant, en: cognac, fr: cognac (m), es: coñac (m), liquid: true}
fruit-brandy: {kind: plant, en: fruit brandy, fr: eau-de-vie de fruits (f), es: aguardiente de frutas (m), liquid: true, aka: [apricot brandy, cherry brandy, peach brandy, apple brandy, applejack, kirsch, pisco]}
orange-liqueur: {kind: plant, en: orange liqueur, fr: liqueur d'orange (f), es: licor de naranja (m), liquid: true, aka: [triple sec, Cointreau, Grand Marnier, curaçao, blue curaçao]}
fruit-liqueur: {kind: plant, en: fruit liqueur, fr: liqueur de fruits (f), es: licor de frutas (m), liquid: true, aka: [maraschino liqueur, crème de cassis, peach schnapps, banana liqueur, melon liqueur, cherry liqueur, raspberry liqueur]}
coffee-liqueur: {kind: plant, en: coffee liqueur, fr: liqueur de café (f), es: licor de café (m), liquid: true, aka: [Kahlúa]}
cream-liqueur: {kind: animal, en: cream liqueur, fr: crème de whisky (f), es: crema de whisky (f), liquid: true, aka: [Irish cream, Baileys, Baileys Irish cream]}
amaretto: {kind: plant, en: amaretto, fr: amaretto (m), es: amaretto (m), liquid: true}
anise-liqueur: {kind: plant, en: anise liqueur, fr: liqueur d'anis (f), es: licor de anís (m), liquid: true, aka: [sambuca, ouzo, pastis, anisette, absinthe]}
vermouth: {kind: plant, en: vermouth, fr: vermouth (m), es: vermut (m), liquid: true, aka: [dry vermouth, sweet vermouth]}
sherry: {kind: plant, en: sherry, fr: xérès (m), es: jerez (m), liquid: true, aka: [dry sherry]}
port: {kind: plant, en: port, fr: porto (m), es: oporto (m), liquid: true, aka: [ruby port]}
sparkling-wine: {kind: plant, en: sparkling wine, fr: vin pétillant (m), es: vino espumoso (m), liquid: true, aka: [champagne, prosecco, cava]}
beer: {kind: plant, en: beer, fr: bière (f), es: cerveza (f), liquid: true, aka: [lager]}
bitters: {kind: plant, en: bitters, fr: amer (m), es: amargo (m), liquid: true, aka: [Angostura bitters, orange bitters]}
grenadine: {kind: plant, en: grenadine, fr: sirop de grenadine (m), es: granadina (f), liquid: true}
simple-syrup: {kind: plant, en: simple syrup, fr: sirop de sucre (m), es: almíbar (m), liquid: true, aka: [sugar syrup]}
tonic-water: {kind: plant, en: tonic water, fr: eau tonique (f), es: tónica (f), liquid: true, aka: [tonic]}
ginger-ale: {kind: plant, en: ginger ale, fr: soda au gingembre (m), es: refresco de jengibre (m), liquid: true, aka: [ginger beer]}
cola: {kind: plant, en: cola, fr: cola (m), es: refresco de cola (m), liquid: true, aka: [Coca-Cola, Pepsi Cola]}
lemon-soda: {kind: plant, en: lemon-lime soda, fr: limonade (f), es: gaseosa de limón (f), liquid: true, aka: [lemonade, 7-Up, Sprite]}
pineapple-juice: {kind: plant, en: pineapple juice, fr: jus d'ananas (m), es: zumo de piña (m), liquid: true}
grapefruit-juice: {kind: plant, en: grapefruit juice, fr: jus de pamplemousse (m), es: zumo de pomelo (m), liquid: true}
cranberry-juice: {kind: plant, en: cranberry juice, fr: jus de canneberge (m), es: zumo de arándano rojo (m), liquid: true}
tomato-juice: {kind: plant, en: tomato juice, fr: jus de tomate (m), es: zumo de tomate (m), liquid: true}
brewed-tea: {kind: plant, en: brewed tea, fr: thé infusé (m), es: té preparado (m), liquid: true, aka: [tea, iced tea]}
hot-chocolate: {kind: animal, en: hot chocolate, fr: chocolat chaud (m), es: chocolate caliente (m), liquid: true}
