import type {Registry} from '../../navigation/definitions';
import type {AccountScreens} from '../../navigation/props/account';

export const accountScreens: Registry<AccountScreens> = {
    'Account/Profile': {opens: 'root', title: 'common.tabs.profile', load: () => require('../Account/Profile').default},
    'Account/SignIn': {opens: 'modal', title: 'account.signIn.title', load: () => require('../Account/SignIn').default},
    'Account/Register': {
        opens: 'push',
        title: 'account.register.title',
        load: () => require('../Account/Register').default,
    },
    'Account/Reset': {opens: 'push', title: 'account.reset.title', load: () => require('../Account/Reset').default},
    'Account/Card': {opens: 'modal', title: 'account.card.title', load: () => require('../Account/Card').default},
    'Account/Name': {opens: 'modal', title: 'account.name.title', load: () => require('../Account/Name').default},
    'Account/Password': {
        opens: 'modal',
        title: 'account.changePassword.title',
        load: () => require('../Account/Password').default,
    },
};
