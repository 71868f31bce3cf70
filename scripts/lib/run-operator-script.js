/**
 * Runs an operator command against the Firebase project in GCLOUD_PROJECT. `main` must import the
 * Admin SDK dynamically, after the check. A failure prints its message and exits with 1.
 */
export async function runOperatorScript(main) {
  try {
    if (!process.env.GCLOUD_PROJECT) throw new Error('Missing configuration: GCLOUD_PROJECT');
    await main();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
