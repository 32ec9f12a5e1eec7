#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { registerAll } from './register.js';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const program = new Command('fmd')
  .description('Run and manage the Financial Market Data server.')
  .version(version);
await registerAll(program, 'commands');

try {
  await program.parseAsync();
} catch (error) {
  console.error(`fmd: ${error.message || error.code}`);
  process.exit(1);
}
