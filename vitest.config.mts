import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// West of Greenwich, where a date parsed as UTC falls on the day before.
process.env.TZ = 'America/Lima';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@': folder('./src'), '@test': folder('./test') } },
  test: {
    include: ['{src,plugins,scripts,test}/**/*.test.ts'],
    setupFiles: ['./test/seedProperties.ts'],
    globalSetup: ['./test/temporaryFolder.ts'],
    testTimeout: 600_000,
  },
});
