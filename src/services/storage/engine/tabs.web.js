export const createLock = (name) => (task) => navigator.locks.request(`farmtrace-${name}`, task);

export const joinTabs = (onNews) => {
  const channel = new BroadcastChannel('farmtrace-records');
  channel.onmessage = ({ data }) => onNews(data);
  return { tell: (news) => channel.postMessage(news) };
};
