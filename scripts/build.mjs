import { install, performIfStale, server, web } from './steps.mjs';

performIfStale(install);
server.perform();
web.perform();
