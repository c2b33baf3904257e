import { showPermissions } from "~/areas/files/file-permissions-sheet";
import { showPlaces } from "~/areas/files/places-sheet";

export const sheets = {
  places: () => [showPlaces, { hostId: "web", current: "/var/log" }],
  "file-permissions": () => [showPermissions, { name: "www", kind: "directory", mode: 0o2775, submit: async () => {} }],
};
