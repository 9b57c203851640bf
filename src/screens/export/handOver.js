import { Platform } from 'react-native';

/** The button that hands files over: a browser saves them, a phone shares them. */
export const HAND_OVER = Platform.OS === 'web'
  ? { icon: 'download', label: 'export.download' }
  : { icon: 'share-variant', label: 'export.share' };

/** Where decimals take a comma, spreadsheets part cells with semicolons. */
export const delimiterFor = ({ number }) => (number(0.5).includes(',') ? ';' : ',');
