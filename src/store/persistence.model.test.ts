import * as fc from 'fast-check';
import { createFakeServices } from '../../dev/services.fake';
import { buildCoverLetter, buildResume } from '../../tests/support/builders';
import { createFaultyStorage } from '../../tests/support/createFaultyStorage';
import { launchLibrary } from '../../tests/support/launchLibrary';
import { listImagePaths } from '../services/storage/imagePaths';
import type { Library } from '../services/storage/library';
import { removeCoverLetter, saveCoverLetter } from './coverLetterStore';
import { removeDraft, saveDraft } from './draftStore';
import { flushPendingWrites, getLibraryWriter, stopPersistence } from './persistence';
import { addResume, removeResume } from './resumeStore';

const SEED = 20270109;
const RUN_COUNT = 500;
const IDS = ['a', 'b', 'c'];

const commandArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('saveResume', 'saveLetter', 'saveDraft'),
      id: fc.constantFrom(...IDS),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('removeResume', 'removeLetter', 'removeDraft'),
      id: fc.constantFrom(...IDS),
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('flush', 'startFlush') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('restart', 'resetKeyValueStore') }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('injectFailures'), failures: fc.array(fc.boolean()) }) },
);

type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Each edit writes a unique version string. `undefined` stands for a deleted record. */
function getVersions({ resumeById, coverLetters, draftByKey }: Library): [recordName: string, version: unknown][] {
  return IDS.flatMap((id) => [
    [`resume-${id}`, resumeById[id]?.title],
    [`letter-${id}`, coverLetters.find((letter) => letter.id === `letter-${id}`)?.body],
    [`draft-${id}`, draftByKey[`${id}:form`]?.version],
  ]);
}

/** Runs commands against the stores and against a model of the versions that a restart may load. */
class Simulation {
  private readonly services = createFakeServices();
  private storage = createFaultyStorage(this.services);
  private versionCount = 0;
  /** For each record, the last version that was reported as saved, followed by all later ones. */
  private readonly allowedVersionsByName = new Map<string, unknown[]>();

  async runCommand(command: Command): Promise<void> {
    const version = `version-${++this.versionCount}`;
    switch (command.type) {
      case 'saveResume':
        await this.services.documentFiles.writeFile(`images/${version}.jpg`, 'photo');
        addResume(buildResume({ id: command.id, title: version, personal: { photoUri: `images/${version}.jpg` } }));
        return this.allowVersion(`resume-${command.id}`, version);
      case 'saveLetter':
        saveCoverLetter(buildCoverLetter({ id: `letter-${command.id}`, body: version }));
        return this.allowVersion(`letter-${command.id}`, version);
      case 'saveDraft':
        saveDraft({ ownerId: command.id, formName: 'form' }, { version });
        return this.allowVersion(`draft-${command.id}`, version);
      case 'removeResume':
        removeResume(command.id);
        this.allowVersion(`draft-${command.id}`, undefined);
        return this.allowVersion(`resume-${command.id}`, undefined);
      case 'removeLetter':
        removeCoverLetter(`letter-${command.id}`);
        return this.allowVersion(`letter-${command.id}`, undefined);
      case 'removeDraft':
        removeDraft({ ownerId: command.id, formName: 'form' });
        return this.allowVersion(`draft-${command.id}`, undefined);
      case 'flush':
        if (await flushPendingWrites()) {
          this.allowedVersionsByName.forEach((versions) => versions.splice(0, versions.length - 1));
        }
        return;
      case 'startFlush':
        return void flushPendingWrites();
      case 'injectFailures':
        this.storage.upcomingFailures = [...command.failures];
        return;
      case 'restart':
        return this.restartAndVerify();
      case 'resetKeyValueStore':
        // The first restart repairs truncated recovery copies; losing both copies at once is not survivable.
        await this.restartAndVerify();
        for (const key of await this.services.keyValueStore.getAllKeys()) {
          this.services.keyValueStore.entries.delete(key);
        }
        return this.restartAndVerify();
    }
  }

  async restartAndVerify(): Promise<void> {
    this.storage.isTerminated = true;
    // Stores nothing new; it waits for the writes that had already reached the storage.
    await flushPendingWrites();
    this.storage = createFaultyStorage(this.services);
    const library = await launchLibrary(this.storage);
    await getLibraryWriter().repairDocuments(new AbortController().signal);

    for (const [recordName, version] of getVersions(library)) {
      expect(this.allowedVersionsByName.get(recordName) ?? [undefined]).toContain(version);
      this.allowedVersionsByName.set(recordName, [version]);
    }
    const imagePaths = Object.values(library.resumeById).flatMap(listImagePaths);
    expect(this.services.documentFiles.listAllPaths()).toEqual(expect.arrayContaining(imagePaths));
    expect(library.unreadableDocuments).toEqual([]);
  }

  private allowVersion(recordName: string, version: unknown): void {
    this.allowedVersionsByName.get(recordName)?.push(version);
  }
}

afterEach(stopPersistence);

it('loses no saved edit, restores nothing deleted and keeps referenced images across failures and restarts', async () => {
  const property = fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 60, size: 'max' }), async (commands) => {
    const simulation = new Simulation();
    await simulation.restartAndVerify();
    for (const command of commands) await simulation.runCommand(command);
    await simulation.restartAndVerify();
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
