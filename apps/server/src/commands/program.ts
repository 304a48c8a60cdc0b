import { resolve } from 'node:path';
import { program } from 'commander';
import { readSettings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';

// Each command is loaded when it is called, so that a server holds only what serving needs.
program
  .name('payment-portal')
  .description('Settings come from the environment: see docs/settings.md.');

program
  .command('serve', { isDefault: true })
  .description('serve the API, the web app and the jobs')
  .action(async () => {
    const { serveWithWorkers } = await import('./serve');
    await serveWithWorkers(readSettings(process.env));
  });

program
  .command('demo')
  .description('serve a sandbox with sample data, and print its sign-ins')
  .action(async () => {
    const { demo } = await import('./demo');
    await demo();
  });

program
  .command('reset-password <username>')
  .description("give an owner a new password and end the owner's sign-ins")
  .action(async (username: string) => {
    const { resetOwnerPassword } = await import('./reset-password');
    await resetOwnerPassword(readSettings(process.env), username);
  });

program
  .command('check-card-processor')
  .description("run the contract test on CARD_PROCESSOR's adapter, with the processor's test keys")
  .action(async () => {
    const { checkCardProcessor } = await import('./check-card-processor');
    await checkCardProcessor(readSettings(process.env));
  });

const maintenance = () => import('./maintenance');

program
  .command('check')
  .description('verify the database, the books and every photo, and name each record that fails')
  .option('--books-only', 'do not read the photos', false)
  .action(async ({ booksOnly }: { booksOnly: boolean }) =>
    (await maintenance()).check(readSettings(process.env), booksOnly),
  );

program
  .command('backup <folder>')
  .description('copy the database and the photos to a new folder; safe while serving')
  .action(async (folder: string) =>
    (await maintenance()).backUpTo(readSettings(process.env), resolve(folder)),
  );

program
  .command('restore <folder>')
  .description('restore a backup into an empty installation, and check it')
  .option('--replace', 'set an existing SQLite database aside', false)
  .action(async (folder: string, { replace }: { replace: boolean }) =>
    (await maintenance()).restoreFrom(readSettings(process.env), resolve(folder), replace),
  );

program
  .command('move-to-postgres')
  .description("move DATA_DIR's SQLite database to DATABASE_URL, and verify the copy")
  .action(async () => (await maintenance()).move(readSettings(process.env)));

program
  .command('copy-photos <folder>')
  .description('give the photo store each photo that it lacks, from a folder')
  .action(async (folder: string) =>
    (await maintenance()).copyPhotosFrom(readSettings(process.env), resolve(folder)),
  );

program
  .command('stray-photos')
  .description('list photos over a day old that belong to no payment')
  .option('--set-aside, --delete', 'move them to DATA_DIR/stray-photos', false)
  .action(async (options: { delete: boolean }) =>
    (await maintenance()).strayPhotos(readSettings(process.env), options.delete),
  );

const mend = () => import('./mend');

program
  .command('confirm-date')
  .description("confirm that this machine's date is right, so that billing goes on")
  .action(async () => (await mend()).confirmToday(readSettings(process.env)));

program
  .command('resume-numbers [numbers...]')
  .description('after a restore, go on past the highest invoice and receipt numbers issued')
  .option('--nothing-lost', 'none was issued after the backup', false)
  .action(async (numbers: string[], { nothingLost }: { nothingLost: boolean }) =>
    (await mend()).resumeAfter(readSettings(process.env), numbers, nothingLost),
  );

program
  .command('rebuild-balances')
  .description('work out every stored balance again from the rows; safe while serving')
  .action(async () => (await mend()).rebuild(readSettings(process.env)));

// The server runs this one itself.
program.command('nightly', { hidden: true }).action(async () => {
  const { nightly } = await import('./nightly');
  await nightly(readSettings(process.env));
});

// Whatever a command writes holds customers' records.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  const reason = error instanceof StartError ? message : `Stopped: ${message || code}`;
  console.error(reason.replace(/\s*\n\s*/g, ' '));
  process.exit(1);
}
