import {create} from 'zustand';

interface Connection {
    /** The phone has a network. */
    connected: boolean;
    /** The last read got an answer from our server. */
    answering: boolean;
}

export const useConnection = create<Connection>(() => ({connected: true, answering: true}));

export function isOnline({connected, answering}: Connection = useConnection.getState()): boolean {
    return connected && answering;
}

export function useOnline(): boolean {
    return useConnection(isOnline);
}
