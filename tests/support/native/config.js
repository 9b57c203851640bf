import { NativeModules } from 'react-native';

/** The settings of the build. */
export const buildConfig = { SERVER_URL: '' };

NativeModules.RNCConfigModule = { getConfig: () => ({ config: buildConfig }) };
