import { useSudo } from "~/areas/sudo/use-sudo";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import type { Transfer } from "~/transfers/transfer";

/** Asks for sudo, connecting first if need be. Then a refused request is retried, and all that waited for sudo go on. */
export function useTransferSudo(): (transfer: Transfer) => void {
  const { transfers } = useCore();
  const attempt = useAttempt();
  const offerSudo = useSudo();

  return ({ id, waitingFor, access: { connection } }) =>
    attempt(async () => {
      const lease = connection.lease({ purpose: "files" });
      try {
        await lease.whenOpen();
        const root = await offerSudo(connection);
        if (!root) return;
        if (!waitingFor) transfers.retryAsRoot(id, root);
        transfers.resumeAsRoot(root);
      } finally {
        lease.release();
      }
    });
}
