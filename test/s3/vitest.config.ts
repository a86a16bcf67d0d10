import { defineConfig } from 'vitest/config';
import server from '../server/vitest.config.ts';

export default defineConfig({ test: { ...server.test, include: ['test/s3/*.test.ts'] } });
