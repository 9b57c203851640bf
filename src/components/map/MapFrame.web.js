import {
  useEffectEvent, useImperativeHandle, useLayoutEffect, useRef,
} from 'react';

const FILL = {
  position: 'absolute', width: '100%', height: '100%', border: 0,
};

const MapFrame = ({
  ref, html, label, interactive, onMessage,
}) => {
  const frame = useRef(null);
  const receive = useEffectEvent(({ source, data }) => {
    if (source === frame.current?.contentWindow) onMessage(data);
  });

  useLayoutEffect(() => {
    const listener = (event) => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  // The sandbox gives the page no origin to address, and no way to the app's storage or to another page.
  useImperativeHandle(ref, () => ({ post: (text) => frame.current?.contentWindow?.postMessage(text, '*') }), []);

  return <iframe ref={frame} title={label} srcDoc={html} sandbox="allow-scripts" inert={!interactive} style={FILL} />;
};

export default MapFrame;
