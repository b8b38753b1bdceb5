lardons: {kind: meat, contains: [pork], from: [bacon], en: diced thick-cut bacon, fr: lardons fumés (mp), es: tiras de beicon (fp)} # meat-and-fish
oaxaca-cheese: {kind: animal, contains: [dairy], en: Oaxaca cheese, fr: fromage Oaxaca (m), es: queso Oaxaca (m), cup: 113, scooped: true, aka: [queso Oaxaca]} # dairy-and-eggs
queso-fresco: {kind: animal, contains: [dairy], en: queso fresco, fr: queso fresco (m), es: queso fresco (m), cup: 125, scooped: true} # dairy-and-eggs
