module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    // A browser has no UI thread, so it needs no second copy of each worklet's code.
    plugins: [
      [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: isWeb, substituteWebPlatformChecks: isWeb },
      ],
    ],
  };
};
