/** This template tag keeps backslashes, and drops the comments and indentation that the server does not need. */
export function shellScript(text: TemplateStringsArray, ...values: (string | number)[]): string {
  return String.raw(text, ...values).replace(/^ *(#.*\n)?/gm, "");
}

/**
 * This script only defines functions. `sh` reads it from stdin, so no login shell parses it and no file is written. Each
 * later line of input calls `update` and `send`, and between those lines nothing runs. `$mark` starts each heading. It
 * is random and is in no command line, so that no name on the server can pass for a heading.
 */
export const SCRIPT = shellScript`
exec 2>/dev/null
LC_ALL=C; PATH=$PATH:/usr/sbin:/sbin; SYSTEMD_COLORS=0; export LC_ALL PATH SYSTEMD_COLORS
unset COLUMNS LANGUAGE

part() { printf '\n%s %s\n' "$mark" "$1"; }
has() { command -v "$1" >/dev/null; }

# Runs a program for at most $1 seconds, and returns 124 after that. Unlike timeout(1), it does not wait for a process
# that cannot be killed.
within() {
  sleep "$1" >/dev/null & timer=$!
  shift
  { trap 'kill -9 $job; exit 124' TERM; "$@" & job=$!; wait $job; code=$?; kill -9 $timer; exit $code; } & runner=$!
  { wait $timer && kill $runner; wait $runner; } 2>/dev/null
}

with_errors() { exec "$@" 2>&1; }

# Runs a program that asks a daemon. If that fails or takes too long, headings that begin with $1 say so.
attempt() {
  name=$1; shift
  within 4 "$@" && return
  [ $? != 124 ] || { part $name"Late"; part $check"Late"; }
  part $name"Failed"
}

# Runs a function and then ends its output, which a process that cannot be killed would otherwise hold open.
capture() { { "$@"; printf '\nwhelk-end-of-capture\n\n'; } | sed -n '/^whelk-end-of-capture$/q; p'; }
has sed || capture() { "$@"; }

# Runs each check, and keeps its output in the variable of the same name.
update() { for check; do eval "$check=\$(capture $check </dev/null)"; done; }

# Prints $1. In place of lines that it also had last time, it prints "=", where they began, and how many they are.
send() {
  changes=$(printf '%s\n' "$mark" "$sent" "$mark" "$1" | awk '
    function flush() { if (count) print "=" first, count; count = 0 }
    BEGIN { total = 0 }
    NR == 1 { mark = $0; next }
    $0 == "" { next }
    !isNew { if ($0 == mark) isNew = 1; else { place[$0] = total; old[total++] = $0 "" }; next }
    count && old[first + count] == $0 "" { count++; next }
    { flush() }
    $0 in place { first = place[$0]; count = 1; next }
    { sub(/^[=+]/, "+&"); print }
    END { flush() }') || changes=$1
  printf '%s start\n%s\n%s end\n' "$mark" "$changes" "$mark"
  sent=$1
}

facts() {
  part kernel; uname -sr
  part release; grep '^PRETTY_NAME=' /etc/os-release
  part uid; id -u
  part groups; id -Gn
  part pid; echo $$
  part cores; getconf _NPROCESSORS_ONLN || sysctl -n hw.ncpu
  part pageSize; getconf PAGESIZE || awk '/^KernelPageSize/ { print $2 * 1024; exit }' /proc/self/smaps
  part bootId; cat /proc/sys/kernel/random/boot_id
}

counters() {
  part uptime; cat /proc/uptime
  part cpu; awk '/^cpu / { print } /^cpu[0-9]/ { cores++ } END { print "cores", cores }' /proc/stat
  part hardware; echo /sys/class/net/*/device /sys/block/*/device
  part network; grep -v -E '^ *(lo:|veth|cali|lxc)' /proc/net/dev
  part disks; awk '$3 !~ /^(loop|ram|dm-)/ { print $3, $6, $10 }' /proc/diskstats
}

summary() {
  part load; cat /proc/loadavg || sysctl -n vm.loadavg
  part boot; [ -r /proc/uptime ] || { date +%s; sysctl -n kern.boottime; }
  part memory; grep -E '^(Mem|Swap|Buffers|Cached|SReclaimable)' /proc/meminfo
  file_systems
}

# The answer names the mount as /proc/mounts spells it, since the path itself may hold a line break.
ask_mount() {
  spelled=$(printf '%s\n' "$1" | sed 's/%/%%/g')
  within 2 with_errors stat -f -c "$format $spelled" "$(printf "$spelled")"
  [ $? != 124 ] || echo timed out
}

usage_of() {
  said=$(capture ask_mount "$1")
  case $said in
    usage*) printf '%s\n' "$said";;
    *'timed out'|*'file handle'|*'not connected'|*'is down'|*'output error'|*'I/O error') printf 'hung %s\n' "$1";;
  esac
}

# $skipped lists the mounts to leave alone, as /proc/mounts spells them. BusyBox's df looks at other mounts than the one
# that it is asked for, and so would hang with them. stat does not.
file_systems() {
  format='usage %S %b %f %a %c %d'
  if ! { [ -r /proc/mounts ] && stat -f -c %S /proc >/dev/null; }; then
    part df; within 2 df -Pk || within 2 df -Pkl
    return
  fi
  part mounts
  (
    set --
    while read -r device spelled type options rest; do
      case $type in
        proc|sysfs|devtmpfs|devpts|cgroup*|securityfs|debugfs|tracefs|configfs|pstore|bpf|mqueue|hugetlbfs|autofs) continue;;
        nsfs|ramfs|rootfs|rpc_pipefs|nfsd|squashfs|iso9660|erofs|fuse.lxcfs|fuse.snapfuse|fuse.portal|fuse.gvfs*) continue;;
        overlay) [ "$spelled" = / ] || continue;;
        tmpfs) case $spelled in /dev|/run/*|/var/lib/*/*) continue;; esac;;
      esac
      case $spelled in /proc/*|/sys/*|/var/lib/docker/*/*|/var/lib/kubelet/pods/*) continue;; esac
      case $spelled in /etc/hosts|/etc/hostname|/etc/resolv.conf|/dev/termination-log) continue;; esac
      case $options in ro|ro,*) options=ro;; *) options=rw;; esac
      printf 'mount %s %s %s %s\n' "$device" "$spelled" "$type" $options
      case " $skipped " in *" $spelled "*) printf 'hung %s\n' "$spelled"; continue;; esac
      case $type:$spelled in
        *\\*) usage_of "$spelled" & ;;
        ext[234]:*|xfs:*|btrfs:*|zfs:*|f2fs:*|vfat:*|tmpfs:*|overlay:*) set -- "$@" "$spelled";;
        *) usage_of "$spelled" & ;;
      esac
    done </proc/mounts
    wait
    # Local disks seldom hang, so one process asks them all unless that fails.
    within 2 stat -f -c "$format %n" "$@"
    [ $? != 124 ] || for spelled; do usage_of "$spelled" & done
    wait
  )
}

# A name in /proc/PID/stat may hold spaces, brackets and line breaks, so the fields are counted from its last bracket.
processes() {
  part processUptime; cat /proc/uptime
  part processes
  capture within 5 cat /proc/[0-9]*/stat | awk '
    { line = line $0 " " }
    NF > 30 {
      match(line, /\) [^)]*$/); split(substr(line, RSTART + 2), field, " ")
      print field[2], field[12], field[13], field[20], field[22], substr(line, 1, RSTART); line = ""
    }'
  part commandLines; capture list_command_lines | awk '{ $1 = $1; print substr($0, 1, 300) }'
}

list_command_lines() { within 3 ps -A -ww -o pid,user:32,args || within 2 ps -o pid,user,args; }

list_units() {
  [ -d /run/systemd/system ] || return
  part $1; attempt $1 systemctl list-units --all --full --plain --no-legend --no-pager $2
}

# A service that crashes and is restarted slowly enough never counts as failed. Only its last result tells.
failed_units() {
  rows=$(capture list_units failedUnits --state=failed,auto-restart); printf '%s\n' "$rows"
  case $rows in
    *' auto-restart'*) part restarts; within 4 systemctl show --state=auto-restart --property=Id,Result '*.service';;
  esac
}

units() { list_units units --type=service; }

# systemd forgets a stopped service that nothing refers to, but still lists its file.
unit_files() {
  [ -d /run/systemd/system ] || return
  part unitFiles
  attempt unitFiles systemctl list-unit-files --type=service --state=enabled,disabled --full --no-legend --no-pager
}

list_containers() {
  part $1
  rows=$(capture attempt $1 with_errors $1 ps --all --format '{{.ID}}|{{.Names}}|{{.Image}}|{{.Status}}')
  printf '%s\n' "$rows"
  ended=$(printf '%s\n' "$rows" | awk -F '|' '$1 ~ /^[0-9a-f]+$/ && $4 ~ /^(Created|Exited .[^0])/ { print $1 }')
  [ -n "$ended" ] || return
  part $1"Endings"
  format='{{.Id}} restart={{.HostConfig.RestartPolicy.Name}} interactive={{.Config.AttachStdin}} {{json .State}}'
  capture within 4 $1 container inspect --format "$format" $ended |
    awk '{
      printf "%s %s %s", substr($1, 1, 12), $2, $3
      if (/"OOMKilled":true/) printf " outOfMemory"
      if (/"StoppedByUser":true/) printf " stoppedByUser"
      if (/"Error":"[^"]/) printf " error"
      print ""
    }'
}

# Asking a stopped Docker would have systemd start it, and its containers with it.
docker_is_stopped() {
  [ -z "$DOCKER_HOST" ] && [ -e /run/docker.sock ] && [ ! -e /run/docker.pid ] &&
    within 2 systemctl --quiet is-active docker.socket && ! within 2 systemctl --quiet is-active docker.service
}

containers() {
  if has podman; then
    part podman
    # Podman would create its storage for an account that has never used it.
    if [ -w /var/lib/containers/storage ] || [ -d "$HOME/.local/share/containers" ] || [ -d /run/user/$(id -u)/containers ]
    then list_containers podman; fi
  fi
  # The docker command may be a small script that runs Podman.
  has docker && ! head -c 500 "$(command -v docker)" | grep -q 'exec .*podman' || return
  if docker_is_stopped; then part docker; part dockerStopped; else list_containers docker; fi
}

# Finding each port's program means reading every open file on the server, which may take too long.
ports() {
  part ports
  [ -d /proc/net ] && { within 4 ss -ltunp || within 2 ss -ltun || within 4 netstat -ltunp || within 2 netstat -ltun; } ||
    part portsFailed
}
`;
