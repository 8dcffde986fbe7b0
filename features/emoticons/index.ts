export { Emoticon } from './components/Emoticon';
export { EmoticonPicker } from './components/EmoticonPicker';
export { LinkedEmoticonsScreen } from './screens/LinkedEmoticonsScreen';
