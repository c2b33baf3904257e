/** This template tag keeps backslashes, and drops the comments and indentation that the server does not need. */
export function shellScript(text: TemplateStringsArray, ...values: (string | number)[]): string {
  return String.raw(text, ...values).replace(/^ *(#.*\n)?/gm, "");
}

/**
 * This script only defines functions. `sh` reads it from stdin, so no login shell parses it and no file is written. Each
 * later line of input calls some of the functions, and between those lines nothing runs. `$mark` starts each heading,
 * and is random so that no name on the server can pass for one.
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
  part failedUnits; list_units --state=failed || part failedUnitsUnknown
}

usage_of() {
  within 2 stat -f -c "$format" "$(printf "$(printf '%s\n' "$1" | sed 's/%/%%/g')")"
  [ $? != 124 ] || printf 'hung %s\n' "$1"
}

# $1 lists the mounts to leave alone, as /proc/mounts spells them. BusyBox's df looks at other mounts than the one that it
# is asked for, and so would hang with them. stat does not.
file_systems() {
  skipped=$1; format='usage %S %b %f %a %c %d %n'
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
    within 2 stat -f -c "$format" "$@"
    [ $? != 124 ] || for spelled; do usage_of "$spelled" & done
    wait
  )
}

# A name in /proc/PID/stat may hold spaces, brackets and line breaks, so the fields are counted from its last bracket.
processes() {
  part processUptime; cat /proc/uptime
  part processes
  within 5 cat /proc/[0-9]*/stat | awk '
    { line = line $0 " " }
    NF > 30 {
      match(line, /\) [^)]*$/); split(substr(line, RSTART + 2), field, " ")
      print field[12], field[13], field[20], field[22], substr(line, 1, RSTART); line = ""
    }'
}

command_lines() {
  part commandLines
  { within 3 ps -A -ww -o pid,user:32,args || within 2 ps -o pid,user,args; } |
    awk '{ $1 = $1; print substr($0, 1, 300) }'
}

list_units() {
  [ -d /run/systemd/system ] && within 4 systemctl list-units --all --full --plain --no-legend --no-pager "$1"
}

# systemd forgets a stopped service that nothing refers to. Its file is still listed, but that is slow and so done once.
units() {
  part units; list_units --type=service || { part unitsUnknown; return; }
  [ -n "$unit_files" ] ||
    unit_files=$(within 4 systemctl list-unit-files --type=service --state=enabled,disabled --full --no-legend --no-pager)
  part unitFiles; printf '%s\n' "$unit_files"
}

list_containers() {
  part $1; within 6 $1 ps --all --no-trunc --format '{{.ID}}|{{.Names}}|{{.Image}}|{{.Status}}' 2>&1 || part $1Failed
}

# Podman would create its storage for an account that has never used it.
containers() {
  if has podman; then
    part podman
    if [ -w /var/lib/containers/storage ] || [ -d "$HOME/.local/share/containers" ] || [ -d "$XDG_RUNTIME_DIR/containers" ]
    then list_containers podman; fi
  fi
  # The docker command may be a small script that runs Podman.
  has docker && ! head -c 500 "$(command -v docker)" | grep -q 'exec .*podman' && list_containers docker
}

ports() {
  part ports; [ -d /proc/net ] && { within 4 ss -ltunp || within 4 netstat -ltunp || within 2 netstat -ltun; } || part portsUnknown
}
`;
