export { auth } from './auth';
export { common } from './common';
export { destinations } from './destinations';
export { errors } from './errors';
export { fieldErrors } from './field-errors';
export { navigation } from './navigation';
export { settings } from './settings';
export { ui } from './ui';
