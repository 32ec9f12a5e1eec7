import { Command } from 'commander';
import { registerAll } from '../register.js';

const command = new Command('import').description('read files into the store; safe to repeat');
await registerAll(command, 'imports');

export const register = (program) => program.addCommand(command);
