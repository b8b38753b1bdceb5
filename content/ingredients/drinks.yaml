amaretto: {kind: plant, contains: [tree-nut, alcohol], from: [almonds], en: amaretto, fr: amaretto (m), es: amaretto (m), liquid: true}
anise-liqueur: {kind: plant, contains: [alcohol], from: [star-anise], en: anise liqueur, fr: liqueur d'anis (f), es: licor de anís (m), liquid: true, aka: [sambuca, ouzo, pastis, anisette, absinthe]}
beer: {kind: plant, contains: [gluten, alcohol], from: [pearl-barley], en: beer, fr: bière (f), es: cerveza (f), liquid: true, aka: [lager]}
bitters: {kind: plant, contains: [alcohol], en: bitters, fr: amer (m), es: amargo (m), liquid: true, aka: [Angostura bitters, orange bitters]}
black-tea: {kind: plant, contains: [], from: [brewed-tea], en: loose black tea, fr: thé noir en vrac (m), es: té negro en hojas (m), cup: 95, scooped: true}
brandy: {kind: plant, contains: [alcohol], en: brandy, fr: cognac (m), es: brandy (m), liquid: true, aka: [cognac]}
brewed-tea: {kind: plant, contains: [], en: brewed tea, fr: thé infusé (m), es: té preparado (m), liquid: true, aka: [tea, iced tea]}
coffee: {kind: plant, contains: [], en: strong coffee, fr: café fort (m), es: café cargado (m), liquid: true, aka: [coffee, espresso]}
coffee-liqueur: {kind: plant, contains: [alcohol], from: [coffee], en: coffee liqueur, fr: liqueur de café (f), es: licor de café (m), liquid: true, aka: [Kahlúa]}
cola: {kind: plant, contains: [], en: cola, fr: cola (m), es: refresco de cola (m), liquid: true, aka: [Coca-Cola, Pepsi Cola]}
cranberry-juice: {kind: plant, contains: [], en: cranberry juice, fr: jus de canneberge (m), es: zumo de arándano rojo (m), liquid: true, aka: [cranberry juice cocktail]}
cream-liqueur: {kind: animal, contains: [dairy, alcohol], from: [heavy-cream, milk, whiskey], en: cream liqueur, fr: crème de whisky (f), es: crema de whisky (f), liquid: true, aka: [Irish cream, Baileys, Baileys Irish cream]}
dried-hibiscus: {kind: plant, contains: [], en: dried hibiscus flowers, fr: fleurs d'hibiscus séchées (fp), es: flor de jamaica seca (f), cup: 40, scooped: true}
fruit-brandy: {kind: plant, contains: [alcohol], from: [brandy], en: fruit brandy, fr: eau-de-vie de fruits (f), es: aguardiente de frutas (m), liquid: true, aka: [apricot brandy, cherry brandy, peach brandy, apple brandy, applejack, kirsch, pisco]}
fruit-liqueur: {kind: plant, contains: [alcohol], en: fruit liqueur, fr: liqueur de fruits (f), es: licor de frutas (m), liquid: true, aka: [maraschino liqueur, crème de cassis, peach schnapps, banana liqueur, melon liqueur, cherry liqueur, raspberry liqueur]}
gin: {kind: plant, contains: [alcohol], en: gin, fr: gin (m), es: ginebra (f), liquid: true, aka: [dry gin, sloe gin]}
ginger-ale: {kind: plant, contains: [], from: [ginger], en: ginger ale, fr: soda au gingembre (m), es: refresco de jengibre (m), liquid: true, aka: [ginger beer]}
grape-juice: {kind: plant, contains: [], en: red grape juice, fr: jus de raisin rouge (m), es: mosto tinto (m), liquid: true, aka: [grape juice]}
grapefruit-juice: {kind: plant, contains: [], from: [grapefruit], en: grapefruit juice, fr: jus de pamplemousse (m), es: zumo de pomelo (m), liquid: true}
grenadine: {kind: plant, contains: [], from: [pomegranate-seeds], en: grenadine, fr: sirop de grenadine (m), es: granadina (f), liquid: true}
ground-coffee: {kind: plant, contains: [], from: [coffee], en: coarsely ground coffee, fr: café moulu gros (m), es: café de molienda gruesa (m), cup: 85, scooped: true}
gunpowder-tea: {kind: plant, contains: [], from: [brewed-tea], en: gunpowder green tea, fr: thé vert gunpowder (m), es: té verde gunpowder (m), cup: 140, scooped: true}
hot-chocolate: {kind: animal, contains: [dairy, soy], from: [chocolate, milk], en: hot chocolate, fr: chocolat chaud (m), es: chocolate caliente (m), liquid: true}
lemon-soda: {kind: plant, contains: [], from: [lemon, lime], en: lemon-lime soda, fr: limonade (f), es: gaseosa de limón (f), liquid: true, aka: [lemonade, 7-Up, Sprite]}
matcha: {kind: plant, contains: [], from: [brewed-tea], en: matcha, fr: thé matcha (m), es: té matcha (m), cup: 95, scooped: true, aka: [matcha powder]}
orange-liqueur: {kind: plant, contains: [alcohol], from: [orange], en: orange liqueur, fr: liqueur d'orange (f), es: licor de naranja (m), liquid: true, aka: [triple sec, Cointreau, Grand Marnier, curaçao, blue curaçao]}
pineapple-juice: {kind: plant, contains: [], from: [pineapple], en: pineapple juice, fr: jus d'ananas (m), es: zumo de piña (m), liquid: true}
port: {kind: plant, contains: [alcohol], from: [red-wine], en: port, fr: porto (m), es: oporto (m), liquid: true, aka: [ruby port]}
rum: {kind: plant, contains: [alcohol], en: rum, fr: rhum (m), es: ron (m), liquid: true, aka: [light rum, white rum, dark rum, spiced rum, 151 proof rum, cachaça]}
sherry: {kind: plant, contains: [alcohol], en: sherry, fr: xérès (m), es: jerez (m), liquid: true, aka: [dry sherry]}
simple-syrup: {kind: plant, contains: [], en: simple syrup, fr: sirop de sucre (m), es: almíbar (m), liquid: true, aka: [sugar syrup]}
sparkling-water: {kind: plant, contains: [], en: sparkling water, fr: eau gazeuse (f), es: agua con gas (f), liquid: true, aka: [soda water, club soda, carbonated water, seltzer]}
sparkling-wine: {kind: plant, contains: [alcohol], from: [white-wine], en: sparkling wine, fr: vin pétillant (m), es: vino espumoso (m), liquid: true, aka: [champagne, prosecco, cava]}
tequila: {kind: plant, contains: [alcohol], en: tequila, fr: tequila (f), es: tequila (m), liquid: true}
tomato-juice: {kind: plant, contains: [], from: [tomato], en: tomato juice, fr: jus de tomate (m), es: zumo de tomate (m), liquid: true}
tonic-water: {kind: plant, contains: [], en: tonic water, fr: eau tonique (f), es: tónica (f), liquid: true, aka: [tonic]}
vermouth: {kind: plant, contains: [alcohol], from: [white-wine], en: vermouth, fr: vermouth (m), es: vermut (m), liquid: true, aka: [dry vermouth, sweet vermouth]}
vodka: {kind: plant, contains: [alcohol], en: vodka, fr: vodka (f), es: vodka (m), liquid: true}
whiskey: {kind: plant, contains: [alcohol], en: whiskey, fr: whisky (m), es: whisky (m), liquid: true, aka: [whisky, Scotch, blended Scotch, bourbon, rye whiskey, Irish whiskey, blended whiskey]}
