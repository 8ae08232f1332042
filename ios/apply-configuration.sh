# An Xcode build phase. Lets a debug build reach Metro and the dev server over HTTP on the local network,
# and stops a release build that has no server.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif [ -z "${EZWA_HOST:-}" ]; then
  echo "error: a release build requires EZWA_HOST" >&2
  exit 1
fi
