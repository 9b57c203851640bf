import Config from 'react-native-config';

export const defaultServer = () => Config.SERVER_URL;

export const canChooseServer = true;
