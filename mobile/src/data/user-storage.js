export const QUEUE_ITEM = 'queue';

/** Returns the name in device storage of a user's item. */
export function getStorageName(userId, itemName) {
  return `user/${userId}/${itemName}`;
}

/** Removes what other users left on the device, except unsynced edits, which await their return. */
export async function removeOtherUsersData(storage, userId) {
  const names = (await storage.listNames()).filter((name) => {
    const [scope, ownerId, itemName] = name.split('/');
    return scope === 'user' && ownerId !== userId && itemName !== QUEUE_ITEM;
  });
  await Promise.all(names.map(storage.removeItem));
}
