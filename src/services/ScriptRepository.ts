import type { Database } from '../types/database';
import type {
  LibraryItem,
  ScriptSummary,
  SearchMatch,
  StoredScript,
} from '../types/library';
import type {
  ReadingPosition,
  Script,
  ScriptContent,
  ScriptEvent,
} from '../types/script';
import type { Listener, Unsubscribe } from '../types/subscription';
import { EventEmitter } from '../utils/EventEmitter';
import { getDisplayTitle, measureText } from '../utils/scriptText';
import { SerialQueue } from '../utils/SerialQueue';
import { sortScripts } from '../utils/sortScripts';
import { applyScriptChanges, buildNewScript } from './applyScriptChanges';
import { deriveCopyTitle } from './deriveCopyTitle';
import { readJsonRows } from './readJsonRows';
import {
  SELECT_SCRIPT,
  SELECT_SUMMARIES_AS_JSON,
  SELECT_UUID,
  UPDATE_READING_POSITION,
  buildBodyUpsert,
  buildDeleteStatements,
  buildRowUpsert,
} from './scriptStatements';
import { SearchIndex } from './search/SearchIndex';

export class ScriptNotFoundError extends Error {
  constructor(scriptId: string) {
    super(`No script has id ${scriptId}.`);
    this.name = 'ScriptNotFoundError';
  }
}

/**
 * Operations run in call order, so a read sees every earlier write. A write changes the row, the
 * body and the search index in one transaction, and emits its event after the commit.
 */
export class ScriptRepository {
  private readonly queue = new SerialQueue();
  private readonly events = new EventEmitter<ScriptEvent>();
  private readonly searchIndex: SearchIndex;
  private lastTimestamp = 0;

  constructor(private readonly database: Database) {
    this.searchIndex = new SearchIndex(database);
  }

  subscribe(listener: Listener<ScriptEvent>): Unsubscribe {
    return this.events.subscribe(listener);
  }

  /** Rejects with `RangeError` when `body` is longer than `MAX_BODY_LENGTH`. */
  createScript(
    body: string,
    details: Partial<Omit<ScriptContent, 'body'>> = {},
  ): Promise<Script> {
    return this.queue.enqueueTask(() =>
      this.insertScript({ ...details, body }),
    );
  }

  getScript(id: string): Promise<Script | null> {
    return this.queue.enqueueTask(() => this.readScript(id));
  }

  /** Resolves to every script without its body, most recently updated first. */
  listScripts(): Promise<ScriptSummary[]> {
    return this.queue.enqueueTask(async () =>
      sortScripts(await this.readSummaries(), 'newest'),
    );
  }

  /** Resolves to the matches, best first. A blank `query` matches every script. */
  searchScripts(query: string): Promise<SearchMatch[]> {
    return query.trim() === ''
      ? this.listScripts()
      : this.queue.enqueueTask(() => this.searchIndex.findMatches(query));
  }

  /** Highlights `query` in `matches`. It reads their bodies, so pass one page at a time. */
  getSearchResults(
    query: string,
    matches: SearchMatch[],
  ): Promise<LibraryItem[]> {
    return this.queue.enqueueTask(() =>
      this.searchIndex.readResults(query, matches),
    );
  }

  /** Rejects with `ScriptNotFoundError`, or with `RangeError` as `createScript` does. */
  updateScript(id: string, changes: Partial<ScriptContent>): Promise<Script> {
    return this.queue.enqueueTask(async () => {
      const storedScript = await this.readExistingScript(id);
      const script = applyScriptChanges(
        storedScript,
        changes,
        this.createTimestamp(),
      );
      return script === storedScript ? script : this.writeScript(script);
    });
  }

  /** The copy has a title of its own and no reading position. */
  duplicateScript(id: string): Promise<Script> {
    return this.queue.enqueueTask(async () => {
      const original = await this.readExistingScript(id);
      const existingTitles = (await this.readSummaries()).map(getDisplayTitle);
      return this.insertScript({
        body: original.body,
        language: original.language,
        customTitle: deriveCopyTitle(getDisplayTitle(original), existingTitles),
      });
    });
  }

  /** Does nothing when the script is deleted or `position.bodyRevision` is not current. */
  saveReadingPosition(position: ReadingPosition): Promise<void> {
    const { scriptId, bodyRevision, characterIndex } = position;
    return this.queue.enqueueTask(async () => {
      const updatedRows = await this.database.executeQuery<
        Pick<Script, 'lastScrollOffset'>
      >(UPDATE_READING_POSITION, [characterIndex, scriptId, bodyRevision]);
      for (const { lastScrollOffset } of updatedRows) {
        this.events.emit({ type: 'positionSaved', scriptId, lastScrollOffset });
      }
    });
  }

  /** Resolves to the deleted script, for `restoreScript`, or to null when no script has `id`. */
  deleteScript(id: string): Promise<Script | null> {
    return this.queue.enqueueTask(async () => {
      const script = await this.readScript(id);
      if (script !== null) {
        await this.database.executeBatch(buildDeleteStatements(id));
        this.events.emit({ type: 'deleted', scriptId: id });
      }
      return script;
    });
  }

  /** Undoes a deletion: `script` keeps its id, dates and reading position. */
  restoreScript(script: Script): Promise<Script> {
    return this.queue.enqueueTask(() =>
      this.writeScript({ ...script, ...measureText(script.body) }),
    );
  }

  /** Strictly increasing, so that two writes in one millisecond sort in their real order. */
  private createTimestamp(): number {
    this.lastTimestamp = Math.max(Date.now(), this.lastTimestamp + 1);
    return this.lastTimestamp;
  }

  private readSummaries(): Promise<ScriptSummary[]> {
    return readJsonRows(this.database, SELECT_SUMMARIES_AS_JSON);
  }

  private async readScript(id: string): Promise<StoredScript | null> {
    const rows = await this.database.executeQuery<StoredScript>(SELECT_SCRIPT, [
      id,
    ]);
    return rows[0] ?? null;
  }

  private async readExistingScript(id: string): Promise<StoredScript> {
    const script = await this.readScript(id);
    if (script === null) {
      throw new ScriptNotFoundError(id);
    }
    return script;
  }

  private async insertScript(content: Partial<ScriptContent>): Promise<Script> {
    const [{ id }] =
      await this.database.executeQuery<Pick<Script, 'id'>>(SELECT_UUID);
    return this.writeScript(
      buildNewScript(id, content, this.createTimestamp()),
    );
  }

  private async writeScript(script: StoredScript): Promise<Script> {
    await this.database.executeBatch([
      buildRowUpsert(script),
      buildBodyUpsert(script),
      this.searchIndex.buildUpsert(script),
    ]);
    this.events.emit({ type: 'saved', script });
    return script;
  }
}
