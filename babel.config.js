module.exports = {
  presets: [
    [
      'babel-preset-expo',
      // Expo's CLI selects this profile by itself. `react-native bundle` does not.
      {native: {unstable_transformProfile: 'hermes-stable'}},
    ],
  ],
};
