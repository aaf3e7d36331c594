import { fileURLToPath } from 'node:url';

export const BACKEND_ROOT = fileURLToPath(new URL('..', import.meta.url));
