#!/bin/sh
# A build phase. Debug builds may use plain HTTP to reach Metro and the emulators.
# Release builds may not, and must have a Maps key.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif [ "${CHOWK_MAPS_API_KEY:-unset}" = unset ]; then
  echo "error: A release build needs CHOWK_MAPS_API_KEY. See docs/phones.md."
  exit 1
fi
