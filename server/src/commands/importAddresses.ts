import {Command} from 'commander';

export const importAddressesCommand = new Command('import-addresses');
