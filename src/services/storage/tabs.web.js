export const createLock = (name) => (task) => navigator.locks.request(`farmtrace-${name}`, task);

export const joinTabs = (onNews) => {
  const channel = new BroadcastChannel('farmtrace-records');
  channel.onmessage = ({ data }) => onNews(data);
  return { tell: (news) => channel.postMessage(news) };
};

/** Otherwise a browser may clear the records when the disk runs low. */
export const askToKeepData = () => {
  navigator.storage?.persist?.().catch(() => {});
};
