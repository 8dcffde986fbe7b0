import { createContext } from 'react';

export const IsInBottomSheetContext = createContext(false);
