const onNode = require('../scripts/jestOnNode');

// One browser and one stand-in at a time.
module.exports = {...onNode('e2e'), maxWorkers: 1, testTimeout: 300_000};
