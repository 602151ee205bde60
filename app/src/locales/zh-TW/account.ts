import type {account as english} from '../en/account';
import type {Translation} from '../translation';

export const account: Translation<typeof english> = {
    email: '電子郵件',
    emailExample: 'name@example.com',
    password: '密碼',
    passwordHint: '至少 {{min}} 個字元',
    displayName: '顯示名稱',
    displayNameHint: '會顯示在評論上',
    signIn: {
        title: '登入',
        heading: '歡迎回來',
        lead: '一個會員帳號，所有合作餐廳通用。',
        ended: '你已被登出，請重新登入。',
        passwordHint: '輸入密碼',
        register: '註冊新帳號',
        forgot: '忘記密碼？',
    },
    register: {
        title: '註冊',
        heading: '註冊就送 {{keys}} 把鑰匙',
        lead: '用鑰匙解鎖優惠，到店出示畫面就能使用。',
        submit: '建立帳號',
    },
    reset: {title: '重設密碼'},
    card: {title: '啟用會員卡'},
    name: {title: '顯示名稱'},
    changePassword: {title: '變更密碼'},
    profile: {
        guestTitle: '你目前以訪客身分瀏覽',
        guestMessage: '註冊就送 {{keys}} 把鑰匙，馬上解鎖優惠。',
        guestAction: '登入或註冊',
        keys: '鑰匙',
        language: '語言',
        signOut: '登出',
        signOutQuestion: '要在這支手機上登出嗎？',
        signOutMessage: '鑰匙和優惠都會保留在帳號中，尚未送出的草稿會被清除。',
    },
};
