import Toast from 'react-native-toast-message';

/** A passing message. `tone` is 'ok', 'info', 'warning' or 'error'. */
export const showToast = (message, tone = 'ok') => Toast.show({
  type: 'notice', text1: message, props: { tone }, visibilityTime: tone === 'ok' ? 2000 : 6000,
});
