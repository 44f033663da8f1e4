import { access, constants, mkdir } from 'node:fs/promises';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApp } from './app';
import { openDatabase } from './config/database';
import { ConfigurationError } from './config/environment';
import type { ServerSettings } from './config/settings';
import type { ServerAdapters, ServerContext } from './context';
import { scheduleExpiredRowDeletion } from './jobs/deleteExpiredRows';
import { startJobQueue } from './jobs/jobQueue';
import { scheduleAcknowledgementRetries } from './jobs/retryAcknowledgements';
import { startRevocationWorker } from './jobs/revokeRefreshTokens';
import { startHttpServer } from './startHttpServer';

export interface RunningServer {
  context: ServerContext;
  httpServer: Server;
  port: number;
  stop(): Promise<void>;
}

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.R_OK | constants.W_OK);
  } catch (error) {
    throw new ConfigurationError(`MEDIA_DIRECTORY must be a writable directory: ${(error as Error).message}`);
  }
}

export async function startServer(
  settings: ServerSettings,
  adapters: ServerAdapters,
  webHandler: RequestHandler,
): Promise<RunningServer> {
  await prepareMediaDirectory(settings.mediaDirectory);
  const sequelize = await openDatabase(settings.databaseUrl);
  const jobQueue = await startJobQueue(settings.databaseUrl, adapters.logger);
  const context: ServerContext = { ...adapters, settings, sequelize, jobQueue };
  await scheduleExpiredRowDeletion(context);
  await scheduleAcknowledgementRetries(context);
  await startRevocationWorker(context);

  const listener = await startHttpServer(createApp(context, webHandler), settings.host, settings.port);
  const { port } = listener.httpServer.address() as AddressInfo;
  adapters.logger.info({ host: settings.host, port, publicUrl: settings.publicUrl }, 'Server started');

  async function stop(): Promise<void> {
    await listener.stop();
    await jobQueue.stop({ graceful: false });
    await sequelize.close();
    adapters.logger.info('Server stopped');
  }

  return { context, httpServer: listener.httpServer, port, stop };
}
