declare module '*.png' {
    const image: import('react-native').ImageRequireSource;
    export default image;
}

declare module '*.ttf' {
    /** The font's address. Only the browser preview imports fonts. */
    const url: string;
    export default url;
}
