export { NotFound as default } from '../screens/frame/dead-end';
