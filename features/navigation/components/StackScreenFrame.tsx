// A phone keeps the layout of a covered screen by itself.
export { Fragment as StackScreenFrame } from 'react';

export const STACK_PRESENTATION = 'card';
