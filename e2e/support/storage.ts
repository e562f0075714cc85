import { expect, type Page } from '@playwright/test';

/** Waits until the preview has saved a SQLite file that contains `text` to IndexedDB. */
export async function waitForStoredText(page: Page, text: string) {
  await expect.poll(() => page.evaluate(isTextStored, text), `SQLite contains ${text}`).toBe(true);
}

/** Runs in the page, and reads the default store of idb-keyval. */
async function isTextStored(text: string) {
  function getResult<Result>(request: IDBRequest<Result>) {
    return new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
  }
  const database = await getResult(indexedDB.open('keyval-store'));
  const values = await getResult(database.transaction('keyval').objectStore('keyval').getAll());
  database.close();
  return values.some(
    (value) => ArrayBuffer.isView(value) && new TextDecoder().decode(value).includes(text)
  );
}
