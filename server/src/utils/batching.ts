/**
 * Lets the calls of one turn of the event loop share a single read, given all of their keys. The read starts after
 * each of them has asked, so none gets an answer older than its request.
 */
export function batched<Key, Result>(read: (keys: Key[]) => Promise<Result>): (key: Key) => Promise<Result> {
    let open: {keys: Key[]; result: Promise<Result>} | undefined;
    return key => {
        if (!open) {
            const keys: Key[] = [];
            const result = new Promise(resolve => setImmediate(resolve)).then(() => {
                open = undefined;
                return read(keys);
            });
            open = {keys, result};
        }
        open.keys.push(key);
        return open.result;
    };
}
