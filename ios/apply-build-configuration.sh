#!/bin/bash
# Xcode runs this after it has written the product's Info.plist.
set -euo pipefail

if [ "$CONFIGURATION" = Debug ]; then
  # Metro serves the bundle and the development backend over HTTP.
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking true' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  cd "$SRCROOT/.."
  "$NODE_BINARY" --import tsx scripts/checkConfig.ts
fi
