const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // The tests run the code as Metro builds it, through the React Compiler.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  // rules/ lies outside this package, and Babel's helpers inside it.
  modulePaths: ['<rootDir>/node_modules'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
});

// With an empty cache, a file's first test also compiles much of React Native.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
