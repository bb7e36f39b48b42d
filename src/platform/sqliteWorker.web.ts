// expo-sqlite makes one worker for the life of the page. It never hears that the worker failed to load, can't
// start it again after a failed start, and never lets go of its files. So it is given a worker that we control.
import { withTimeLimit } from './timeLimit';

/** For a download that neither ends nor fails. */
const LOAD_LIMIT_MS = 60_000;
/** The worker's own error when its wasm can't be fetched or compiled. */
const WASM_FAILURE = /Aborted\(|WebAssembly/;

const BrowserWorker = globalThis.Worker;
let running: Promise<Worker> | undefined;
let reportFailure = () => {};

/** On a cross-origin isolated site Expo passes a blob URL, and revokes it at once. */
async function lastingUrl(url: string): Promise<string> {
  return url.startsWith('blob:') ? URL.createObjectURL(await (await fetch(url)).blob()) : url;
}

/** The part of a Worker that expo-sqlite uses. A message starts a real one if none is running. */
class RestartableWorker extends EventTarget {
  private readonly url: Promise<string>;

  constructor(url: URL | string) {
    super();
    this.url = lastingUrl(String(url));
  }

  postMessage(message: unknown): void {
    running ??= this.start();
    void running.then((worker) => worker.postMessage(message));
  }

  private async start(): Promise<Worker> {
    const worker = new BrowserWorker(await this.url);
    worker.onmessage = ({ data }) => this.dispatchEvent(new MessageEvent('message', { data }));
    worker.onerror = (event) => {
      event.preventDefault();
      reportFailure();
    };
    return worker;
  }
}

/** The browser releases the worker's files a moment later. */
export function stopWorker(): void {
  void running?.then((worker) => worker.terminate());
  running = undefined;
}

/** Runs an expo-sqlite call that starts its worker, and leaves the worker running only if the call succeeds. */
export async function startWorker<Result>(firstCall: () => Promise<Result>): Promise<Result | 'notLoaded'> {
  const failure = new Promise<'failed'>((resolve) => (reportFailure = () => resolve('failed')));
  Object.assign(globalThis, { Worker: RestartableWorker });
  try {
    const result = await withTimeLimit(Promise.race([firstCall(), failure]), LOAD_LIMIT_MS);
    if (result !== 'failed' && result !== 'timedOut') return result;
    stopWorker();
    return 'notLoaded';
  } catch (error) {
    stopWorker();
    if (WASM_FAILURE.test(String(error))) return 'notLoaded';
    throw error;
  } finally {
    globalThis.Worker = BrowserWorker;
  }
}
