#!/bin/sh
# private-machine.ts runs this as the first process of new mount and PID namespaces. It puts empty file systems in
# memory over the folders that accounts, PAM and sudo use, and keeps the namespaces alive until its input closes.
set -eu
[ $$ = 1 ] || { echo "This script runs only in a namespace of its own." >&2; exit 1; }
umask 022

mount -t tmpfs -o mode=755 tmpfs /run
mkdir /run/etc /run/sshd
for name in alternatives ld.so.cache os-release protocols services; do
  [ ! -e "/etc/$name" ] || cp -RP "/etc/$name" /run/etc/
done

# sudo demands that root own it and its plugins, and in a user namespace the machine's root is not root.
cp "$SUDO" /run/sudo-program
chmod 4755 /run/sudo-program
mount --bind /run/sudo-program "$SUDO"
for plugins in /usr/libexec/sudo /usr/lib/sudo; do
  [ -d "$plugins" ] || continue
  cp -RP "$plugins" /run/sudo-plugins
  mount --bind /run/sudo-plugins "$plugins"
  break
done

mount --bind /run/etc /etc
mount -t devpts -o newinstance,ptmxmode=666,gid=5 devpts /dev/pts
for folder in /home /root /srv /var; do mount -t tmpfs -o mode=755 tmpfs "$folder"; done
mount -t tmpfs -o mode=1777 tmpfs /tmp

echo ready
read -r _ || true
