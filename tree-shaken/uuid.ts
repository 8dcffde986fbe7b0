// The app's bundle holds only the functions listed here; see metro.transformer.js.
export { v4 } from 'uuid';
