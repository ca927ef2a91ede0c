module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/browser'],
  testEnvironment: 'node',
  globalSetup: '<rootDir>/test/browser/support/start_server.mjs',
  globalTeardown: '<rootDir>/test/browser/support/stop_server.mjs',
  // Functions given to page.evaluate run in Chromium, without Babel's helpers.
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  maxWorkers: '50%',
  testTimeout: 120000,
};
