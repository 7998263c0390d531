import type { Assignment } from '@/logic/model/assignment';
import type { RunEvent } from '@/logic/run/events';
import type { SqlDatabase, SqlStatement } from '@/services/storage';

const DELETION_BATCH_SIZE = 250;
const ORPHANED_EVENTS_SQL =
  'SELECT sequence FROM run_events WHERE run_id NOT IN (SELECT run_id FROM run_sessions) ORDER BY sequence LIMIT ?';

export interface RunSession {
  runId: string;
  teamId: string | null;
  /** A snapshot from the start: its plan applies, but its report can be stale. null for a free run. */
  assignment: Assignment | null;
  startedAt: number;
  isMuted: boolean;
}

export type RunStorage = ReturnType<typeof createRunStorage>;

/** One user's active or unsaved run in SQLite. With a null database nothing is stored. */
export function createRunStorage(userId: string, getDatabase: () => Promise<SqlDatabase | null>) {
  async function runStatements(statements: SqlStatement[]): Promise<void> {
    await (await getDatabase())?.runStatements(statements);
  }

  async function selectJson<Value>(sql: string, id: string): Promise<Value[]> {
    const rows = await (await getDatabase())?.selectRows<{ json: string }>(sql, [id]);
    return (rows ?? []).map(({ json }) => JSON.parse(json) as Value);
  }

  return {
    async readRun(): Promise<{ session: RunSession; events: RunEvent[] } | null> {
      const [session] = await selectJson<RunSession>(
        'SELECT session_json AS json FROM run_sessions WHERE user_id = ?',
        userId,
      );
      if (!session) return null;
      const events = await selectJson<RunEvent>(
        'SELECT event_json AS json FROM run_events WHERE run_id = ? ORDER BY sequence',
        session.runId,
      );
      return { session, events };
    },

    writeSession: (session: RunSession) =>
      runStatements([
        {
          sql: 'INSERT OR REPLACE INTO run_sessions (run_id, user_id, session_json) VALUES (?, ?, ?)',
          params: [session.runId, userId, JSON.stringify(session)],
        },
      ]),

    /** A fix is keyed on its own time, so one that is delivered twice is stored once. */
    appendEvents: (runId: string, events: readonly RunEvent[]) =>
      runStatements(
        events.map((event) => ({
          sql: 'INSERT OR IGNORE INTO run_events (user_id, run_id, type, t, event_json) VALUES (?, ?, ?, ?, ?)',
          params: [
            userId,
            runId,
            event.type,
            event.type === 'fix' ? event.fix.t : event.t,
            JSON.stringify(event),
          ],
        })),
      ),

    /** Its cost does not depend on the length of the run: the events are left to `deleteOrphanedEvents`. */
    deleteSession: (runId: string) =>
      runStatements([{ sql: 'DELETE FROM run_sessions WHERE run_id = ?', params: [runId] }]),

    /** Deletes in batches, because one transaction for a long run blocks a browser's database for seconds. */
    async deleteOrphanedEvents(): Promise<void> {
      const database = await getDatabase();
      while ((await database?.selectRows(ORPHANED_EVENTS_SQL, [1]))?.length) {
        await runStatements([
          {
            sql: `DELETE FROM run_events WHERE sequence IN (${ORPHANED_EVENTS_SQL})`,
            params: [DELETION_BATCH_SIZE],
          },
        ]);
      }
    },
  };
}
