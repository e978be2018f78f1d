// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong forms.
import 'intl-pluralrules';
