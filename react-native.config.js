module.exports = {
  dependencies: {
    // Its iOS module drops bytes. modules/accessory-link serves iOS.
    'react-native-bluetooth-classic': { platforms: { ios: null } },
    // Its Android module is unfinished template code. modules/wear-link serves Android.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
