import { wrap, type Remote } from 'comlink';
import { NoSpaceError } from '../../core/outcome';

export type Call<Api> = <Result>(use: (api: Remote<Api>) => Promise<Result>) => Promise<Result>;

export function rethrowNoSpace(error: Error): never {
  throw error.name === 'QuotaExceededError' ? new NoSpaceError(error.message) : error;
}

/** Starts a worker at its first call. If it fails, calls reject, and the next one starts afresh. */
export function lazyWorker<Api>(start: () => Worker): Call<Api> {
  let api: Remote<Api> | undefined;
  const waiting = new Set<(error: Error) => void>();

  function connect(): Remote<Api> {
    const worker = start();
    worker.addEventListener('error', () => {
      worker.terminate();
      api = undefined;
      for (const reject of waiting) reject(new Error('The worker stopped.'));
      waiting.clear();
    });
    return wrap<Api>(worker);
  }

  return (use) =>
    new Promise((resolve, reject) => {
      waiting.add(reject);
      use((api ??= connect()))
        .catch(rethrowNoSpace)
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    });
}
