import {request as httpRequest} from 'node:http';

import {addDays, errorReply, routes, routeUrl, taipeiDay} from '@restaurant-discount/contract';
import * as v from 'valibot';

/** One HTTP exchange. It uses node:http, because the app's tests replace the global fetch. */
export function exchange(url, {method = 'GET', headers = {}, body = undefined} = {}) {
    return new Promise((resolve, reject) => {
        const length = body === undefined ? {} : {'content-length': Buffer.byteLength(body)};
        const request = httpRequest(url, {method, headers: {...length, ...headers}, agent: false}, response => {
            const chunks = [];
            response.on('data', chunk => chunks.push(chunk)).on('error', reject);
            response.on('end', () => {
                const bytes = Buffer.concat(chunks);
                const isJson = /json/.test(response.headers['content-type']) && !response.headers['content-encoding'];
                const parsed = isJson && bytes.length > 0 ? JSON.parse(bytes.toString()) : undefined;
                resolve({status: response.statusCode, headers: response.headers, bytes, body: parsed});
            });
        });
        request.on('error', reject).end(body);
    });
}

/** Fails when a reply breaks the contract, or holds any field that the contract does not name. */
function checkReply(route, {status, body}) {
    const schema = status >= 400 ? errorReply : route.reply;
    if (schema && body !== undefined) {
        const parsed = v.safeParse(schema, body);
        expect(parsed.issues?.map(issue => `${route.path} ${v.getDotPath(issue)}: ${issue.message}`)).toBeUndefined();
        expect(body).toEqual(parsed.output);
    }
}

export const password = 'correct horse';
export const storePin = '0042';

let accountsMade = 0;

/** A guest, or a signed-in member, calling a server over HTTP. */
export class Client {
    constructor(url, signedIn = undefined) {
        this.url = url;
        this.signedIn = signedIn;
        this.member = signedIn?.member;
    }

    /** The same sign-in, calling another instance. */
    at(url) {
        return new Client(url, this.signedIn);
    }

    /** Calls a contract route by name. An expired access token is refreshed once, as the app does. */
    async try(name, input = {}) {
        const reply = await this.once(name, input);
        if (reply.status !== 401 || !this.signedIn || routes[name].access === 'open') {
            return reply;
        }
        const refreshed = await this.once('refresh', {body: {refreshToken: this.signedIn.refreshToken}});
        if (refreshed.status !== 200) {
            return reply;
        }
        Object.assign(this.signedIn, refreshed.body);
        return this.once(name, input);
    }

    /** Calls a route that must succeed, and returns its reply's body. */
    async call(name, input = {}) {
        const {status, body} = await this.try(name, input);
        if (status >= 400) {
            throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
        }
        return body;
    }

    /** Calls a route, and returns the code of its refusal. */
    async refusal(name, input = {}) {
        return (await this.try(name, input)).body?.error?.code;
    }

    async once(name, {id, query, body, bytes, headers, idempotencyKey} = {}) {
        const route = routes[name];
        const reply = await exchange(this.url + routeUrl(route, {id}, query), {
            method: route.method,
            body: bytes ?? JSON.stringify(body),
            headers: {
                ...(body !== undefined && {'content-type': 'application/json'}),
                ...(this.signedIn && {authorization: `Bearer ${this.signedIn.accessToken}`}),
                ...(idempotencyKey && {'idempotency-key': idempotencyKey}),
                ...headers,
            },
        });
        checkReply(route, reply);
        return reply;
    }

    /** Uploads a file as the app does. */
    upload(file) {
        const head = '--edge\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n';
        return this.try('uploadPhoto', {
            bytes: Buffer.concat([Buffer.from(head), file, Buffer.from('\r\n--edge--\r\n')]),
            headers: {'content-type': 'multipart/form-data; boundary=edge'},
        });
    }
}

/** Arranges data on a server through its API. The clock, faults and admins need the stand-in's controls. */
export class World {
    constructor(url) {
        this.url = url;
        this.guest = new Client(url);
    }

    async control(name, body = {}) {
        const headers = {'content-type': 'application/json'};
        const reply = await exchange(`${this.url}/standin/${name}`, {
            method: 'POST',
            headers,
            body: JSON.stringify(body),
        });
        expect(reply.status).toBe(200);
        return reply.body;
    }

    async now() {
        return new Date((await this.guest.call('health')).serverTime);
    }

    /** Holds the clock at an instant; null lets it run again. */
    setClock(now) {
        return this.control('clock', {now});
    }

    async advanceClock(seconds) {
        return this.setClock(new Date((await this.now()).getTime() + seconds * 1000));
    }

    fault(path, fault, times = 1) {
        return this.control('faults', {path, fault, times});
    }

    async newAdmin() {
        return new Client(this.url, await this.control('admin'));
    }

    /** The admin who arranges restaurants and offers. A clock set far ahead ends their sign-in, so it is renewed. */
    async admin() {
        if (!this.arranger || (await (await this.arranger).refusal('me'))) {
            this.arranger = this.newAdmin();
        }
        return this.arranger;
    }

    async member(fields = {}) {
        const email = `diner${++accountsMade}-${process.pid}-${Date.now()}@example.com`;
        const body = {email, password, displayName: `小明${accountsMade}`, ...fields};
        return new Client(this.url, await this.guest.call('register', {body}));
    }

    async restaurant(fields = {}) {
        const body = {
            name: '阿明火鍋',
            category: 'hotpot_bbq',
            address: '臺北市大安區復興南路一段42號',
            hours: '11:00–21:00',
            pin: storePin,
            ...fields,
        };
        return (await this.admin()).call('createRestaurant', {body});
    }

    /** An offer that can be unlocked today, and for 30 days more. */
    async offer(restaurant, fields = {}) {
        const today = taipeiDay(await this.now());
        const body = {
            title: '全單九折',
            terms: '每桌限用一次。',
            kind: 'discount',
            validFrom: addDays(today, -1),
            validTo: addDays(today, 30),
            ...fields,
        };
        return (await this.admin()).call('createOffer', {id: restaurant.id, body});
    }

    async campaign(fields = {}) {
        const body = {
            title: '暖心待用餐',
            mealsGoal: 1000,
            endsAt: addDays(taipeiDay(await this.now()), 90),
            ...fields,
        };
        return (await this.admin()).call('createCampaign', {body});
    }

    async cards({count = 1, keys = 5} = {}) {
        const body = {batch: `batch ${++accountsMade} ${Date.now()}`, count, keys};
        return (await (await this.admin()).call('createCards', {body})).codes;
    }
}
