const { availableParallelism } = require('node:os');

const ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@functions/(.*)$': '<rootDir>/functions/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

const ES_MODULE_PACKAGES = 'd3-|internmap|jose|uuid';

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    moduleNameMapper: ALIASES,
    transform: { '\\.m?[jt]sx?$': '@swc/jest' },
    transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ES_MODULE_PACKAGES}))`],
  };
}

/** Component and adapter tests end in `.test.tsx` and run once for each phone platform. */
function createPhoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.tsx'],
    moduleNameMapper: ALIASES,
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(@?react-native|@?expo|standard-navigation|lucide-react-native|gifted-charts-core|@shopify/flash-list|@?firebase|${ES_MODULE_PACKAGES}))`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

// Expected dates and times in tests are those of a device in Berlin.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  testTimeout: 120_000,
  // Jest's default leaves one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    createNodeProject('unit', ['<rootDir>/{src,dev,functions/src,test/config}/**/*.test.ts']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...createNodeProject('server', ['<rootDir>/test/{rules,functions}/**/*.test.ts']),
      setupFilesAfterEnv: ['<rootDir>/test/support/requireServerIndexes.ts'],
    },
  ],
};
