#!/bin/bash
# Xcode's bundling phase. React Native's with-environment.sh runs it, with NODE_BINARY set.
set -eo pipefail

if [[ "$CONFIGURATION" != *Debug* ]]; then
  # react-native-config lists here the values that it has just compiled into the app.
  api_url=$(sed -n 's/^#define API_URL  //p' "$BUILD_DIR/GeneratedInfoPlistDotEnv.h")
  "$NODE_BINARY" "$PROJECT_DIR/../../scripts/native/releaseGuard.js" "$api_url"

  for source in .env package.json; do
    if [[ "$PROJECT_DIR/../$source" -nt "$PROJECT_DIR/Settings.xcconfig" ]]; then
      echo "error: app/$source has changed, so the app's id or version may be stale. Run pod install." >&2
      exit 1
    fi
  done
fi

react_native_xcode="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

# Sentry's wrapper uploads source maps, and fails the build when it has no token.
if [[ -n "$SENTRY_AUTH_TOKEN" ]]; then
  sentry=$("$NODE_BINARY" --print "path.dirname(require.resolve('@sentry/react-native/package.json'))")
  exec /bin/bash "$sentry/scripts/sentry-xcode.sh" "$react_native_xcode"
fi
exec "$react_native_xcode"
