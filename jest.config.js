const onNode = require('./scripts/jestOnNode');

module.exports = {
    // Each worker may run a database and a server beside it.
    maxWorkers: '50%',
    workerIdleMemoryLimit: '2GB',
    testTimeout: 60_000,
    projects: [onNode('contract'), onNode('server'), '<rootDir>/app'],
};
