const DATABASE_NAME = 'steplight-files';
const STORE_NAME = 'files';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Blobs by path in IndexedDB, so that files survive a reload of the preview. */
export class BlobDatabase {
  private constructor(private readonly database: IDBDatabase) {}

  static async open(): Promise<BlobDatabase> {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, {keyPath: 'path'});
    return new BlobDatabase(await waitForRequest(request));
  }

  getAllBlobs(): Promise<{path: string; blob: Blob}[]> {
    return waitForRequest(
      this.database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
    );
  }

  putBlob(path: string, blob: Blob): Promise<void> {
    return this.runTransaction(store => store.put({path, blob}));
  }

  deleteBlob(path: string): Promise<void> {
    return this.runTransaction(store => store.delete(path));
  }

  private runTransaction(
    write: (store: IDBObjectStore) => void,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      const transaction = this.database.transaction(STORE_NAME, 'readwrite');
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
      write(transaction.objectStore(STORE_NAME));
    });
  }
}
