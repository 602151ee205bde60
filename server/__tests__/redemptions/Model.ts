import {taipeiDay} from '@restaurant-discount/contract';

const minute = 60_000;

/** The rules of unlock and use, in the plainest form: it stores each timeout and expiry as time passes. */
export class Model {
    redemptions = [];
    closed = new Set();
    misses = new Map();
    usedCards = new Set();
    meals = 0;

    constructor(now, memberIds, offers) {
        this.now = now;
        this.keys = Object.fromEntries(memberIds.map(id => [id, 3]));
        this.offers = offers.map(offer => ({...offer}));
    }

    get today() {
        return taipeiDay(this.now);
    }

    held(matches) {
        return this.redemptions.filter(each => ['unlocked', 'in_use'].includes(each.state) && matches(each));
    }

    missesOf({member, offer}) {
        const run = this.misses.get(`${member} ${offer.restaurantId}`);
        return run && this.now < run.until ? run.count : 0;
    }

    wait(seconds) {
        this.now += seconds * 1000;
        for (const each of this.held(() => true)) {
            if (each.state === 'unlocked' || this.now >= each.startedAt + 10 * minute) {
                each.state = this.today > each.offer.validTo ? 'expired' : 'unlocked';
            }
        }
    }

    unlock(member, offer) {
        if (this.closed.has(offer.restaurantId) || !offer.active || this.today > offer.validTo) {
            return 'unavailable';
        }
        if (this.held(each => each.member === member && each.offer === offer).length > 0) {
            return 'already_held';
        }
        if (offer.stockRemaining === 0) {
            return 'no_stock';
        }
        if (this.keys[member] < offer.keyCost) {
            return 'no_keys';
        }
        this.keys[member] -= offer.keyCost;
        offer.stockRemaining--;
        this.redemptions.push({member, offer, state: 'unlocked'});
        return 'ok';
    }

    start(redemption) {
        if (this.held(each => each === redemption).length === 0) {
            return 'not_usable';
        }
        if (this.missesOf(redemption) === 5) {
            return 'locked';
        }
        if (redemption.state === 'unlocked') {
            Object.assign(redemption, {state: 'in_use', startedAt: this.now});
        }
        return 'ok';
    }

    pin(redemption, right) {
        const {member, offer, state} = redemption;
        if (state === 'used') {
            return 'used';
        }
        if (this.missesOf(redemption) === 5) {
            return 'locked';
        }
        if (state !== 'in_use') {
            return 'not_in_use';
        }
        const count = right ? 0 : this.missesOf(redemption) + 1;
        this.misses.set(`${member} ${offer.restaurantId}`, {count, until: this.now + (count < 5 ? 1440 : 15) * minute});
        if (right) {
            redemption.state = 'used';
            this.meals++;
            return 'used';
        }
        if (count < 5) {
            return 'wrong';
        }
        for (const each of this.held(one => one.member === member && one.offer.restaurantId === offer.restaurantId)) {
            each.state = 'unlocked';
        }
        this.wait(0);
        return 'locked';
    }

    refund(matches) {
        const voided = this.held(matches);
        for (const each of voided) {
            each.state = 'void';
            each.offer.stockRemaining++;
            this.keys[each.member] += each.offer.keyCost;
        }
        return voided.length;
    }

    close(restaurantId) {
        this.closed.add(restaurantId);
        return this.refund(each => each.offer.restaurantId === restaurantId);
    }

    edit(offer, changes) {
        const withdrawn =
            changes.active === false || (changes.validTo !== offer.validTo && changes.validTo < this.today);
        Object.assign(offer, changes);
        return withdrawn ? this.refund(each => each.offer === offer) : 0;
    }

    activate(member, code, keys) {
        if (this.usedCards.has(code)) {
            return 'card_used';
        }
        this.usedCards.add(code);
        this.keys[member] += keys;
        return 'ok';
    }
}
