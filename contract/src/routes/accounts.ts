import * as v from 'valibot';

import {resetCodeLength} from '../codes';
import {choice, email, inputOf, knownPassword, newPassword, oneLine, plainString, typedCode} from '../fields';
import {languages} from '../kinds';
import {textLimits} from '../limits';
import {instant, type Route} from '../route';

const roles = ['member', 'admin'] as const;
export type Role = (typeof roles)[number];

const memberView = v.object({
    id: v.string(),
    email: v.string(),
    displayName: v.string(),
    role: v.picklist(roles),
    keys: v.number(),
    language: v.picklist(languages),
    mealsDonated: v.number(),
    createdAt: instant,
});
export type MemberView = v.InferOutput<typeof memberView>;

const tokens = v.object({accessToken: v.string(), refreshToken: v.string()});
export type Tokens = v.InferOutput<typeof tokens>;

const signedIn = v.object({...tokens.entries, member: memberView});
export type SignedIn = v.InferOutput<typeof signedIn>;

const displayName = oneLine(textLimits.displayName);
const language = v.optional(choice(languages));
const refreshInput = inputOf({refreshToken: plainString(1000)});

export const accountRoutes = {
    register: {
        method: 'POST',
        path: '/auth/register',
        summary: 'Create a member with the starting keys',
        access: 'open',
        body: inputOf({email, password: newPassword, displayName, language}),
        status: 201,
        reply: signedIn,
        refusals: ['email_taken'],
    },
    login: {
        method: 'POST',
        path: '/auth/login',
        summary: 'Sign in',
        access: 'open',
        body: inputOf({email, password: knownPassword}),
        reply: signedIn,
        refusals: ['bad_credentials'],
    },
    refresh: {
        method: 'POST',
        path: '/auth/refresh',
        summary: 'Get new tokens. A refresh token stays good until its successor is used',
        access: 'open',
        body: refreshInput,
        reply: tokens,
        refusals: ['unauthorized'],
    },
    logout: {
        method: 'POST',
        path: '/auth/logout',
        summary: 'End a sign-in',
        access: 'open',
        body: refreshInput,
        status: 204,
    },
    resetPassword: {
        method: 'POST',
        path: '/auth/reset',
        summary: "Set a new password with an admin's reset code, and sign in",
        access: 'open',
        body: inputOf({email, code: typedCode(resetCodeLength), password: newPassword}),
        reply: signedIn,
        refusals: ['bad_reset_code'],
    },
    me: {method: 'GET', path: '/me', summary: 'The signed-in member', access: 'member', reply: memberView},
    editMe: {
        method: 'PATCH',
        path: '/me',
        summary: 'Change the display name or language',
        access: 'member',
        body: inputOf({displayName: v.optional(displayName), language}),
        reply: memberView,
    },
    changePassword: {
        method: 'POST',
        path: '/me/password',
        summary: 'Change the password and end every other sign-in',
        access: 'member',
        body: inputOf({currentPassword: knownPassword, password: newPassword}),
        status: 204,
    },
    deleteMe: {
        method: 'DELETE',
        path: '/me',
        summary: 'Delete the member with their reviews and redemptions',
        access: 'member',
        status: 204,
        refusals: ['last_admin'],
    },
    issueResetCode: {
        method: 'POST',
        path: '/admin/reset-codes',
        summary: 'Issue a one-time code for a forgotten password',
        access: 'admin',
        body: inputOf({email}),
        status: 201,
        reply: v.object({code: v.string(), displayName: v.string(), expiresAt: instant}),
        refusals: ['not_found'],
    },
} as const satisfies Record<string, Route>;
