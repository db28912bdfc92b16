import type { FileStore } from '../../src/platform/AppStorage';

const STORE_NAME = 'files';

/** Files that survive a reload, so that a reload of the preview is a relaunch of the app. */
export async function openIndexedDbFileStore(databaseName: string): Promise<FileStore> {
  const database = await new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

  /** Resolves when the transaction has committed, which is later than the request's success. */
  function runRequest<Result>(
    mode: IDBTransactionMode,
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, mode);
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    listFileNames: async () =>
      (await runRequest('readonly', (store) => store.getAllKeys())).map(String),
    readFile: (fileName) => runRequest<Uint8Array>('readonly', (store) => store.get(fileName)),
    // A view is stored with its whole buffer, so store a copy.
    writeFile: async (fileName, bytes) =>
      void (await runRequest('readwrite', (store) => store.put(bytes.slice(), fileName))),
    deleteFile: (fileName) => runRequest('readwrite', (store) => store.delete(fileName)),
  };
}
