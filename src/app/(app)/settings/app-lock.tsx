export { LockSettings as default } from "~/components/lock/lock-settings";
