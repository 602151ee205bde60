import {password, withBrowser} from './support/browser';

const {world, launchApp} = withBrowser();

const words = {
    en: {
        start: 'Sign in or register',
        register: 'Create an account',
        submit: 'Create account',
        required: 'This is required.',
        name: 'Display name',
        email: 'E-mail',
        password: 'Password',
        keys: '3 keys',
    },
    'zh-TW': {
        start: '登入或註冊',
        register: '註冊新帳號',
        submit: '建立帳號',
        required: '此欄位必填。',
        name: '顯示名稱',
        email: '電子郵件',
        password: '密碼',
        keys: '3 把鑰匙',
    },
};

test.each(['en', 'zh-TW'])('a new member has 3 keys, also after a restart (%s)', async language => {
    const say = words[language];
    const app = await launchApp({language});
    await app.openTab('profile');
    await app.screenshot('profile-guest');
    await app.expectAccessible();
    await app.tap(say.start);
    await app.screenshot('sign-in');
    await app.expectAccessible();

    await app.tap(say.register);
    await app.type(say.name, '王小明');
    await app.tap(say.submit);
    await app.see(say.required);
    await app.screenshot('register');
    await app.expectAccessible();
    await app.type(say.email, `ming.${language}@example.com`);
    await app.type(say.password, password);
    await app.tap(say.submit);
    await app.see(say.keys);

    await app.launch();
    await app.openTab('profile');
    await app.see(say.keys);
    await app.screenshot('profile');
    await app.expectAccessible();
});

test('a covered screen keeps what was typed, and Back and Escape leave as Cancel does', async () => {
    const app = await launchApp();
    await app.openTab('profile');
    await app.tap('Sign in or register');
    await app.type('E-mail', 'kept@example.com');
    await app.tap('Create an account');
    await app.type('Display name', 'Mei');
    await app.page.goBack();
    await app.screenshot('alert');
    await app.expectAccessible();
    await app.answerAlert('Discard');

    await app.arriveAt('Account/SignIn');
    expect(await app.screen.getByLabel('E-mail').inputValue()).toBe('kept@example.com');
    await app.page.keyboard.press('Escape');
    await app.arriveAt('Account/Profile');
});

test("an admin's fifth tab goes when they sign out", async () => {
    const app = await launchApp({as: await world.newAdmin()});
    await app.openTab('admin');
    await app.arriveAt('Admin/Home');
    await app.openTab('profile');
    await app.tap('Sign out');
    await app.answerAlert('Sign out');
    await app.see('Sign in or register');
    expect(await app.page.getByTestId('tab-admin').count()).toBe(0);
});
