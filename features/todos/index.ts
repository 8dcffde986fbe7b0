export { MessageTodoSheet } from './components/MessageTodoSheet';
export { TodosScreen } from './screens/TodosScreen';
