import { AsyncLocalStorage, AsyncResource } from 'node:async_hooks';

const storage = new AsyncLocalStorage<Map<string, unknown>>();

/**
 * The namespace for `Sequelize.useCLS`, on Node's AsyncLocalStorage. With it every query inside
 * `runInTransaction` joins that transaction; a query on a second connection could deadlock the pool.
 */
export const transactionNamespace = {
  run: (callback: () => void): void => storage.run(new Map(), callback),
  bind: (callback: () => void): (() => void) => AsyncResource.bind(callback),
  get: (key: string): unknown => storage.getStore()?.get(key),
  set: (key: string, value: unknown): void => {
    storage.getStore()?.set(key, value);
  },
};
