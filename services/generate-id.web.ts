// Browsers offer `crypto.randomUUID`, which expo-crypto calls, only over HTTPS and on localhost.
export { v4 as generateId } from '@/tree-shaken/uuid';
