import {DateTime, FixedOffsetZone} from 'luxon';

/** Taiwan has kept UTC+8 all year since 1980, so a fixed offset is exact and needs no Intl. */
export const taipeiZone = FixedOffsetZone.instance(8 * 60);

/** The Taipei day (YYYY-MM-DD) that holds an instant. */
export function taipeiDay(instant: Date | number): string {
    return new Date(Number(instant) + taipeiZone.offset(0) * 60_000).toISOString().slice(0, 10);
}

/** The first instant after a Taipei day. */
export function endOfTaipeiDay(day: string): Date {
    return DateTime.fromISO(day, {zone: taipeiZone}).plus({days: 1}).toJSDate();
}

export function addDays(day: string, days: number): string {
    return taipeiDay(DateTime.fromISO(day, {zone: taipeiZone}).plus({days}).toMillis());
}

export function isRealDay(text: string): boolean {
    return /^[1-9]\d{3}-\d{2}-\d{2}$/.test(text) && DateTime.fromISO(text, {zone: taipeiZone}).isValid;
}
