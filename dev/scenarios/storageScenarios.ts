import { createTemporaryDatabase } from '../createPreviewAdapters';
import type { Scenario } from './Scenario';

export const storageScenarios: Scenario[] = [
  {
    name: 'read-failure',
    description: 'The library cannot be read.',
    configureAfterStartup({ database }) {
      database.failReads = true;
    },
  },
  {
    name: 'write-failure',
    description: 'Every write fails. Edit a script, then leave it.',
    configureAdapters({ database }) {
      database.failWrites = true;
    },
  },
  {
    name: 'database-failure',
    description: 'The database does not open.',
    configureAdapters({ database }) {
      database.failOpen = true;
    },
  },
  {
    name: 'database-newer',
    description: 'A newer version of the app wrote the database.',
    async configureAdapters(adapters) {
      adapters.database = await createTemporaryDatabase();
      await adapters.database.executeQuery('PRAGMA user_version = 9999');
    },
  },
];
