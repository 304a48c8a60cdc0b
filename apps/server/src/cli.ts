#!/usr/bin/env node
import { program } from 'commander';
import { readSettings } from './settings';
import { StartError } from './start-error';

// Each command is loaded when it is called, so that a server holds only what serving needs.
program
  .name('payment-portal')
  .description('Settings come from the environment: see docs/settings.md.');

program
  .command('serve', { isDefault: true })
  .description('serve the API, the web app and the jobs')
  .action(async () => {
    const { serve } = await import('./commands/serve');
    await serve(readSettings(process.env));
  });

program
  .command('demo')
  .description('serve a sandbox with sample data, and print its sign-ins')
  .action(async () => {
    const { demo } = await import('./commands/demo');
    await demo();
  });

program
  .command('reset-password <username>')
  .description("give an owner a new password and end the owner's sign-ins")
  .action(async (username: string) => {
    const { resetOwnerPassword } = await import('./commands/reset-password');
    await resetOwnerPassword(readSettings(process.env), username);
  });

try {
  await program.parseAsync();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(error instanceof StartError ? message : `Stopped: ${message || code}`);
  process.exit(1);
}
