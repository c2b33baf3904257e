import { showExistingFiles } from "~/areas/transfers/existing-files-sheet";
import { showFailedEntries } from "~/areas/transfers/failed-entries-sheet";

const entries = [
  { path: "ssl/private", isFolder: true, error: "permissionDenied" },
  { path: "localtime", isFolder: false, error: "symlinkNotFollowed" },
];

export const sheets = {
  "existing-files": [() => [showExistingFiles, { folder: "/srv/site", taken: ["a", "b", "c", "d", "css/e"] }]],
  "failed-entries": [() => [showFailedEntries, { title: "Not copied from etc", entries, offersSudo: true }]],
};
