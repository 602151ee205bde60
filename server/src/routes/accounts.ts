import {routes} from '@restaurant-discount/contract';

import {deleteAccount} from '../services/accounts/deletion';
import {editMember, readMember, register} from '../services/accounts/members';
import {changePassword, issueResetCode, resetPassword, signIn} from '../services/accounts/passwords';
import {endSession, refreshSession} from '../services/accounts/sessions';
import type {Api} from './Api';

export function serveAccounts(api: Api): void {
    const {ctx} = api;

    api.serve(routes.register, ({body, request}) => register(ctx, body, request.ip));
    api.serve(routes.login, ({body, request}) => signIn(ctx, body, request.ip));
    api.serve(routes.refresh, ({body}) => refreshSession(ctx, body.refreshToken));
    api.serve(routes.logout, ({body}) => endSession(ctx, body.refreshToken));
    api.serve(routes.resetPassword, ({body, request}) => resetPassword(ctx, body, request.ip));
    api.serve(routes.me, ({caller}) => readMember(ctx, caller));
    api.serve(routes.editMe, ({caller, body}) => editMember(ctx, caller, body));
    api.serve(routes.changePassword, ({caller, body}) => changePassword(ctx, caller, body));
    api.serve(routes.deleteMe, ({caller}) => deleteAccount(ctx, caller));
    api.serve(routes.issueResetCode, ({body}) => issueResetCode(ctx, body.email));
}
