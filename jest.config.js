const { createNodeProject, createPlatformProject } = require('./test/jestProjects');

module.exports = {
  // With a cold cache, the first test of a file also compiles the app.
  testTimeout: 300_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject(['**/*.test.ts']),
    createPlatformProject('ios', ['**/*.test.tsx']),
    createPlatformProject('android', ['**/*.test.tsx']),
  ],
};
