// Sheets render in a portal host that precedes the toasts, so the toasts are already above them.
export { Fragment as ToastLayer } from 'react';
