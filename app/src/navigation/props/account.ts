export interface AccountScreens {
    'Account/Profile': object;
    /** `ended` says that the server ended the last sign-in. */
    'Account/SignIn': {ended?: boolean};
    'Account/Register': {email?: string};
    'Account/Reset': {email?: string};
    'Account/Card': object;
    'Account/Name': object;
    'Account/Password': object;
}
