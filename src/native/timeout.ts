export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The native call did not settle within ${timeoutMs} ms`);
  }
}

/** Rejects with a `TimeoutError` when `promise` does not settle within `timeoutMs`. */
export function applyTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
