import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {getJobs} from '../../functions/src/core/jobs';
import {runDueJobs} from '../../functions/src/runtime/sweep';
import {
  runTriggers,
  TRIGGER_COLLECTIONS,
} from '../../functions/src/runtime/triggers';
import type {LocalServer} from './localServer';

type DocumentsById = Map<string, QueryDocumentSnapshot>;

/**
 * Delivers trigger events in this process, for a small project whose triggers
 * the Functions emulator does not run. It finds writes by comparing snapshots.
 */
export class TriggerRunner {
  private readonly previousDocuments = new Map<string, DocumentsById>();

  constructor(private readonly server: LocalServer) {}

  /** Runs triggers and due jobs until neither causes more work. */
  async runUntilIdle(): Promise<void> {
    let hasWorked = true;
    while (hasWorked) {
      hasWorked = await this.runJobs();
      for (const collection of TRIGGER_COLLECTIONS) {
        hasWorked = (await this.deliverEvents(collection)) || hasWorked;
      }
    }
  }

  private async runJobs(): Promise<boolean> {
    const context = this.server.createContext();
    const dueJobs = await getJobs(context.db)
      .where('runAt', '<=', context.now)
      .limit(1)
      .get();
    if (!dueJobs.empty) {
      await runDueJobs(context);
    }
    return !dueJobs.empty;
  }

  private async deliverEvents(collection: string): Promise<boolean> {
    const {docs} = await this.server.db.collection(collection).get();
    const before: DocumentsById =
      this.previousDocuments.get(collection) ?? new Map();
    const after: DocumentsById = new Map(
      docs.map(document => [document.id, document]),
    );
    this.previousDocuments.set(collection, after);
    const changedIds = [...new Set([...before.keys(), ...after.keys()])].filter(
      id =>
        before.get(id)?.updateTime.valueOf() !==
        after.get(id)?.updateTime.valueOf(),
    );
    for (const documentId of changedIds) {
      await runTriggers(this.server.createContext(), collection, {
        documentId,
        before: before.get(documentId)?.data(),
        after: after.get(documentId)?.data(),
      });
    }
    return changedIds.length > 0;
  }
}
