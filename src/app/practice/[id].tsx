export { PracticeScreen as default } from '../../screens/patterns/pattern-screen';
