const { createNodeProject, createPlatformProject } = require('./test/jestProjects');

module.exports = {
  // With a cold cache, the first test of a file also compiles the app.
  testTimeout: 300_000,
  maxWorkers: '100%',
  // A screen test file adds hundreds of MB to its worker's heap. On a busy machine, such a worker
  // can take more than 500 ms to exit, and Jest then reports "failed to exit gracefully".
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject(['**/*.test.ts']),
    createPlatformProject('ios', ['**/*.test.tsx']),
    createPlatformProject('android', ['**/*.test.tsx']),
  ],
};
