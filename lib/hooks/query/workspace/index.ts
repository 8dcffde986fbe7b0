export * from './hooks';
export { workspaceKeys } from './keys';
