// Installs the package outside the checkout, from `npm pack` and from git's HEAD, and runs it: npm run check:package
import assert from 'node:assert/strict';
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

import {name} from '../package.json';

const root = path.join(__dirname, '..');
const scratch = mkdtempSync(path.join(tmpdir(), 'check-package-'));

const belongs = /^(package\.json|README\.md|dist\/\w+\.js|dist\/preview\/.+\.(html|js|css|json|png|ico|ttf))$/;
const phonePackage = /node_modules\/(@?react|@?expo(\/|-|$)|@?metro|hermes)/;
const servingWithinMs = 5 * 60_000;

function npm(cwd: string, ...args: string[]): void {
    execFileSync('npm', [...args, '--loglevel=warn'], {cwd, stdio: ['ignore', 'ignore', 'inherit']});
}

const sources: Record<string, () => string> = {
    tarball() {
        npm(root, 'pack', '--pack-destination', scratch);
        return path.join(
            scratch,
            readdirSync(scratch).find(file => file.endsWith('.tgz'))!,
        );
    },
    git: () => `git+${pathToFileURL(root)}`,
};

function checkContents(project: string): string {
    const installed = path.join(project, 'node_modules', name);
    const files = readdirSync(installed, {recursive: true, withFileTypes: true})
        .filter(entry => entry.isFile())
        .map(entry => path.relative(installed, path.join(entry.parentPath, entry.name)))
        .filter(file => !file.startsWith('node_modules/'));
    const strays = files.filter(file => !belongs.test(file));
    assert.deepEqual(strays, [], `The package holds stray files: ${strays.join(', ')}`);

    const packages = Object.keys(JSON.parse(readFileSync(path.join(project, 'package-lock.json'), 'utf8')).packages);
    const forPhones = packages.filter(place => phonePackage.test(place));
    assert.deepEqual(forPhones, [], `The phone app's packages were installed: ${forPhones.join(', ')}`);
    return `${files.length} files, none stray, and no React Native`;
}

async function get(address: string, route: string): Promise<Response> {
    const response = await fetch(new URL(route, address));
    assert.equal(response.status, 200, `${route} answered ${response.status}`);
    return response;
}

/** Runs an installed command that serves, checks its preview, and returns how many restaurants it lists. */
async function serve(project: string, command: string): Promise<number> {
    const server = spawn(path.join(project, 'node_modules/.bin', name), [command, '--port', '0'], {
        cwd: project,
        env: {PATH: process.env.PATH},
        timeout: servingWithinMs,
    });
    const closed = once(server, 'close');
    let output = '';
    try {
        const address = await new Promise<string>((resolve, reject) => {
            for (const stream of [server.stdout, server.stderr]) {
                stream.setEncoding('utf8').on('data', (text: string) => {
                    output += text;
                    const found = /(?:Open|serving at) +(http\S+)\n/.exec(output)?.[1];
                    return found && resolve(found);
                });
            }
            closed.then(() => reject(new Error(`${command} ended:\n${output}`)), reject);
        });
        const page = await (await get(address, '/')).text();
        const links = [...page.matchAll(/(?:src|href)="(\/[^"]+)"/g)].map(([, link]) => link!);
        assert(
            links.some(link => link.endsWith('.js')),
            "The preview's page loads no script",
        );
        await Promise.all(links.map(async link => (await get(address, link)).arrayBuffer()));
        const {items} = (await (await get(address, '/restaurants')).json()) as {items: unknown[]};

        server.kill('SIGTERM');
        assert.equal((await closed)[0], 0, `${command} did not stop cleanly:\n${output}`);
        return items.length;
    } finally {
        server.kill('SIGKILL');
    }
}

async function check(source: string): Promise<void> {
    assert(Object.hasOwn(sources, source), `Choose from ${Object.keys(sources).join(', ')}.`);
    const project = path.join(scratch, source);
    mkdirSync(project);
    writeFileSync(path.join(project, 'package.json'), '{"private": true}');
    npm(project, 'install', '--no-audit', '--no-fund', sources[source]!());

    const contents = checkContents(project);
    assert.equal(await serve(project, 'serve'), 0, 'serve began with restaurants');
    assert((await serve(project, 'demo')) > 0, 'demo has no restaurants');
    console.log(`ok    ${source}: ${contents}; serve and demo answer, with the preview`);
}

async function main(chosen: string[]): Promise<void> {
    for (const source of chosen.length > 0 ? chosen : Object.keys(sources)) {
        await check(source).catch((error: Error) => {
            console.log(`FAIL  ${source}: ${error.message}`);
            process.exitCode = 1;
        });
    }
    rmSync(scratch, {recursive: true, force: true});
}

void main(process.argv.slice(2));
