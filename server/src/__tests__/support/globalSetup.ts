import { runAdminQuery } from "./scratchDatabase";

/** Stops the run with one line when there is no PostgreSQL, instead of failing every test. */
export default async function checkDatabaseAvailable() {
  try {
    await runAdminQuery("SELECT 1");
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `The server tests need PostgreSQL (${message || code}): set DATABASE_URL, or run "pg_virtualenv npm test".`,
    );
    process.exit(1);
  }
}
