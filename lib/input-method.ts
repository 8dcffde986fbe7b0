/** Safari ends a composition before its `keydown`, so only this code shows that the input method took the key. */
const INPUT_METHOD_KEY_CODE = 229;

/** Whether a `keydown` belongs to an input method, which uses Enter, Esc and the arrow keys for its conversions. */
export function isInputMethodKey({ isComposing, keyCode }: KeyboardEvent): boolean {
  return isComposing || keyCode === INPUT_METHOD_KEY_CODE;
}
