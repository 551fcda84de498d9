import * as fc from 'fast-check';

import type {Manifest} from '../../../app/domain/snapshot/manifest';
import {
  buildBoard,
  buildEntry,
  buildSchedule,
  openSecondLibrary,
  type TestLibrary,
} from '../../database/testLibrary';

const ACTION_TYPES = [
  'create',
  'edit',
  'delete',
  'backUp',
  'backUpWithLostResponse',
  'restore',
  'restoreEarlier',
  'rollBackServer',
] as const;

const actionArbitrary = fc.record({
  // Edits are the most frequent action, so that conflicts are common.
  type: fc.oneof(
    fc.constant('edit' as const),
    fc.constantFrom(...ACTION_TYPES),
  ),
  deviceIndex: fc.nat(2),
  /** Selects an item or a revision, modulo their number. */
  selector: fc.nat(20),
});

type Action =
  typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/**
 * Each edit appends an entry with a unique text. An edit may vanish from a
 * device only when a caregiver deletes an item that holds it.
 */
class Simulation {
  revisions: Manifest[] = [];
  readonly editTexts = new Set<string>();
  private editCount = 0;

  async runAction(device: TestLibrary, {type, selector}: Action) {
    const {items} = await device.snapshots.read();
    const item = items[selector % items.length];
    const revision = this.revisions[selector % this.revisions.length];
    const current = this.revisions.at(-1);

    if (type === 'create' || (type === 'edit' && !item)) {
      const build = selector % 2 === 0 ? buildBoard : buildSchedule;
      const entries = [this.createEntry(item?.id)];
      await device.items.save(
        build({id: device.services.ids.createId(), entries}),
      );
    } else if (type === 'edit' && item.entries.length < 6) {
      const entries = [...item.entries, this.createEntry()];
      await device.items.save({...item, entries});
    } else if (type === 'delete' && item) {
      item.entries.forEach(entry => this.editTexts.delete(entry.text));
      await device.items.delete(item.id);
    } else if (type === 'backUp') {
      await this.backUp(device);
    } else if (type === 'backUpWithLostResponse') {
      await this.commitManifest(device);
    } else if (type === 'restore' && current) {
      await device.mergeManifest(current, 'restore');
    } else if (type === 'restoreEarlier' && revision) {
      await device.mergeManifest(revision, 'import');
    } else if (type === 'rollBackServer') {
      this.revisions.pop();
    }
  }

  async backUp(device: TestLibrary) {
    await device.backupState.completeBackup(await this.commitManifest(device));
  }

  /** Merges first if the server would answer 412. */
  private async commitManifest(device: TestLibrary) {
    const current = this.revisions.at(-1);
    const {baseRevision} = await device.backupState.get();
    if (current && current.revision !== baseRevision) {
      await device.mergeManifest(current, 'beforeBackup');
    }
    const manifest = await device.readManifest();
    this.revisions.push(manifest);
    return manifest;
  }

  private createEntry(targetId?: string) {
    const text = `edit-${++this.editCount}`;
    this.editTexts.add(text);
    return buildEntry(text, {
      link: targetId ? {type: 'board', targetId} : null,
    });
  }
}

it('loses no edit in any history of three devices', async () => {
  const histories = fc.array(actionArbitrary, {maxLength: 50, size: 'max'});

  await fc.assert(
    fc.asyncProperty(histories, async actions => {
      const devices = await Promise.all(['a', 'b', 'c'].map(openSecondLibrary));
      const simulation = new Simulation();
      for (const action of actions) {
        await simulation.runAction(devices[action.deviceIndex], action);
      }
      for (const device of devices) {
        await simulation.backUp(device);
      }

      const backedUpTexts = simulation.revisions
        .at(-1)
        ?.records.items.flatMap(item => item.entries.map(entry => entry.text));
      expect(backedUpTexts).toEqual(
        expect.arrayContaining([...simulation.editTexts]),
      );
    }),
    {seed: 1, numRuns: 150},
  );
});
