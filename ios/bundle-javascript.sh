#!/bin/bash
# Xcode's "Bundle React Native code and images" phase.
set -e

REACT_NATIVE_SCRIPTS="$PROJECT_DIR/../node_modules/react-native/scripts"

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  : "${PUBLIC_HOST:?error: Missing setting PUBLIC_URL. Run npm run configure:ios.}"
  : "${DEVELOPMENT_TEAM:?error: Missing setting APPLE_TEAM_ID. Run npm run configure:ios.}"
  export BUNDLE_CONFIG=metro.release.config.js
fi

"$REACT_NATIVE_SCRIPTS/xcode/with-environment.sh" "$REACT_NATIVE_SCRIPTS/react-native-xcode.sh"
