// A phone runs one copy of the app. The browser's twin of this file deals with other tabs.

/** Returns a function that runs the tasks given to it one after another. */
export const createLock = () => {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
};

export const joinTabs = () => ({ tell() {} });
