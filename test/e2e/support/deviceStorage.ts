import type { Page } from '@playwright/test';

/** Stores `items` in the app's IndexedDB store, and resolves to all of its keys. */
function runTransaction(page: Page, items: Record<string, string>): Promise<string[]> {
  return page.evaluate(
    (newItems) =>
      new Promise((resolve) => {
        indexedDB.open('sampan').onsuccess = ({ target: { result: database } }) => {
          const transaction = database.transaction('keyValue', 'readwrite');
          const store = transaction.objectStore('keyValue');
          for (const [key, value] of Object.entries(newItems)) store.put(value, key);
          const keysRequest = store.getAllKeys();
          transaction.oncomplete = () => resolve(keysRequest.result);
          database.close();
        };
      }),
    items,
  );
}

export async function listStoredKeys(page: Page, prefix: string): Promise<string[]> {
  return (await runTransaction(page, {})).filter((key) => key.startsWith(prefix));
}

/** Stores one pending edit per payload for the app's next launch. Resolves to the edits' ids. */
export async function storePendingEdits(page: Page, account, payloads): Promise<string[]> {
  const editIds = payloads.map((_, index) => `edit-${index}`);
  const entries = payloads.map((payload, index) => {
    const edit = { id: editIds[index], actorId: account.id, createdAt: Date.now(), payload };
    const entry = { formatVersion: 1, sequence: index + 1, edit, label: '', notSavedReason: null };
    return [`user/${account.id}/queue/${edit.id}`, JSON.stringify(entry)];
  });
  await runTransaction(page, Object.fromEntries(entries));
  return editIds;
}
