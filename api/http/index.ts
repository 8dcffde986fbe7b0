export * from './api-error';
export { callEndpoint } from './call-endpoint';
export type { RequestOptions } from './send-request';
