#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a new PostgreSQL cluster, and then removes the cluster.
set -euo pipefail

# Debian keeps the server's programs off the PATH.
if ! command -v initdb >/dev/null; then
  PATH="$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1):$PATH"
fi

cluster=$(mktemp -d /tmp/fuel-ledger-postgres.XXXXXX)
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$cluster/password"
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => {
  console.log(String(s.address().port));
  s.close();
})')

# PostgreSQL refuses to run as root.
owner=()
if [ "$(id -u)" = 0 ]; then
  chown -R nobody "$cluster"
  owner=(setpriv --reuid nobody --regid "$(id -g nobody)" --clear-groups)
fi
in_cluster() { (cd "$cluster" && ${owner[@]+"${owner[@]}"} "$@" >/dev/null); }

trap 'in_cluster pg_ctl stop -D data -m immediate || true; rm -rf "$cluster"' EXIT
in_cluster initdb -D data -U postgres -A scram-sha-256 --pwfile password -E UTF8 --locale C --no-sync
in_cluster pg_ctl start -D data -w -l log -o "-h 127.0.0.1 -p $port -k ''"

TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" "$@"
