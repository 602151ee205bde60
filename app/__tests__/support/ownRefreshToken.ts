import {password} from '../../../server/__tests__/support/client';

/**
 * A refresh token for a phone, apart from the test's own, since two holders of one token would end its chain. An
 * admin's password is unknown, so the phone takes over their token.
 */
export async function ownRefreshToken(client) {
    const {body} = await client.once('login', {body: {email: client.member.email, password}});
    return body.refreshToken ?? client.signedIn.refreshToken;
}
