// Bundles the server and the contract into one file. Run-time dependencies stay in node_modules.
const path = require('node:path');

const {buildSync} = require('esbuild');

const {dependencies} = require('../package.json');

const root = path.join(__dirname, '..');

function buildServer(outfile = path.join(root, 'dist/cli.js')) {
    buildSync({
        absWorkingDir: root,
        entryPoints: ['server/src/cli.ts'],
        outfile,
        bundle: true,
        platform: 'node',
        target: 'node20',
        charset: 'utf8',
        // TypeORM knows entities and migrations by their class names.
        keepNames: true,
        external: Object.keys(dependencies),
        banner: {js: '#!/usr/bin/env node'},
        logLevel: 'warning',
    });
    return outfile;
}

module.exports = {buildServer};

if (require.main === module) {
    buildServer();
}
