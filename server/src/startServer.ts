import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApp } from './app';
import { connectDatabase, migrateDatabase } from './config/database';
import type { ServerSettings } from './config/settings';
import type { ServerAdapters, ServerContext } from './context';
import { startJobQueue } from './jobs/jobQueue';

export interface RunningServer {
  context: ServerContext;
  httpServer: Server;
  port: number;
  stop(): Promise<void>;
}

export async function startServer(
  settings: ServerSettings,
  adapters: ServerAdapters,
  webHandler: RequestHandler,
): Promise<RunningServer> {
  const sequelize = connectDatabase(settings.databaseUrl);
  await migrateDatabase(sequelize);
  const jobQueue = await startJobQueue(settings.databaseUrl, adapters.logger);
  const context: ServerContext = { ...adapters, settings, sequelize, jobQueue };

  const httpServer = createServer(createApp(context, webHandler)).listen(settings.port, settings.host);
  await once(httpServer, 'listening');

  async function stop(): Promise<void> {
    httpServer.close();
    httpServer.closeAllConnections();
    await jobQueue.stop({ graceful: false });
    await sequelize.close();
  }

  return { context, httpServer, port: (httpServer.address() as AddressInfo).port, stop };
}
