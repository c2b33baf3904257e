import { showLicence } from "~/areas/about/licence-sheet";

const inState = (state) => async (core) => {
  await core.lock.check();
  // The screen asks for biometrics as it mounts. Here the prompt stays up.
  core.lock.unlock = () => new Promise(() => {});
  core.lock.state.setState(state);
};

export const routes = {
  "/unlock": [
    inState({ phase: "sealed" }),
    inState({ phase: "sealed", fault: "changed" }),
    inState({ phase: "sealed", fault: "changed", recoverable: false }),
  ],
  "/settings/app-lock": [inState({ phase: "off" }), inState({ phase: "open", fault: "changed", recoverable: false })],
};

export const sheets = {
  licence: () => [showLicence, { name: "Whelk", text: "MIT License\n\nPermission is granted." }],
};
