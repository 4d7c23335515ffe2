const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // rules/ lies outside this package, and Babel's helpers inside it.
  modulePaths: ['<rootDir>/node_modules'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
});

// With an empty cache, a file's first test also compiles much of React Native.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
