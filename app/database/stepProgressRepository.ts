import dayjs from 'dayjs';

import type {Schedule, StepProgress} from '../domain/records';
import type {SqlConnection} from '../services/sqlite/Sqlite';
import {readItem, updateInProgressAt} from './itemQueries';
import {itemTable, progressTable, toProgress, toProgressRow} from './itemRows';
import type {RepositoryContext} from './repositoryContext';
import {VISIBLE_TO_LEARNER} from './table';

export interface ScheduleInProgress {
  schedule: Schedule;
  progress: StepProgress[];
}

/** Takes a schedule id and the start of the local day. */
const IS_EXPIRED =
  '(changed_at < ?2 AND (SELECT resets_daily FROM items WHERE id = ?1) IS 1)';

export function createStepProgressRepository({
  database,
  getTimestamp,
}: RepositoryContext) {
  const getDayStart = () => dayjs(getTimestamp()).startOf('day').toISOString();

  async function readCurrentProgress(sql: SqlConnection, scheduleId: string) {
    const rows = await progressTable.select(
      sql,
      `WHERE item_id = ?1 AND NOT ${IS_EXPIRED} ORDER BY rowid`,
      [scheduleId, getDayStart()],
    );
    return rows.map(toProgress);
  }

  return {
    /** Leaves out progress from an earlier local day if the schedule resets daily. */
    list: (scheduleId: string) =>
      database.runExclusive(sql => readCurrentProgress(sql, scheduleId)),

    set: (scheduleId: string, step: Omit<StepProgress, 'changedAt'>) =>
      database.runTransaction(async (sql): Promise<StepProgress> => {
        const progress = {...step, changedAt: getTimestamp()};
        await sql.run(
          `DELETE FROM step_progress WHERE item_id = ?1 AND ${IS_EXPIRED}`,
          [scheduleId, getDayStart()],
        );
        await progressTable.upsert(sql, [toProgressRow(scheduleId, progress)]);
        await updateInProgressAt(sql, [scheduleId]);
        return progress;
      }),

    reset: (scheduleId: string) =>
      database.runTransaction(async sql => {
        await sql.run('DELETE FROM step_progress WHERE item_id = ?', [
          scheduleId,
        ]);
        await updateInProgressAt(sql, [scheduleId]);
      }),

    /** The most recently played schedule that is started and has an open step. */
    findScheduleInProgress: (learnerId: string | null) =>
      database.runExclusive(async (sql): Promise<ScheduleInProgress | null> => {
        const [row] = await itemTable.select(
          sql,
          `WHERE in_progress_at IS NOT NULL AND ${VISIBLE_TO_LEARNER}
             AND (NOT resets_daily OR in_progress_at >= ?2)
           ORDER BY in_progress_at DESC LIMIT 1`,
          [learnerId, getDayStart()],
        );
        const schedule = row ? await readItem(sql, row.id) : null;
        if (schedule?.kind !== 'schedule') {
          return null;
        }
        const progress = await readCurrentProgress(sql, schedule.id);
        return {schedule, progress};
      }),
  };
}
