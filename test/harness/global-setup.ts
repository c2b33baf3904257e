export { buildBinaries as default } from "../../dev/processes/binaries";
