const compilerOptions = {
  module: 'esnext',
  moduleResolution: 'bundler',
  target: 'es2023',
  isolatedModules: true,
  esModuleInterop: true,
  experimentalDecorators: true,
  emitDecoratorMetadata: true,
};

const node = {
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  // Source names its imports as built; libphonenumber-js has real files ending in .json.js.
  moduleNameMapper: {
    '^#server/(.*)\\.js$': '<rootDir>/backend/src/$1',
    '^(\\.{1,2}/.*)(?<!\\.json)\\.js$': '$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/mobile/', '<rootDir>/.cache/'],
  transform: { '\\.ts$': ['ts-jest', { useESM: true, tsconfig: compilerOptions }] },
};

const apiTests = '<rootDir>/backend/test/**/*.api-spec.ts';

export default {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    { ...node, displayName: 'unit', testMatch: ['<rootDir>/{contract,backend}/src/**/*.spec.ts'] },
    {
      ...node,
      displayName: 'embedded',
      // Process tests run backend/dist/main.js, so they need a fresh build.
      testMatch: [apiTests, '<rootDir>/backend/test/**/*.process-spec.ts'],
      globals: { DATABASE: 'embedded' },
    },
    {
      ...node,
      displayName: 'postgres',
      // Races prove something only where there is more than one connection.
      testMatch: [apiTests, '<rootDir>/backend/test/**/{*.race,killed.process}-spec.ts'],
      globals: { DATABASE: 'postgres' },
    },
    // These start and stop a PostgreSQL and a Redis of their own, with scripts/services.js.
    { ...node, displayName: 'cluster', testMatch: ['<rootDir>/backend/test/**/*.cluster-spec.ts'] },
  ],
};
