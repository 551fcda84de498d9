import type {Schedule} from '../../domain/records';
import type {ProgressByEntryId} from '../../domain/scheduleProgress';
import type {StepActions} from '../../hooks/useStepActions';

/** The props of the view of each schedule format. */
export interface StepViewProps {
  schedule: Schedule;
  progress: ProgressByEntryId;
  /** The first open step, or null when there is none. */
  currentIndex: number | null;
  actions: StepActions;
}
