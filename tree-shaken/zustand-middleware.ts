// The app's bundle holds only the functions listed here; see metro.transformer.js.
export { createJSONStorage, persist } from 'zustand/middleware';
