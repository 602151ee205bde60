import {engines} from '../support/postgres';
import {asAdmin, redeem, start, stockOf, tally, times, unlock, verdict} from '../support/redeeming';
import {photoStatuses, post, setHidden, storedPhoto} from '../support/reviews';
import {testServer} from '../support/server';

describe.each(engines)('deleting an account on %s', engine => {
    const server = testServer({engine});

    it('leaves one admin when all of them leave at once', async () => {
        const admins = await times(6, () => server.newAdmin());
        const replies = await Promise.all(admins.map(admin => admin.try('deleteMe')));
        expect(tally(replies.map(verdict))).toEqual({ok: 5, last_admin: 1});
        expect(await server.rows("SELECT id FROM member WHERE role = 'admin'")).toHaveLength(1);
    });

    it('ends access at once, and frees the e-mail', async () => {
        const diner = await server.member();
        const replies = await times(3, () => diner.try('deleteMe'));
        expect(tally(replies.map(verdict))).toEqual({ok: 1, unauthorized: 2});
        expect(await diner.refusal('me')).toBe('unauthorized');
        expect((await server.member({email: diner.member.email})).member.id).not.toBe(diner.member.id);
    });

    it("returns held stock, keeps the campaign's count and leaves cards used", async () => {
        const [restaurant, diner, other] = [await server.restaurant(), await server.member(), await server.member()];
        const offers = await times(3, () => server.offer(restaurant, {stockRemaining: 5}));
        const [code] = await server.cards();
        await server.campaign();
        await diner.call('activateCard', {body: {code}});
        await unlock(diner, offers[0]);
        await start(diner, await unlock(diner, offers[1]));
        await redeem(diner, offers[2]);

        await diner.call('deleteMe');
        expect(await Promise.all(offers.map(offer => stockOf(server, offer)))).toEqual([5, 5, 4]);
        expect((await other.call('campaign')).campaign.mealsCount).toBe(1);
        expect(await other.refusal('activateCard', {body: {code}})).toBe('card_used');
        expect(await server.rows('SELECT id FROM redemption WHERE "memberId" = $1', [diner.member.id])).toEqual([]);
    });

    it('takes their reviews, photos, reports and blocks along, at open and closed restaurants', async () => {
        const [diner, other] = await times(2, () => server.member());
        const restaurants = await times(3, () => server.restaurant());
        const photoUrls = await times(2, () => storedPhoto(server, diner));
        const [lasting] = await Promise.all(restaurants.map(restaurant => post(other, restaurant, {stars: 2})));
        await post(diner, restaurants[0], {isFoodNote: true, photoUrls: [photoUrls[0]]});
        await setHidden(server, await post(diner, restaurants[1], {stars: 2}), true);
        await post(diner, restaurants[2]);
        await asAdmin(server, 'closeRestaurant', {id: restaurants[2].id});
        await diner.call('reportReview', {id: lasting.id, body: {reason: 'spam'}});
        await other.call('block', {id: diner.member.id});

        await diner.call('deleteMe');
        for (const {id} of restaurants) {
            const left = {ratingAvg: 2, ratingCount: 1, reviews: [{memberId: other.member.id}]};
            expect(await server.guest.call('restaurant', {id})).toMatchObject(left);
        }
        expect(await photoStatuses(await server.admin(), photoUrls)).toEqual([404, 404]);
        expect((await other.call('myBlocks')).items).toEqual([]);
        expect((await asAdmin(server, 'reviewQueue')).items.map(item => item.openReports)).toEqual([0, 0, 0]);
    });
});
