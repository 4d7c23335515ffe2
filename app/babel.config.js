const REACT_COMPILER = {
  // Its code is half as large again, which pays only where ordering and editing redraw often.
  sources: (file) => !/node_modules|screens.(auth|settings|trips|wallet)/.test(file),
  // Else it reads `order.id` while rendering, for a handler that runs only when there is an order.
  environment: { enableTreatFunctionDepsAsConditional: true },
};

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [
      [
        'babel-preset-expo',
        { worklets: false, reanimated: false, 'react-compiler': REACT_COMPILER },
      ],
    ],
    // A browser has no UI thread, so it needs no second copy of each worklet's code.
    plugins: [
      [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: isWeb, substituteWebPlatformChecks: isWeb },
      ],
    ],
  };
};
