import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';

// Adds the service worker to Expo's web export, and the compressed copies that the server sends.

const DIST = 'dist';
const NAMED_BY_CONTENT = /^(_expo|assets)\b/;

const files = readdirSync(DIST, { recursive: true, encoding: 'utf8' })
  .filter((name) => statSync(join(DIST, name)).isFile())
  .map((name) => ({ name, content: readFileSync(join(DIST, name)) }));

const appFiles = files.map(({ name, content }) => ({
  url: `/${name.replaceAll(sep, '/')}`,
  // Without a revision, the worker takes a file from the browser's cache and does not fetch it again.
  revision: NAMED_BY_CONTENT.test(name)
    ? null
    : createHash('sha256').update(content).digest('hex').slice(0, 16),
}));

buildSync({
  entryPoints: ['web/service-worker.ts'],
  outdir: DIST,
  bundle: true,
  minify: true,
  define: { APP_FILES: JSON.stringify(appFiles) },
});

for (const { name, content } of files.filter((file) => /\.(js|css|ttf)$/.test(file.name))) {
  writeFileSync(join(DIST, `${name}.br`), brotliCompressSync(content));
  writeFileSync(join(DIST, `${name}.gz`), gzipSync(content, { level: 9 }));
}
