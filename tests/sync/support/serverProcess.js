// The real server in a process of its own, so that it can be killed.
import { startServer } from '../../../server/start.js';

process.on('disconnect', () => process.exit());
process.send((await startServer(JSON.parse(process.argv[2]))).url);
