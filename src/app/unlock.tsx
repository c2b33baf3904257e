export { LockScreen as default } from "~/areas/lock/lock-screen";
