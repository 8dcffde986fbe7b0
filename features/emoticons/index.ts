export { Emoticon } from './components/Emoticon';
export { EmoticonButton } from './components/EmoticonButton';
export { LinkedEmoticonsScreen } from './screens/LinkedEmoticonsScreen';
