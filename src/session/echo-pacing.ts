import type { SshConnection, SshTransport } from "~/ssh/transport";
import type { Sessions } from "./sessions";

/**
 * This class has copies and tunnels hold back while a live terminal is in view, and at no other time. It does so on
 * every connection that is dialled through it, since they all queue at the phone's one radio.
 */
export class EchoPacing {
  readonly keys: SshTransport["keys"];

  private readonly open = new Set<SshConnection>();
  private inView = false;

  constructor(private readonly transport: SshTransport) {
    this.keys = transport.keys;
  }

  async connect(...request: Parameters<SshTransport["connect"]>): Promise<SshConnection> {
    const ssh = await this.transport.connect(...request);
    this.open.add(ssh);
    void ssh.ended.then(() => this.open.delete(ssh));
    if (this.inView) ssh.setInteractive(true);
    return ssh;
  }

  follow(sessions: Sessions): void {
    const update = () => {
      const inView = sessions.state.getState().live.some(({ terminal }) => terminal.visible.getState());
      if (inView === this.inView) return;
      this.inView = inView;
      for (const ssh of this.open) ssh.setInteractive(inView);
    };
    sessions.state.subscribe(({ live }) => {
      // A store keeps a listener only once, however often it is given.
      for (const { terminal } of live) terminal.visible.subscribe(update);
      update();
    });
  }
}
