import {
  useImperativeHandle, useMemo, useRef, useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../themes/theme';

// An address outside this list would be handed to the phone's browser, so all are let through to be refused.
const EVERY_ORIGIN = ['*'];
const isOwnPage = ({ url }) => url === 'about:blank';

const MapFrame = ({
  ref, html, label, onMessage,
}) => {
  const webView = useRef(null);
  const source = useMemo(() => ({ html }), [html]);
  // A phone short of memory ends the WebView's process, and that WebView cannot be used again.
  const [life, setLife] = useState(0);
  const restart = () => setLife((count) => count + 1);

  useImperativeHandle(ref, () => ({ post: (text) => webView.current?.postMessage(text) }), []);

  return (
    <WebView
      key={life}
      ref={webView}
      source={source}
      accessibilityLabel={label}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={restart}
      onContentProcessDidTerminate={restart}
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
