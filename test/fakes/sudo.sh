#!/bin/sh
# Stands in for sudo's -n, -S and -p as sudo(8) describes them, and runs the command as the same user.
# Beside it, `password` holds the password that it asks for, if any, and `allowed` a pattern of the commands it allows.
here=${0%/*}
printf '%s\n' "$*" >>"$here/log"
IFS= read -r password <"$here/password"
IFS= read -r allowed <"$here/allowed"

fail() {
  printf '%s\n' "$1" >&2
  exit 1
}

prompt='Password:' interactive=yes stdin=no
while getopts nSp: option; do
  case $option in
  n) interactive=no ;;
  S) stdin=yes ;;
  p) prompt=$OPTARG ;;
  *) exit 1 ;;
  esac
done
shift $((OPTIND - 1))

if [ -n "$password" ]; then
  [ $interactive = yes ] || fail 'sudo: a password is required'
  [ $stdin = yes ] || fail 'sudo: a terminal is required to read the password'
  for try in 1 2 3; do
    printf '%s' "$prompt" >&2
    IFS= read -r given || fail 'sudo: no password was provided'
    [ "$given" != "$password" ] || break
    [ $try != 3 ] || fail 'sudo: 3 incorrect password attempts'
    echo 'Sorry, try again.' >&2
  done
fi

case $* in
$allowed) exec "$@" ;;
*) fail "Sorry, user is not allowed to execute '$*' as root." ;;
esac
