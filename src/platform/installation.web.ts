import { createStore } from 'zustand/vanilla';

/** Holds the way to a new version while one is waiting. It is never taken unasked, so that no form is lost. */
export const waitingUpdate = createStore<{ install?(): void }>(() => ({}));

function offerUpdate({ waiting }: ServiceWorkerRegistration): void {
  const { serviceWorker } = navigator;
  if (!waiting || !serviceWorker.controller) return;
  waitingUpdate.setState({
    install() {
      serviceWorker.addEventListener('controllerchange', () => location.reload());
      waiting.postMessage({ type: 'SKIP_WAITING' });
    },
  });
}

async function register(): Promise<void> {
  const registration = await navigator.serviceWorker.register('sw.js');
  const watch = () =>
    registration.installing?.addEventListener('statechange', () => offerUpdate(registration));
  registration.addEventListener('updatefound', watch);
  watch();
  offerUpdate(registration);
}

/** The worker serves only the app's own files. */
export function keepAppOffline(): void {
  if (__DEV__) return;
  // Without it the app still works, from its server.
  addEventListener('load', () => void register().catch(() => {}));
  void askToKeepData();
}

/** False if the browser may clear the records when it runs short of space. */
export async function askToKeepData(): Promise<boolean> {
  return (await navigator.storage?.persist?.().catch(() => false)) ?? false;
}
