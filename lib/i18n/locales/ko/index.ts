export { common } from './common';
export { errors } from './errors';
export { fieldErrors } from './field-errors';
export { ui } from './ui';
