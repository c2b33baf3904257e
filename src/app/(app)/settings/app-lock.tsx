export { LockSettings as default } from "~/areas/lock/lock-settings";
