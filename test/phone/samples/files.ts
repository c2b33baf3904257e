import { showPermissions } from "~/areas/files/file-permissions-sheet";

export const sheets = {
  "file-permissions": () => [showPermissions, { name: "www", kind: "directory", mode: 0o2775, submit: async () => {} }],
};
