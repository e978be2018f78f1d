export { UnitScreen as default } from '../../screens/unit/unit-screen';
