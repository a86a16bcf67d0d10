import cors from '@fastify/cors';
import { startJobs } from '../server/src/jobs/runner';
import { createServer } from '../server/src/server';
import { openDevServices, type DevSettings } from './services';

// The process that main.ts starts, and starts again whenever the server's source changes.

export interface DevServerSettings extends DevSettings {
  host: string;
  port: number;
  /** The bundler serves the app from addresses of its own. */
  appOrigins: string[];
}

const settings = JSON.parse(String(process.env.DEV_SERVER_SETTINGS)) as DevServerSettings;
const services = await openDevServices(settings);
const server = await createServer(services);
await server.register(cors, { origin: settings.appOrigins, methods: '*', maxAge: 3600 });
await server.listen({ host: settings.host, port: settings.port });
startJobs(services);
