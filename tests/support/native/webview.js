// A blank map: it reports that it is ready and keeps what the app sends to its page.
const mockPages = [];

jest.mock('react-native-webview', () => {
  const React = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');

  const WebView = ({ ref, ...props }) => {
    const [page] = React.useState({ received: [] });
    page.props = props;
    React.useImperativeHandle(ref, () => ({
      postMessage: (text) => page.received.push(JSON.parse(text)),
    }), [page]);
    React.useEffect(() => {
      mockPages.push(page);
      page.props.onMessage({ nativeEvent: { data: '{"type":"ready"}' } });
      return () => {
        mockPages.splice(mockPages.indexOf(page), 1);
      };
    }, [page]);
    return React.createElement(View, { accessibilityLabel: props.accessibilityLabel });
  };
  return { WebView };
});

/** The map that was opened last. Call `tell` inside act(). */
export const mapPage = {
  props: () => mockPages.at(-1).props,
  received: (type) => mockPages.at(-1).received.filter((message) => message.type === type),
  tell: (message) => mapPage.props().onMessage({ nativeEvent: { data: JSON.stringify(message) } }),
};
