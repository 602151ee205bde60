import {
    type CampaignView,
    type Page,
    type Parsed,
    problem,
    type Routes,
    rowId,
    taipeiDay,
} from '@restaurant-discount/contract';

import {Campaign} from '../entities/Campaign';
import {toCampaignView} from '../factories/campaigns';
import type {Context} from '../utils/context';
import type {Sql} from '../utils/database/Database';
import {pageRows, readCursor, toPage} from '../utils/paging';
import {found, invalid} from '../utils/refusals';
import {type Attempt, transactOnce} from './receipts';

/** Makes room for another active campaign. The table lock also holds back uses, so that none falls between the two. */
async function stopActiveCampaign(sql: Sql): Promise<void> {
    await sql.rows('LOCK TABLE campaign IN EXCLUSIVE MODE');
    await sql.manager.update(Campaign, {active: true}, {active: false});
}

function checkLastDay(endsAt: string, today: string): void {
    if (endsAt < today) {
        throw invalid({endsAt: problem('in_the_past')});
    }
}

export async function readActiveCampaign(ctx: Context): Promise<CampaignView | null> {
    const [chosen] = await ctx.db.rows<Campaign>('SELECT * FROM campaign WHERE active');
    const view = chosen && toCampaignView(chosen, taipeiDay(ctx.clock()));
    return view?.active ? view : null;
}

export async function listCampaigns(ctx: Context, after: string | undefined): Promise<Page<CampaignView>> {
    const today = taipeiDay(ctx.clock());
    const rows = await ctx.db.rows<Campaign>(
        'SELECT * FROM campaign WHERE $1::bigint IS NULL OR id < $1 ORDER BY id DESC LIMIT $2',
        [readCursor(rowId, after), pageRows],
    );
    return toPage(
        rows,
        row => toCampaignView(row, today),
        row => row.id,
    );
}

export async function createCampaign(
    ctx: Context,
    input: Parsed<Routes['createCampaign'], 'body'>,
    attempt?: Attempt,
): Promise<CampaignView> {
    const today = taipeiDay(ctx.clock());
    return transactOnce(ctx, 'campaign', attempt, async sql => {
        checkLastDay(input.endsAt, today);
        await stopActiveCampaign(sql);
        const campaign = sql.manager.create(Campaign, {...input, mealsCount: 0, active: true});
        return toCampaignView(await sql.manager.save(campaign), today);
    });
}

export async function editCampaign(
    ctx: Context,
    id: string,
    changes: Parsed<Routes['editCampaign'], 'body'>,
): Promise<CampaignView> {
    const today = taipeiDay(ctx.clock());
    return ctx.db.transaction(async sql => {
        if (changes.active) {
            await stopActiveCampaign(sql);
        }
        if (Object.keys(changes).length > 0) {
            await sql.manager.update(Campaign, {id}, changes);
        }
        const campaign = found(await sql.manager.findOneBy(Campaign, {id}));
        if (changes.active) {
            checkLastDay(campaign.endsAt, today);
        }
        return toCampaignView(campaign, today);
    });
}
