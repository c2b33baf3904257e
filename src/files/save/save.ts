import { AppError, hasCode, throwIfAborted } from "~/errors/app-error";
import { joinPath, parentPath } from "~/ssh/remote-path";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import { both, ifRefused } from "../refusals";
import { commit } from "./commit";
import { findTarget, type Target, versionOf } from "./conflicts";
import type { SaveContext } from "./context";
import { type Plan, Planner } from "./plan";
import { Staging } from "./staging";

/** A save is planned again when its file changes meanwhile, or when the server refuses the plan. */
const MOST_PLANS = 5;

/** These folders have refused a temporary file or a rename. A batch of new files would otherwise be sent twice. */
const foldersWithoutRename = new WeakMap<Sftp, Set<RemotePath>>();
/** A batch asks only once whether files can be removed from its folder. A no is not kept, since its cause may pass. */
const removalAnswers = new WeakMap<Sftp, Map<RemotePath, Promise<boolean>>>();

/** Saves one file: it sends the contents to a temporary file, makes a plan, looks at the file once more, and commits. */
export async function save(context: SaveContext): Promise<void> {
  const { sftp, request } = context;
  // An edited file is all but sure to exist, so the server's shell can start at once.
  if (request.expected) context.commandsFor(request.path).catch(() => {});
  const finding = request.nameWasFree
    ? Promise.resolve<Target>({ path: request.path, stat: undefined, nameTaken: false })
    : findTarget(sftp, request.path);
  const [first, mayStageNewFile] = await both(finding, isWorthStaging(context));

  const staging = new Staging(context, first.stat);
  let failure: unknown;
  try {
    const folders = first.stat || mayStageNewFile ? [parentPath(first.path)] : [];
    await planAndCommit(context, staging, await sendContents(context, first, () => staging.writeIn(folders)));
  } catch (error) {
    failure = error;
    throw error;
  } finally {
    await staging.release(failure);
  }
}

/** A new file goes straight to its own name where a temporary one could not be renamed, or could never be removed. */
async function isWorthStaging({ sftp, request, log }: SaveContext): Promise<boolean> {
  const folder = parentPath(request.path);
  const answers = removalAnswers.get(sftp) ?? new Map<RemotePath, Promise<boolean>>();
  async function allowsRemoval(): Promise<boolean> {
    try {
      // A server that forbids removing says so even of a name that does not exist.
      await sftp.removeFile(joinPath(folder, `whelk-${log.newId()}`));
    } catch (error) {
      if (!hasCode(error, "notFound")) answers.delete(folder);
      if (hasCode(error, "permissionDenied")) return false;
      ifRefused(error);
    }
    return true;
  }
  const answer = answers.get(folder) ?? allowsRemoval();
  removalAnswers.set(sftp, answers.set(folder, answer));
  return (await answer) && !foldersWithoutRename.get(sftp)?.has(folder);
}

/** Runs `send`, and resolves with the target once that may be written over. */
async function sendContents(context: SaveContext, first: Target, send: () => Promise<void>): Promise<Target> {
  const { path, stat } = first;
  // An upload sends nothing before it is wanted. An edit is sent while the old contents come down for comparing.
  const settling = context.conflicts.settle(first);
  if (!context.request.expected) await settling;
  // What the plan will ask of the server is asked while the contents are on their way.
  if (stat) {
    context
      .commandsFor(path)
      .then((commands) => (commands ? undefined : context.canWriteInPlace(path, stat)))
      .catch(() => {});
  }
  const [target] = await both(settling, send());
  return target;
}

async function planAndCommit(context: SaveContext, staging: Staging, first: Target): Promise<void> {
  const { sftp, request, conflicts } = context;
  const planner = new Planner(context, staging);
  const lookAgain = async (seen?: Target): Promise<Target> =>
    conflicts.settle(seen ?? (await findTarget(sftp, request.path)));

  for (let target = first, plans = 0; plans < MOST_PLANS; plans++) {
    const planned = target;
    const plan = await planner.plan(planned);
    // Creating replaces nothing, so a name that was free needs no second look.
    if (planned.nameTaken) target = await lookAgain(plan.way === "replace" ? plan.lastLook : undefined);
    if (!stillHolds(plan, planned, target)) continue;

    throwIfAborted(request.signal);
    request.onCommit?.();
    const outcome = await commit(context, staging, plan, target.path);
    if (plan.way === "ownName") {
      foldersWithoutRename.set(
        sftp,
        (foldersWithoutRename.get(sftp) ?? new Set<RemotePath>()).add(parentPath(target.path)),
      );
    }
    if (outcome === "saved") return;
    if (outcome === "renameRefused") planner.obstacle = "unmovable";
    target = await lookAgain();
  }
  throw new AppError("sourceChanged");
}

/** Every plan rests on the file's owner and mode. A backup is also out of date once the contents change. */
function stillHolds(plan: Plan, planned: Target, now: Target): boolean {
  const samePermissions = (["mode", "uid", "gid"] as const).every(
    (field) => planned.stat?.[field] === now.stat?.[field],
  );
  return (
    planned.path === now.path && samePermissions && (plan.way !== "inPlace" || versionOf(planned) === versionOf(now))
  );
}
