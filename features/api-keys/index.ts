export { ApiKeysScreen } from './screens/ApiKeysScreen';
