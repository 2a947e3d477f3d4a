#!/bin/bash
# Run by Xcode's bundling phase, after .xcode.env and .xcode.env.local are loaded.
set -e

if [[ "$CONFIGURATION" != *Debug* ]]; then
  # index.js inlines these variables and throws at launch without them.
  : "${EXPO_PUBLIC_FIREBASE_API_KEY:?must be exported in ios/.xcode.env.local}"
  : "${EXPO_PUBLIC_FIREBASE_PROJECT_ID:?must be exported in ios/.xcode.env.local}"
  # Moves Hermes's debug information from the bytecode to a source map, as Gradle does by default.
  export SOURCEMAP_FILE="${SOURCEMAP_FILE:-$DERIVED_FILE_DIR/main.jsbundle.map}"
  mkdir -p "$(dirname "$SOURCEMAP_FILE")"
fi

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
