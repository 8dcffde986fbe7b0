export * from './error-text';
export * from './format-date';
export * from './format-quantity';
export { getLanguage, i18n } from './i18n';
