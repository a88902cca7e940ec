module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the Paper components that we do not use out of a release.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
