// Android's foreground service as notifee runs it: one at a time, checked by notifee's own validator.
const mockService = { notification: null, runner: null, refusal: null };

jest.mock('@notifee/react-native', () => {
  const validate = jest.requireActual('@notifee/react-native/dist/validators/validateAndroidNotification').default;
  return {
    __esModule: true,
    ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
    default: {
      registerForegroundService: (runner) => {
        mockService.runner = runner;
      },
      onBackgroundEvent: () => {},
      requestPermission: async () => ({ authorizationStatus: 1 }),
      createChannel: async ({ id }) => id,
      displayNotification: async (notification) => {
        validate(notification.android);
        if (mockService.refusal) throw mockService.refusal;
        if (!mockService.notification) mockService.runner(notification);
        mockService.notification = notification;
      },
      stopForegroundService: async () => {
        mockService.notification = null;
      },
    },
  };
});

export const foregroundService = {
  /** The notification that is up, or null. Only Android has one: set Platform.OS first. */
  notification: () => mockService.notification,
  refuse: (error) => {
    mockService.refusal = error;
  },
  reset: () => Object.assign(mockService, { notification: null, refusal: null }),
};
