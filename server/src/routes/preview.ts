import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/** Serves the browser preview. It is the only page, so the headers that guard a page are sent with it alone. */
export async function servePreview(scope: FastifyInstance, {folder}: {folder: string}): Promise<void> {
    await scope.register(helmet, {
        contentSecurityPolicy: {
            directives: {
                imgSrc: ["'self'", 'https:', 'data:', 'blob:'],
                connectSrc: ["'self'", 'data:', 'blob:'],
                upgradeInsecureRequests: null,
            },
        },
    });
    await scope.register(staticFiles, {root: folder});
}
