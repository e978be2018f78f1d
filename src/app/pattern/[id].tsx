export { PatternScreen as default } from '../../screens/patterns/pattern-screen';
