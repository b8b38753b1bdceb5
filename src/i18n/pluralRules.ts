// Hermes has no Intl.PluralRules, without which i18next applies English plurals to every language.
import 'intl-pluralrules';
