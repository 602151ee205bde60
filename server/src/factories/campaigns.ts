import type {CampaignView} from '@restaurant-discount/contract';

import type {Campaign} from '../entities/Campaign';

export function toCampaignView(campaign: Campaign, today: string): CampaignView {
    const {id, title, mealsGoal, mealsCount, endsAt} = campaign;
    return {id, title, mealsGoal, mealsCount, endsAt, active: campaign.active && today <= endsAt};
}
