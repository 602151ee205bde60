import type {Route} from '@restaurant-discount/contract';
import type * as SentrySdk from '@sentry/react-native';

import {redact} from './redaction';
import {settings} from './settings';

const callCategory = 'api';

let sentry: typeof SentrySdk | undefined;

/** The SDK's own breadcrumbs hold addresses, console lines and the labels of what was tapped, such as PIN keys. */
function isOurs(breadcrumb: SentrySdk.Breadcrumb): boolean {
    return breadcrumb.category === callCategory;
}

function withoutSecrets(event: SentrySdk.ErrorEvent): SentrySdk.ErrorEvent {
    return {
        ...event,
        user: undefined,
        request: undefined,
        extra: undefined,
        message: event.message && redact(event.message),
        breadcrumbs: event.breadcrumbs?.filter(isOurs),
        exception: event.exception && {
            values: event.exception.values?.map(error => ({...error, value: error.value && redact(error.value)})),
        },
    };
}

export function startCrashReports(): void {
    if (!settings.sentryDsn) {
        return;
    }
    // Loaded here so that an app with no DSN never pays for it.
    sentry = require('@sentry/react-native') as typeof SentrySdk;
    sentry.init({
        dsn: settings.sentryDsn,
        initialScope: {tags: {appVersion: settings.version, appBuild: settings.build}},
        sendDefaultPii: false,
        enableAutoPerformanceTracing: false,
        // A native crash is reported by the native SDKs, which never call the two filters below.
        enableNetworkBreadcrumbs: false,
        enableAutoBreadcrumbTracking: false,
        enableUserInteractionBreadcrumbs: false,
        beforeBreadcrumb: breadcrumb => (isOurs(breadcrumb) ? breadcrumb : null),
        beforeSend: withoutSecrets,
    });
}

export function reportError(error: unknown): void {
    sentry?.captureException(error);
}

/** Leaves the route's pattern and the outcome: no id, query, header or body. */
export function noteFailedCall(route: Route, outcome: string): void {
    sentry?.addBreadcrumb({
        category: callCategory,
        level: 'warning',
        message: `${route.method} ${route.path}`,
        data: {outcome},
    });
}
