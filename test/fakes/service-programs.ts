// systemd and Docker need a control group of their own, which a private machine does not have. These scripts answer as
// systemd 252 and Docker 20.10 do.

/** `web.service` has failed until root restarts it. `queue.service` crashes again and again, and `broken.service` never starts. */
const SYSTEMCTL = `
web='failed     failed      '; [ -e /run/web-restarted ] && web='active     running     '
web="web.service   loaded $web Web shop"; queue='queue.service loaded activating auto-restart Queue'
case $* in
  list-units*--state=failed,auto-restart) echo "$queue"; [ -e /run/web-restarted ] || echo "$web";;
  list-units*) echo "cron.service  loaded active     running      Timed jobs"; echo "$queue"; echo "$web";;
  list-unit-files*) echo "broken.service disabled enabled";;
  show*) echo Result=exit-code; echo Id=queue.service;;
  *is-active*) [ "$3" = docker.socket ] || exit 3;;
  "restart web.service") touch /run/web-restarted;;
  *) echo "Job for $2 failed because the control process exited with error code." >&2; exit 1;;
esac`;

const JOURNALCTL = `echo "web[77]: No space left on device (read by $(id -un) with $*)"; exec sleep 600`;

/** Each call is noted in `/tmp/docker-calls-UID`. While `/run/docker-stuck` exists, the daemon does not answer. */
const DOCKER = `
echo "$1" >>/tmp/docker-calls-$(id -u)
[ ! -e /run/docker-stuck ] || exec sleep 600
[ "$(id -u)" = 0 ] || { echo "permission denied while trying to connect to the Docker daemon socket" >&2; exit 1; }
state="Exited (137) 2 minutes ago"; [ -e /run/api-restarted ] && state="Up 1 second"
case $* in
  ps*) echo "${"a".repeat(12)}|api|shop:4|$state";;
  "container inspect"*${"a".repeat(12)})
    echo '${"a".repeat(64)} restart=no interactive=false {"Status":"exited","OOMKilled":true,"ExitCode":137,"Error":""}';;
  "restart ${"a".repeat(12)}") touch /run/api-restarted;;
  *) exit 1;;
esac`;

export const SERVICE_PROGRAMS = { systemctl: SYSTEMCTL, journalctl: JOURNALCTL, docker: DOCKER };

/** This stands in for sudo outside a private machine. It takes the password `secret`, and runs the command as the same user. */
export const SUDO = `
[ "$1" != -n ] || { echo "sudo: a password is required" >&2; exit 1; }
until [ "$typed" = secret ]; do printf %s "$3" >&2; read -r typed || exit 1; done
shift 3; SUDO_USER=$USER exec "$@"`;
