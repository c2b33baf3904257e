export { PassphraseEditor as default } from "~/components/lock/passphrase-editor";
