import { ensure } from './steps.js';

ensure('server');
ensure('web');
process.env.DEMO ??= '1';
await import('../backend/dist/main.js');
