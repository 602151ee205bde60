import type {MemberView} from '@restaurant-discount/contract';
import {create} from 'zustand';

interface Session {
    member: MemberView | null;
    /** The last sign-in was ended by the server, not by the member. */
    refused: boolean;
}

export const useSession = create<Session>(() => ({member: null, refused: false}));

/** The signed-in member, or null for a guest. */
export function useMember(): MemberView | null {
    return useSession(session => session.member);
}
