/** A clock that runs at normal speed from an instant that the test can move. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant: string) {
      offsetMs = Date.parse(instant) - Date.now();
    },
    advanceMinutes(minutes: number) {
      offsetMs += minutes * 60_000;
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}
