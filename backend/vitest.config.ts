import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/**
 * A test file opens up to 10 connections, and each server process that it starts up to 13 more.
 * More workers could exceed PostgreSQL's default `max_connections` of 100.
 */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    maxWorkers: Math.max(1, Math.min(MAX_WORKER_COUNT, availableParallelism() - 1)),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
