export { EditPostScreen, NewPostScreen } from './screens/PostEditorScreens';
export { PostScreen } from './screens/PostScreen';
export { WorkboardScreen } from './screens/WorkboardScreen';
