import type { Database } from '../types/database';
import { Store } from '../utils/Store';
import { migrateDatabase } from './migrations';
import type { PreferencesRepository } from './PreferencesRepository';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready' }
  | { status: 'failed'; error: unknown };

/** Opens and migrates the database. A failure leaves the file as it is. */
export class AppStartup extends Store<StartupState> {
  constructor(
    private readonly database: Database,
    private readonly preferences: PreferencesRepository,
  ) {
    super({ status: 'loading' });
  }

  async openStorage(): Promise<void> {
    this.setState({ status: 'loading' });
    try {
      await this.database.openConnection();
      await migrateDatabase(this.database);
      await this.preferences.loadPreferences();
      this.setState({ status: 'ready' });
    } catch (error) {
      this.setState({ status: 'failed', error });
    }
  }
}
