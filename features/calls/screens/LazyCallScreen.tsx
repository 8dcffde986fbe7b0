// A phone has one bundle, so there is nothing to defer.
export { CallScreen } from './CallScreen';
