export { PassphraseEditor as default } from "~/areas/lock/passphrase-editor";
