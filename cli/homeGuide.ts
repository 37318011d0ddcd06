#!/usr/bin/env node
// The `home-guide` command.
import { join } from 'node:path';
import { version } from '../package.json';
import { serve } from './serve';

const defaultPort = 4663;

const help = `Home Guide remembers where things are in your home.

Usage:
  home-guide [serve]
      Serve the app to this computer, at http://localhost:${defaultPort}/
  home-guide open BACKUP OUT_DIR
      Write a backup file or folder out as plain photos and home.json.
      It reads the recovery words from standard input.
  home-guide --version
  home-guide --help

PORT chooses another port. A browser keeps a separate home for each port, so
use the same one every time.`;

async function serveApp(): Promise<void> {
  const setting = process.env.PORT || String(defaultPort);
  const port = Number(setting);
  if (!/^\d+$/.test(setting) || port < 1 || port > 65535) {
    throw new Error(`PORT must be a number from 1 to 65535, not "${setting}".`);
  }
  const { address } = await serve(join(__dirname, '../dist/web'), port).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${port} is busy. If Home Guide is already running, open http://localhost:${port}/\n` +
          'Otherwise stop the other program, or set PORT. A browser keeps a separate home for each port.',
      );
    },
  );
  console.log(`Home Guide is at ${address}\nPress Ctrl+C to stop.`);
}

async function main([command = 'serve', ...args]: string[]): Promise<void> {
  if ([command, ...args].some((arg) => arg === '--help' || arg === '-h')) return console.log(help);
  if (command === '--version' || command === '-v') return console.log(version);
  if (command === 'open') return (await import('./open')).run(args);
  if (command === 'serve' && args.length === 0) return serveApp();
  throw new Error(`Unknown command: ${process.argv.slice(2).join(' ')}\n\n${help}`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
