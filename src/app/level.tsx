export { LevelScreen as default } from '../screens/level/level-screen';
