#!/bin/sh
# A build phase. Debug builds may use plain HTTP to reach Metro and the emulators.
# Release builds may not, and must have their settings.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

missing=
[ "${CHOWK_MAPS_API_KEY:-unset}" != unset ] || missing=" CHOWK_MAPS_API_KEY"
for name in FIREBASE_PROJECT_ID FIREBASE_API_KEY FIREBASE_APP_ID; do
  [ -n "$(printenv $name)" ] || grep -qs "^$name=." "$SRCROOT/../.env" || missing="$missing $name"
done
if [ -n "$missing" ]; then
  echo "error: A release build needs$missing. See docs/phones.md."
  exit 1
fi
