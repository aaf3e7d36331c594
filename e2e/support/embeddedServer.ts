// Production mode insists on PostgreSQL, so without one the tests start it on the embedded database.
import { startServer } from '../../backend/src/server';
import { readSettings } from '../../backend/src/settings';

const server = await startServer({ ...readSettings('serve', process.env), database: {} });
console.log(server.url);
