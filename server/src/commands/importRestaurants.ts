import {Command} from 'commander';

import {addRestaurants, type Newcomer, planRestaurants, type RestaurantPlan} from '../services/imports/restaurants';
import {OperatorError} from '../utils/refusals';
import {dataOption, encodingOption, withDatabase, withDatabaseOrEmpty} from './options';

interface Options {
    dryRun?: true;
    skipBadRows?: true;
    encoding: string;
    data: string;
}

function printFindings({ignoredColumns, repeats, atSea, badRows}: RestaurantPlan): void {
    if (ignoredColumns.length > 0) {
        console.log(`Ignored columns: ${ignoredColumns.join(', ')}.`);
    }
    repeats.forEach(({row, firstRow}) => console.log(`Row ${row} repeats row ${firstRow}, and is left out.`));
    atSea.forEach(row => console.log(`Row ${row} has coordinates at sea, so it goes by its address.`));
    badRows.flat().forEach(line => console.error(line));
}

function printSummary(plan: RestaurantPlan, added: Newcomer[], isDryRun: boolean): void {
    const count = (test: (restaurant: Newcomer) => boolean): number => added.filter(test).length;
    const figures = {
        '  at the coordinates given': count(({place}) => place.pinSource === 'entered'),
        '  at their door': count(({place}) => place.pinSource === 'door'),
        "  at their district's centre (approximate)": count(({place}) => place.pinSource === 'district'),
        '  with no store PIN yet, which offers need': count(({input}) => !input.pin),
        'Already there, and left unchanged': plan.known + plan.newcomers.length - added.length,
        'Repeated in the sheet': plan.repeats.length,
        'Bad rows': plan.badRows.length,
    };
    console.log(`${isDryRun ? 'Dry run. Restaurants to add' : 'Restaurants added'}: ${added.length}`);
    for (const [label, figure] of Object.entries(figures).filter(([, value]) => value > 0)) {
        console.log(`${label}: ${figure}`);
    }
}

export const importRestaurantsCommand = new Command('import-restaurants')
    .description('add the restaurants in a CSV sheet; those already there are left as they are')
    .argument(
        '<file>',
        'columns: name, category, address; optional extra kinds, phone, hours, lat, lng, pin, booking link',
    )
    .option('--dry-run', 'check the sheet and say what would happen, but write nothing')
    .option('--skip-bad-rows', 'add the good rows even if others are bad')
    .addOption(encodingOption())
    .addOption(dataOption())
    .action((path: string, {dryRun, skipBadRows, encoding, data}: Options) =>
        (dryRun ? withDatabaseOrEmpty : withDatabase)(data, async ctx => {
            const plan = await planRestaurants(ctx, {path, encoding});
            const isRefused = plan.badRows.length > 0 && !skipBadRows;
            printFindings(plan);
            if (dryRun) {
                printSummary(plan, plan.newcomers, true);
            } else if (!isRefused) {
                printSummary(plan, await addRestaurants(ctx, plan.newcomers), false);
            }
            if (isRefused) {
                throw new OperatorError('Nothing was written. Mend the rows above, or add --skip-bad-rows.');
            }
        }),
    );
