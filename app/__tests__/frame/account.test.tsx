import {
    answerAlert,
    arriveAt,
    goBack,
    gone,
    launchApp,
    openScreen,
    openTab,
    password,
    phone,
    screen,
    see,
    setOnline,
    storedText,
    tap,
    type,
    waitFor,
    withStandin,
} from '../support/app';

const world = withStandin();

async function openSignIn() {
    await launchApp();
    await openTab('profile');
    await tap('Sign in or register');
}

async function fillRegistration(email) {
    await tap('Create an account');
    await type('Display name', '王小明');
    await type('E-mail', email);
    await type('Password', password);
}

test('a new member has 3 keys, and is still signed in after a launch with no network', async () => {
    await openSignIn();
    await fillRegistration(' Ming@Example.com ');
    await tap('Create account');
    await see('3 keys');
    await see('ming@example.com');
    expect(phone.keychain.accessible).toMatch(/ThisDeviceOnly$/);
    expect(storedText()).not.toContain(phone.keychain.password);

    setOnline(false);
    await launchApp();
    await openTab('profile');
    await see('王小明');
    await see('3 keys');
}, 240_000);

test("each field shows its own error, the server's too", async () => {
    const taken = await world.member();
    await openSignIn();
    await fillRegistration('not an address');
    await type('Password', 'short');
    await tap('Create account');
    await see(/^Enter an e-mail address/);
    await see('Use at least 8 characters.');

    await type('E-mail', taken.member.email);
    await type('Password', password);
    await tap('Create account');
    await see('This e-mail already has an account.');
});

test('Sign in tells a wrong password from no connection, and works on the next try', async () => {
    const {member} = await world.member();
    await openSignIn();
    await type('E-mail', member.email);
    await type('Password', 'not the password');
    await tap('Sign in');
    await see('The e-mail or password is wrong.');

    await type('Password', password);
    setOnline(false);
    await tap('Sign in');
    await see(/^Could not connect/);

    setOnline(true);
    await tap('Sign in');
    await see(member.displayName);
});

test('typed text is not lost without a question', async () => {
    await openSignIn();
    await fillRegistration('kept@example.com');
    await goBack();
    await answerAlert('Keep editing');
    await arriveAt('Account/Register');
    await goBack();
    await answerAlert('Discard');
    await arriveAt('Account/SignIn');
    await tap('Cancel');
    await arriveAt('Account/Profile');
});

test('signing out wipes the member from the phone and ends the sign-in on the server', async () => {
    const diner = await world.member();
    await launchApp({as: diner});
    await openTab('profile');
    await waitFor(() => expect(phone.calls).toContainEqual(expect.objectContaining({path: '/me', status: 200})));
    const refreshToken = phone.keychain.password;
    await tap('Sign out');
    await answerAlert('Sign out');

    await see('Sign in or register');
    await waitFor(() =>
        expect(phone.calls).toContainEqual(expect.objectContaining({path: '/auth/logout', status: 204})),
    );
    expect(await world.guest.refusal('refresh', {body: {refreshToken}})).toBe('unauthorized');
    expect(phone.keychain).toBeUndefined();
    expect(storedText()).not.toContain(diner.member.email);
});

test('the language changes tabs and titles at once, and is remembered', async () => {
    await launchApp();
    await openTab('profile');
    await tap('繁體中文');
    await see('我的優惠');
    await gone('Profile');

    await launchApp();
    await openScreen('Account/SignIn');
    await screen.findByRole('button', {name: '取消'});
});
