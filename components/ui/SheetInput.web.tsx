// The browser keeps a focused input above its keyboard, and BottomSheetTextInput calls native-only APIs.
export { TextInput as SheetInput } from 'react-native';
