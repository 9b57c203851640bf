import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../themes/theme';

// An address outside this list would be handed to the phone's browser, so all are let through to be refused.
const EVERY_ORIGIN = ['*'];
const isOwnPage = ({ url }) => url === 'about:blank';

/** A phone short of memory ends the WebView's process. After `onGone` this frame cannot be used again. */
const MapFrame = ({
  ref, html, label, onMessage, onGone,
}) => {
  const webView = useRef(null);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(ref, () => ({ post: (text) => webView.current?.postMessage(text) }), []);

  return (
    <WebView
      ref={webView}
      source={source}
      accessibilityLabel={label}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={onGone}
      onContentProcessDidTerminate={onGone}
      setBuiltInZoomControls={false}
      textZoom={100}
      overScrollMode="never"
      scrollEnabled={false}
      style={styles.frame}
    />
  );
};

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.pressed },
});

export default MapFrame;
