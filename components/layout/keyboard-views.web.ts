// The browser resizes the viewport and scrolls to the focused input by itself.
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';
