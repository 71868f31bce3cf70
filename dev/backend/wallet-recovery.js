const INTERVAL_MS = 20_000;

/** Runs `recoverWallets` on `server` periodically, because the emulator fires no schedule. */
export function scheduleWalletRecovery(server, onExit) {
  async function runRecovery() {
    await server.functions.recoverWallets.run().catch(console.error);
    timer.refresh();
  }

  const timer = setTimeout(runRecovery, INTERVAL_MS);
  onExit(() => clearTimeout(timer));
}
