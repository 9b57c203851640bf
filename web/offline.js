/** Both are wishes: a private window refuses them, and the app still works while it is open. */
export const prepareForOffline = () => Promise.allSettled([
  navigator.serviceWorker?.register('/offlineWorker.js'),
  // Or the browser may clear the farms when the disk runs low.
  navigator.storage?.persist(),
]);
