#!/bin/sh
# Xcode build phase. Without GoogleService-Info.plist a debug build runs with crash reports and push off.
set -eu

source_path="$SRCROOT/GoogleService-Info.plist"
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

if [ -f "$source_path" ]; then
  mkdir -p "$resources_directory"
  cp "$source_path" "$resources_directory"
elif [ "$CONFIGURATION" = "Debug" ]; then
  rm -f "$resources_directory/GoogleService-Info.plist"
else
  echo "error: A release build requires ios/GoogleService-Info.plist. See docs/phone.md." >&2
  exit 1
fi
