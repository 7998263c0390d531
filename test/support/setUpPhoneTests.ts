import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true, timeZone: 'Europe/Berlin' }],
}));

// FlashList measures native views; FlatList takes the same props and renders without a layout.
jest.mock('@shopify/flash-list', () => ({
  FlashList: (props) =>
    require('react').createElement(require('react-native').FlatList, {
      ...props,
      initialNumToRender: 50,
      maintainVisibleContentPosition: undefined,
    }),
}));
