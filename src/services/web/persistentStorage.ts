/** Asks the browser not to clear the app's data when the disk runs low. */
export function askToKeepStorage(): void {
  // Firefox puts the question to the driver, and no feature test tells it from those that do not.
  if (navigator.userAgent.includes('Firefox/')) return;
  // A refusal changes nothing, and the next start asks again.
  navigator.storage?.persist?.().catch(() => {});
}
