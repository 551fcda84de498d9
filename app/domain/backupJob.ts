export type Job =
  /** `mayMerge`: the caregiver has agreed to add a newer backup to the device first. */
  | {type: 'backup'; mayMerge?: boolean}
  /** A null `revision` restores the current one. */
  | {type: 'restore'; revision: string | null};
