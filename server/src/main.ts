import { createApp } from "./app";
import { openDatabase } from "./database";
import { createLogger } from "./logger";
import { loadSettings } from "./settings";
import { createStores } from "./stores/createStores";

const logger = createLogger();

async function runServer() {
  const settings = loadSettings(process.env);
  const app = await createApp({
    logger,
    stores: createStores(settings),
    pool: await openDatabase(settings.DATABASE_URL, logger),
    price: { price: settings.PRICE, currency: settings.CURRENCY },
    trustedProxies: settings.TRUSTED_PROXIES,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
  });

  // The listeners stay registered, because npm forwards a signal that the terminal has already sent.
  const shutdownSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  await app.listen({ host: settings.HOST, port: settings.PORT });
  await shutdownSignal;
  logger.info("Shutting down");
  await app.close();
}

runServer().catch((error: unknown) => {
  logger.fatal(error);
  process.exitCode = 1;
});
