/** Strings kept on the device. It fits zustand's `createJSONStorage`. */
export interface Storage {
    getItem: (key: string) => string | null;
    setItem: (key: string, value: string) => void;
    removeItem: (key: string) => void;
    clear: () => void;
}
