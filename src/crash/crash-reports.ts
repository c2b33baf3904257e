import pLimit from "p-limit";
import type { CrashContext, CrashReporter } from "~/services/crash-reporter";
import type { Sessions } from "~/session/sessions";
import type { SessionState } from "~/session/status";
import type { Workspace } from "~/session/workspace";
import type { SettingsStore } from "~/store/settings";
import { scrub } from "./scrub";

interface ReportContext extends CrashContext {
  sessionState: SessionState | "none";
}

/** The app's side of crash reporting. The service is told nothing before the user opts in, and never a raw error. */
export class CrashReports {
  /** The service takes a moment to switch, and drops what it is told meanwhile. */
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly reporter: CrashReporter | null,
    private readonly settings: SettingsStore,
    sessions: Sessions,
    private readonly workspace: Workspace,
  ) {
    this.followSetting();
    settings.state.subscribe((now, before) => {
      if (now.crashReporting !== before.crashReporting) this.followSetting();
    });
    sessions.changed.subscribe(() => this.followContext());
    workspace.state.subscribe(() => this.followContext());
  }

  /** Records an error that the app did not expect. It never throws. */
  report(error: unknown, { sessionState }: ReportContext = this.context): void {
    if (this.enabled) this.tell((reporter) => reporter.report(scrub(error), { sessionState }));
  }

  private get enabled(): boolean {
    return this.settings.get().crashReporting;
  }

  private get context(): ReportContext {
    return { sessionState: this.workspace.active?.session.status.getState().state ?? "none" };
  }

  private followSetting(): void {
    const { enabled } = this;
    this.tell((reporter) => reporter.setEnabled(enabled));
    this.followContext();
  }

  private followContext(): void {
    if (this.enabled) this.tell((reporter) => reporter.setContext(this.context));
  }

  /** A refusal is dropped: the user can do nothing about it. */
  private tell(message: (reporter: CrashReporter) => unknown): void {
    if (this.reporter) this.inTurn(message, this.reporter).catch(() => {});
  }
}
