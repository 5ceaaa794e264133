const { createNodeProject, createPlatformProject } = require('./test/jestProjects');

// Tests assert local times. Berlin has daylight saving time, which the schedule tests need.
process.env.TZ = 'Europe/Berlin';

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
