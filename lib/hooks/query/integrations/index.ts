export * from './feed-hooks';
export * from './hooks';
