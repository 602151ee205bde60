import {Command} from 'commander';

import {version} from '../../package.json';
import {createAdminCommand} from './commands/createAdmin';
import {demoCommand} from './commands/demo';
import {importAddressesCommand} from './commands/importAddresses';
import {importRestaurantsCommand} from './commands/importRestaurants';
import {replaceSecretCommand} from './commands/replaceSecret';
import {serveCommand} from './commands/serve';
import {standinCommand} from './commands/standin';
import {OperatorError, Refusal} from './utils/refusals';

new Command('restaurant-discount')
    .version(version)
    .addCommand(serveCommand)
    .addCommand(demoCommand)
    .addCommand(standinCommand)
    .addCommand(createAdminCommand)
    .addCommand(importRestaurantsCommand)
    .addCommand(importAddressesCommand)
    .addCommand(replaceSecretCommand)
    .parseAsync()
    .catch((error: Error) => {
        console.error(error instanceof OperatorError || error instanceof Refusal ? error.message : error.stack);
        process.exit(1);
    });
