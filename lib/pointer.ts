/** Whether the main pointer is a mouse, which implies hover and a hardware keyboard. */
export const HAS_MOUSE: boolean = false;
