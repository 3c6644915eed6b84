async function listCacheKeys({ storage }) {
  return (await storage.getAllKeys()).filter((key) => /^(cache|ownLeads)\//.test(key));
}

/** Returns true once the stored cache contains `text`, so that a restart will restore it. */
export async function isCached(device, text) {
  const entries = await device.storage.multiGet(await listCacheKeys(device));
  return entries.some(([, json]) => json?.includes(text));
}

export async function deleteStoredCache(device) {
  await device.storage.multiRemove(await listCacheKeys(device));
}
