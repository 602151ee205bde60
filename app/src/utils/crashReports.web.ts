import type * as phone from './crashReports';

// The preview sends no crash reports. The browser's console and network panel show the same.
export const startCrashReports: typeof phone.startCrashReports = () => {};
export const noteFailedCall: typeof phone.noteFailedCall = () => {};
export const reportError: typeof phone.reportError = error => console.error(error);
