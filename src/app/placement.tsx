export { PlacementScreen as default } from '../screens/level/placement-screen';
