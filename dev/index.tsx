import '@expo/metro-runtime';

/* eslint-disable @typescript-eslint/no-require-imports -- Each module throws when it is evaluated on the other platform. */
if (process.env.EXPO_OS === 'web') require('./browser/main');
else require('./phone/main');
