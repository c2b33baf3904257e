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

/** The crash reporting service is told nothing before the user opts in, and never a raw error. */
export class CrashReports {
  /** The service takes a moment to switch, and drops what it is told meanwhile. */
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly reporter: CrashReporter | null,
    private readonly settings: SettingsStore,
    sessions: Sessions,
    private readonly workspace: Workspace,
  ) {
    this.sendSetting();
    settings.state.subscribe((now, before) => {
      if (now.crashReporting !== before.crashReporting) this.sendSetting();
    });
    sessions.changed.subscribe(() => this.sendContext());
    workspace.state.subscribe(() => this.sendContext());
  }

  /** Records an error that the app did not expect. It never throws. */
  report(error: unknown, { sessionState }: ReportContext = this.context): void {
    if (this.enabled) this.callReporter((reporter) => reporter.report(scrub(error), { sessionState }));
  }

  private get enabled(): boolean {
    return this.settings.get().crashReporting;
  }

  private get context(): ReportContext {
    return { sessionState: this.workspace.active?.session.status.getState().state ?? "none" };
  }

  private sendSetting(): void {
    const { enabled } = this;
    this.callReporter((reporter) => reporter.setEnabled(enabled));
    this.sendContext();
  }

  private sendContext(): void {
    if (this.enabled) this.callReporter((reporter) => reporter.setContext(this.context));
  }

  /** Calls the service in turn. A failure is dropped, since the user can do nothing about it. */
  private callReporter(call: (reporter: CrashReporter) => unknown): void {
    if (this.reporter) this.inTurn(call, this.reporter).catch(() => {});
  }
}
