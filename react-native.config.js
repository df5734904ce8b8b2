const { existsSync } = require('node:fs');
const path = require('node:path');

const hasFile = relativePath => existsSync(path.join(__dirname, relativePath));

// Firebase cannot be built without its configuration file. `null` leaves it out of autolinking.
const firebase = {
  platforms: {
    ...(!hasFile('android/app/google-services.json') && { android: null }),
    ...(!hasFile('ios/GoogleService-Info.plist') && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
