import {isEqual} from 'es-toolkit';

import {convertToAppError, type AppError} from '@core/errors';
import {ObservableValue} from '@core/observable';
import type {IvrMenu, IvrTree} from '@domain';

type StoredDraft = Pick<IvrMenu, 'draft' | 'revision'>;

export interface DraftState {
  /** Includes the edits that are not saved yet. */
  tree: IvrTree;
  /** The server's draft that tree is based on. */
  stored: StoredDraft;
  isSaving: boolean;
  error: AppError | null;
}

/** Saves each edit of a menu's draft, one request at a time, and keeps the edits when one fails. */
export class DraftAutosaver {
  readonly state: ObservableValue<DraftState>;
  /** A tree that the server may have stored. It is sent again before any later edit. */
  private unconfirmedTree: IvrTree | null = null;
  private latestSave = Promise.resolve();

  constructor(
    stored: StoredDraft,
    private readonly sendDraft: (request: StoredDraft) => Promise<{revision: number}>,
  ) {
    const state = {tree: stored.draft, stored, isSaving: false, error: null};
    this.state = new ObservableValue<DraftState>(state);
  }

  editTree(tree: IvrTree): void {
    this.updateState({tree});
    void this.saveChanges();
  }

  /** Resolves to the revision that holds every edit, or to null if a save failed. */
  async saveChanges(): Promise<number | null> {
    if (!this.state.getValue().isSaving) {
      this.latestSave = this.sendPendingTrees();
    }
    await this.latestSave;
    const {stored, error} = this.state.getValue();
    return error ? null : stored.revision;
  }

  /** Drops the local edits in favor of stored. */
  loadDraft(stored: StoredDraft): void {
    this.unconfirmedTree = null;
    this.updateState({tree: stored.draft, stored, error: null});
  }

  /** Saves the local tree over stored. */
  overwriteDraft(stored: StoredDraft): void {
    const {tree} = this.state.getValue();
    this.loadDraft(stored);
    this.editTree(tree);
  }

  private getPendingTree(): IvrTree | null {
    const {tree, stored} = this.state.getValue();
    return this.unconfirmedTree ?? (isEqual(tree, stored.draft) ? null : tree);
  }

  private async sendPendingTrees(): Promise<void> {
    this.updateState({isSaving: true, error: null});
    try {
      for (let draft = this.getPendingTree(); draft; draft = this.getPendingTree()) {
        this.unconfirmedTree = draft;
        const baseRevision = this.state.getValue().stored.revision;
        const {revision} = await this.sendDraft({draft, revision: baseRevision});
        this.unconfirmedTree = null;
        this.updateState({stored: {draft, revision}});
      }
      this.updateState({isSaving: false});
    } catch (error) {
      this.updateState({isSaving: false, error: convertToAppError(error)});
    }
  }

  private updateState(change: Partial<DraftState>): void {
    this.state.setValue({...this.state.getValue(), ...change});
  }
}
