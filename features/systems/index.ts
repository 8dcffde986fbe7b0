export { SystemsScreen } from './screens/SystemsScreen';
