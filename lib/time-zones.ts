/** "Asia/Ho_Chi_Minh" becomes "Asia/Ho Chi Minh". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}
