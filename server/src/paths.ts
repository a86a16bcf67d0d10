import { fileURLToPath } from 'node:url';

// This file is one folder below the package, both as source and when built.
const inPackage = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inPackage('migrations');
export const BUNDLED_CATALOG_DIR = inPackage('catalog');
export const WEB_APP_DIR = inPackage('../app/dist');
