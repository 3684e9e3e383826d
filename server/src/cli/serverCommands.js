import {migrateDatabase} from '../database/connect.js';
import {updateAppConfig} from '../services/appConfig.js';
import {forceFullSync} from '../services/restore.js';
import {createAction, withDatabase} from './support.js';

export const addServerCommands = program => {
  program
    .command('migrate')
    .description('apply pending database migrations')
    .action(async () => {
      const migrationNames = await withDatabase(migrateDatabase);
      console.log(
        migrationNames.length > 0
          ? `Applied ${migrationNames.join(', ')}`
          : 'The database is up to date.',
      );
    });

  program
    .command('set-config')
    .description("change the app's configuration, and print all of it")
    .option('--min-version <version>', 'older apps must update')
    .option('--latest-version <version>', 'older apps show an update banner')
    .option('--match-radius-m <metres>', 'the largest distance that passes')
    .option('--warn-radius-m <metres>', 'the largest distance that only warns')
    .option('--currency-code <code>', 'ISO 4217')
    .option('--android-store-url <url>')
    .option('--ios-store-url <url>')
    .action(createAction(updateAppConfig));

  program
    .command('force-sync')
    .description('after a restore, make every phone download its cases again')
    .action(
      createAction(async context => {
        await forceFullSync(context);
        return {forced: true};
      }),
    );
};
