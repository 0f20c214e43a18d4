# shellcheck shell=bash
# Puts an `asterisk` command of major version 22 on PATH. Sourced by .ci/run.
#
# Debian 12 has no Asterisk package. The packages of a newer suite are unpacked into a directory
# with their own C library, which leaves the system's packages unchanged.

ASTERISK_MAJOR_VERSION=22
ASTERISK_SUITE=forky
ASTERISK_ROOT="${XDG_CACHE_HOME:-$HOME/.cache}/ringfolk/asterisk-$ASTERISK_MAJOR_VERSION"

download_asterisk_packages() {
  local state_directory=$1 mirror
  # shellcheck disable=SC2016 # apt expands the format fields.
  mirror=$(apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' | sed -n 1p)
  mkdir -p "$state_directory"/{lists,cache/archives}/partial "$state_directory/sources.list.d"
  touch "$state_directory/status"
  echo "deb [signed-by=/usr/share/keyrings/debian-archive-keyring.gpg] $mirror $ASTERISK_SUITE main" \
    >"$state_directory/sources.list"
  local apt_options=(
    -qq
    -o APT::Sandbox::User=root
    -o Dir::Cache="$state_directory/cache"
    -o Dir::Etc::SourceList="$state_directory/sources.list"
    -o Dir::Etc::SourceParts="$state_directory/sources.list.d"
    -o Dir::State::Lists="$state_directory/lists"
    -o Dir::State::Status="$state_directory/status"
  )
  apt-get "${apt_options[@]}" update
  apt-get "${apt_options[@]}" install --yes --download-only --no-install-recommends \
    asterisk asterisk-modules asterisk-core-sounds-en-wav asterisk-moh-opsound-wav
}

unpack_asterisk() {
  local state_directory package library_directory loader
  state_directory=$(mktemp -d)
  download_asterisk_packages "$state_directory"
  rm -rf "$ASTERISK_ROOT"
  mkdir -p "$ASTERISK_ROOT/command"
  for package in "$state_directory"/cache/archives/*.deb; do
    dpkg-deb --extract "$package" "$ASTERISK_ROOT"
  done
  rm -rf "$state_directory"
  ln -sfn en_US_f_Allison "$ASTERISK_ROOT/usr/share/asterisk/sounds/en"

  library_directory="$ASTERISK_ROOT/usr/lib/$(uname -m)-linux-gnu"
  loader=$(find "$library_directory" -maxdepth 1 -name 'ld-linux-*' -print -quit)
  cat >"$ASTERISK_ROOT/command/asterisk" <<SCRIPT
#!/bin/sh
exec "$loader" --library-path "$library_directory:$ASTERISK_ROOT/usr/lib" "$ASTERISK_ROOT/usr/sbin/asterisk" "\$@"
SCRIPT
  chmod +x "$ASTERISK_ROOT/command/asterisk"
}

if [ ! -x "$ASTERISK_ROOT/command/asterisk" ]; then
  unpack_asterisk
fi
export ASTERISK_ROOT PATH="$ASTERISK_ROOT/command:$PATH"

if [[ "$(asterisk -V)" != "Asterisk $ASTERISK_MAJOR_VERSION."* ]]; then
  echo "Expected Asterisk $ASTERISK_MAJOR_VERSION, found '$(asterisk -V)'." >&2
  return 1
fi
