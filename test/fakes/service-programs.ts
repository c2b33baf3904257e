// systemd and Docker cannot run in a private machine. These scripts print their formats, as their manuals and source give them.

/** `web.service` has failed until root restarts it. `broken.service` never starts. */
const SYSTEMCTL = `
web='failed failed'; [ -e /run/web-restarted ] && web='active running'
case $* in
  list-units*--state=failed) [ -e /run/web-restarted ] || echo "web.service loaded $web Web shop";;
  list-units*) echo "cron.service loaded active running Timed jobs"; echo "web.service loaded $web Web shop";;
  list-unit-files*) echo "broken.service disabled enabled";;
  "restart web.service") touch /run/web-restarted;;
  *) echo "Job for $2 failed." >&2; exit 1;;
esac`;

const JOURNALCTL = `echo "web[77]: No space left on device (read by $(id -un) with $*)"; exec sleep 600`;

const DOCKER = `
[ "$(id -u)" = 0 ] || { echo "permission denied while trying to connect to the Docker daemon socket" >&2; exit 1; }
state="Exited (1) 2 minutes ago"; [ -e /run/api-restarted ] && state="Up 1 second"
case $* in
  ps*) echo "${"a".repeat(64)}|api|shop:4|$state";;
  "restart api") touch /run/api-restarted;;
  *) exit 1;;
esac`;

export const SERVICE_PROGRAMS = { systemctl: SYSTEMCTL, journalctl: JOURNALCTL, docker: DOCKER };
