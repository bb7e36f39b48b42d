/** The worker serves only the app's own files. A new version waits until every tab has closed, so no form is lost. */
export function keepAppOffline(): void {
  if (__DEV__) return;
  // Without it the app still works, from its server.
  addEventListener('load', () => void navigator.serviceWorker?.register('sw.js').catch(() => {}));
  void askToKeepData();
}

/** False if the browser may clear the records when it runs short of space. */
export async function askToKeepData(): Promise<boolean> {
  return (await navigator.storage?.persist?.().catch(() => false)) ?? false;
}
