// Xcode and Gradle run this before they make a release, with the API_URL that react-native-config gave the app.
const address = process.argv[2] ?? '';

function findFault() {
    if (address === '') {
        return 'is missing';
    }
    if (!address.startsWith('https://')) {
        return 'must start with https://';
    }
    // The settings reader keeps a trailing comment as part of the value.
    if (/[\s#?]/.test(address) || !URL.canParse(address)) {
        return 'must be a plain address, with no spaces, query or comment';
    }
    const {username, password} = new URL(address);
    return username || password ? 'must hold no user name or password, since it ships inside the app' : null;
}

const fault = findFault();
if (fault) {
    // Xcode lists lines that start with "error:" among the build's issues.
    console.error(`error: For a release build, API_URL in app/.env ${fault}.`);
    process.exitCode = 1;
}
