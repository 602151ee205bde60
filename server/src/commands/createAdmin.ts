import {checkInput, routes} from '@restaurant-discount/contract';
import {Command} from 'commander';

import {createMember, findMember, promoteToAdmin} from '../services/accounts/members';
import {randomCode} from '../utils/random';
import {invalid, OperatorError} from '../utils/refusals';
import {dataOption, withDatabase} from './options';

export const createAdminCommand = new Command('create-admin')
    .description('create an admin, or make an existing member one')
    .requiredOption('--email <address>', "the admin's e-mail")
    .option('--name <name>', 'the display name', 'Admin')
    .option('--promote', 'make the member who already has this e-mail an admin; their password stays')
    .addOption(dataOption())
    .addHelpText('after', '\nThe password is read from ADMIN_PASSWORD. Without it, one is made and printed once.')
    .action(async (options: {email: string; name: string; promote?: true; data: string}) => {
        const chosen = process.env.ADMIN_PASSWORD;
        const account = {email: options.email, displayName: options.name, password: chosen || randomCode(20)};
        const checked = checkInput(routes.register.body, account);
        if (checked.fields) {
            throw invalid(checked.fields);
        }
        const {email} = checked.value;
        await withDatabase(options.data, async ctx => {
            const member = await findMember(ctx, email);
            if (options.promote && member) {
                await promoteToAdmin(ctx, member);
                console.log(`${email} is now an admin.`);
                return;
            }
            if (member) {
                // E-mail is unverified, so the account may be a stranger's.
                throw new OperatorError(`${email} already has an account. If you know its owner, add --promote.`);
            }
            await createMember(ctx, checked.value, 'admin');
            console.log(`Created the admin ${email}.${chosen ? '' : `\nPassword: ${account.password}`}`);
        });
    });
