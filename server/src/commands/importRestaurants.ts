import {Command} from 'commander';

export const importRestaurantsCommand = new Command('import-restaurants');
