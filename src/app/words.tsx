export { WordsScreen as default } from '../screens/words/words-screen';
