import { DEFAULT_PREFERENCES } from '../constants/preferences';
import type { Database, SqlStatement, SqlValue } from '../types/database';
import type {
  AppPreferences,
  OverlaySettings,
  Preferences,
  VoiceSettings,
} from '../types/preferences';
import { SerialQueue } from '../utils/SerialQueue';
import { Store } from '../utils/Store';
import { buildUpsertStatement } from './buildUpsertStatement';
import { APP_TABLE, OVERLAY_TABLE, VOICE_TABLE } from './preferenceTables';
import type { PreferenceTable } from './preferenceTables';
import type { ToastStore } from './ToastStore';

function buildGroupStatement<Group, Row extends Record<string, SqlValue>>(
  table: PreferenceTable<Group, Row>,
  group: Group,
): SqlStatement {
  return buildUpsertStatement(table.name, { ...table.buildRow(group), id: 1 });
}

/**
 * An update changes the state synchronously and then writes it, with no timer. Its promise never
 * rejects: a failed write shows a toast, and the next write includes the unsaved change.
 */
export class PreferencesRepository extends Store<Preferences> {
  private readonly queue = new SerialQueue();
  /** The state that the database holds; null until `loadPreferences` succeeds. */
  private storedState: Preferences | null = null;

  constructor(
    private readonly database: Database,
    private readonly toasts: ToastStore,
  ) {
    super(DEFAULT_PREFERENCES);
  }

  /** Replaces the state with the stored preferences. Rejects when a read fails. */
  loadPreferences(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      const { overlay, voice, app } = DEFAULT_PREFERENCES;
      this.storedState = {
        overlay: await this.readGroup(OVERLAY_TABLE, overlay),
        voice: await this.readGroup(VOICE_TABLE, voice),
        app: await this.readGroup(APP_TABLE, app),
      };
      this.setState(this.storedState);
    });
  }

  updateOverlaySettings(changes: Partial<OverlaySettings>): Promise<void> {
    return this.updateGroup('overlay', changes);
  }

  updateVoiceSettings(changes: Partial<VoiceSettings>): Promise<void> {
    return this.updateGroup('voice', changes);
  }

  updateAppPreferences(changes: Partial<AppPreferences>): Promise<void> {
    return this.updateGroup('app', changes);
  }

  /** Shows no toast on failure, because the user changed no setting. */
  async setLastOpenedScriptId(
    lastOpenedScriptId: string | null,
  ): Promise<void> {
    const state = this.getState();
    if (state.app.lastOpenedScriptId !== lastOpenedScriptId) {
      await this.saveState({
        ...state,
        app: { ...state.app, lastOpenedScriptId },
      });
    }
  }

  private async readGroup<Group, Row extends Record<string, SqlValue>>(
    table: PreferenceTable<Group, Row>,
    defaults: Group,
  ): Promise<Group> {
    const rows = await this.database.executeQuery<Row>(
      `SELECT * FROM ${table.name}`,
    );
    return rows.length > 0 ? table.parseRow(rows[0]) : defaults;
  }

  private async updateGroup<Name extends keyof Preferences>(
    groupName: Name,
    changes: Partial<Preferences[Name]>,
  ): Promise<void> {
    const state = this.getState();
    const definedChanges = Object.fromEntries(
      Object.entries(changes).filter(([, value]) => value !== undefined),
    );
    const isSaved = await this.saveState({
      ...state,
      [groupName]: { ...state[groupName], ...definedChanges },
    });
    if (!isSaved) {
      this.toasts.showToast(
        'Couldn’t save your settings. Free up some space and try again.',
      );
    }
  }

  /** Resolves to false when the write fails. */
  private saveState(state: Preferences): Promise<boolean> {
    this.setState(state);
    return this.queue
      .enqueueTask(() => this.writeState())
      .then(
        () => true,
        () => false,
      );
  }

  /** Writes the latest state, so updates that queue behind a write share the next one. */
  private async writeState(): Promise<void> {
    const state = this.getState();
    if (this.storedState === null || this.storedState === state) {
      return;
    }
    await this.database.executeBatch([
      buildGroupStatement(OVERLAY_TABLE, state.overlay),
      buildGroupStatement(VOICE_TABLE, state.voice),
      buildGroupStatement(APP_TABLE, state.app),
    ]);
    this.storedState = state;
  }
}
