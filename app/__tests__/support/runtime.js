const JestRuntime = require('jest-runtime').default;

/**
 * Gives tests `forgetModules(pattern)`, so that a relaunch runs the app's own modules afresh. `jest.resetModules`
 * would also reload React and React Native, which takes seconds and cuts the testing library off from them.
 */
module.exports = class Runtime extends JestRuntime {
    constructor(config, environment, ...rest) {
        super(config, environment, ...rest);
        environment.global.forgetModules = pattern =>
            [...this._moduleRegistry.keys()]
                .filter(file => pattern.test(file))
                .forEach(file => this._moduleRegistry.delete(file));
    }
};
