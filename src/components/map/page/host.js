// The page's only link to the app: JSON text, through a phone's WebView or a browser's frame.

export const tellApp = (message) => {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
};

export const listenToApp = (listener) => {
  const receive = ({ source, data }) => {
    if (source === null || source === window.parent) listener(JSON.parse(data));
  };
  // Android's WebView delivers to the document; iOS and browsers to the window.
  document.addEventListener('message', receive);
  window.addEventListener('message', receive);
};
