const phonePreset = require('@react-native/jest-preset');

const esmPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@scure',
  '@zip\\.js',
  'fast-png',
  'iobuffer',
  'hucre',
  'iconv-lite',
  'lucide-react-native',
  'standard-navigation',
  'pdfkit',
  'fontkit',
  'linebreak',
  'png-js',
  'restructure',
  'unicode-[a-z]+',
  'dfa',
  'brotli',
];

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/cli', '<rootDir>/scripts'],
  testEnvironment: '<rootDir>/jest/environment.js',
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
    '\\.png$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')})/)`],
  moduleNameMapper: { '^@sqlite.org/sqlite-wasm$': '<rootDir>/jest/sqlite.js' },
};

/** Component tests (.test.tsx) and phone adapters run once as each phone. */
const phone = (platform) => ({
  ...phonePreset,
  ...shared,
  displayName: platform,
  haste: { ...phonePreset.haste, defaultPlatform: platform },
  moduleNameMapper: { ...phonePreset.moduleNameMapper, ...shared.moduleNameMapper },
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  setupFilesAfterEnv: ['<rootDir>/jest/phoneSetup.js'],
  testMatch: ['**/*.test.tsx', '**/platform/phone/**/*.test.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      // The portable builds of libraries, as phones load them.
      testEnvironmentOptions: { customExportConditions: ['require'] },
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/platform/phone/'],
    },
    phone('ios'),
    phone('android'),
  ],
};
