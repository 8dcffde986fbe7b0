import type { ComponentType } from 'react';
import type * as bundle from './bundle';

export type ScreenSelector = (features: typeof bundle) => ComponentType;
