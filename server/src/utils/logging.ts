import type {FastifyServerOptions} from 'fastify';

import type {Settings} from './settings';

export interface LogStream {
    write(line: string): void;
}

/** JSON lines, by allow-list: no header, query, body or statement parameter is ever written. */
export function loggerOptions(settings: Settings, stream?: LogStream): FastifyServerOptions['logger'] {
    return {
        level: settings.logLevel,
        stream,
        serializers: {
            err: error => ({type: error.name, code: error.code, message: error.message, stack: error.stack ?? ''}),
            req: request => ({method: request.method, url: request.routeOptions?.url}),
        },
    };
}
