export { AlertFeedScreen } from './screens/AlertFeedScreen';
export { IntegrationsScreen } from './screens/IntegrationsScreen';
