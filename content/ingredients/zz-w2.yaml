belgian-endive: {kind: plant, contains: [], en: Belgian endive/Belgian endives, fr: endive/endives (f), es: endibia/endibias (f), whole: true, aka: [endive, witloof]} # vegetables
buckwheat-flour: {kind: plant, contains: [], en: buckwheat flour, fr: farine de sarrasin (f), es: harina de trigo sarraceno (f), cup: 120, scooped: true} # baking
ground-turkey: {kind: meat, contains: [poultry], en: ground turkey, fr: dinde hachée (f), es: carne picada de pavo (f), aka: [turkey mince, minced turkey]} # meat-and-fish
veal-shoulder: {kind: meat, contains: [beef], en: boneless veal shoulder, fr: épaule de veau désossée (f), es: espaldilla de ternera blanca (f), aka: [veal, stewing veal]} # meat-and-fish
