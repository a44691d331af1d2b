import { runCommand } from './config/runCommand.js';
import { runServer } from './config/runServer.js';

await runCommand(runServer);
