module.exports = {
  dependencies: {
    // Its Android module is unfinished template code. modules/wear-link serves Android.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
