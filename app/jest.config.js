const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  modulePaths: ['<rootDir>/node_modules'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
