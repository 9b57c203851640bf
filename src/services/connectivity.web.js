// netinfo's browser build ignores the 'online' and 'offline' events wherever navigator.connection exists.
export const watchConnection = (listener) => {
  const stopper = new AbortController();
  const tell = () => listener({ online: navigator.onLine, wifi: navigator.connection?.type !== 'cellular' });
  window.addEventListener('online', tell, { signal: stopper.signal });
  window.addEventListener('offline', tell, { signal: stopper.signal });
  navigator.connection?.addEventListener('change', tell, { signal: stopper.signal });
  tell();
  return () => stopper.abort();
};
