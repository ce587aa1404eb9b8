import type { Design, DesignCommand, DesignSpec } from '@patiowright/core';
import type { ApiUser } from '../../../dev/apiClient';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeNetwork } from '../../../dev/fakes/network';
import type { AppStore } from '../../../src/store/createAppStore';
import { designsReceived } from '../../../src/store/designs/designCacheSlice';
import { selectWorkingSpec } from '../../../src/store/designs/designSelectors';
import type { Draft } from '../../../src/store/drafts/draft';
import { retryRequested, selectQueueEntries } from '../../../src/store/saveQueue/saveQueueSlice';
import { saveDesign } from '../../../src/store/saveQueue/saveThunks';
import { applyDesignCommands } from '../../../src/store/workingDesign/editThunks';
import { createPhone } from '../../support/phone';
import { readStoredDrafts } from '../../support/saving';
import { startStore, stopStore, waitForState } from '../../support/store';
import { injectFaults, type NetworkFault } from './injectFaults';

type Launch = { store: AppStore; disconnect: () => Promise<unknown> };

type MemberSetup = { user: ApiUser; phone: FakeServices; getNextFault: () => NetworkFault };

async function launchStore({ phone, getNextFault }: MemberSetup): Promise<Launch> {
  const network = createFakeNetwork();
  const store = await startStore({ ...phone, network });
  return { store, disconnect: injectFaults(network, getNextFault) };
}

/** One team member's phone, with the real store and save queue on an unreliable network. */
export class SimulatedMember {
  private readonly saves: { designId: string; spec: DesignSpec }[] = [];

  private constructor(
    private readonly setup: MemberSetup,
    private launch: Launch,
  ) {}

  static async start(user: ApiUser, designs: Design[], faults: NetworkFault[]): Promise<SimulatedMember> {
    let requestCount = 0;
    const setup = { user, phone: await createPhone(user), getNextFault: () => faults[requestCount++ % faults.length] };
    const launch = await launchStore(setup);
    launch.store.dispatch(designsReceived(designs));
    return new SimulatedMember(setup, launch);
  }

  private get store(): AppStore {
    return this.launch.store;
  }

  readDrafts(): Draft[] {
    return readStoredDrafts(this.setup.phone, this.setup.user);
  }

  /** Returns the specs that this member saved to the design, oldest first. */
  listSavedSpecs(designId: string): DesignSpec[] {
    return this.saves.filter(save => save.designId === designId).map(save => save.spec);
  }

  async saveEdit(designId: string, command: DesignCommand): Promise<void> {
    this.store.dispatch(applyDesignCommands({ designId, commands: [command] }));
    this.saves.push({ designId, spec: selectWorkingSpec(this.store.getState(), designId) });
    this.store.dispatch(saveDesign(designId));
    await this.runAttempt();
  }

  async drainQueue(): Promise<void> {
    while (selectQueueEntries(this.store.getState()).length > 0) {
      await this.runAttempt();
    }
  }

  /** Ends the app as a crash does: requests in flight still reach the server, and their replies are lost. */
  async restartApp(): Promise<void> {
    stopStore(this.store);
    await this.launch.disconnect();
    this.launch = await launchStore(this.setup);
  }

  /** Skips the backoff, and waits until the queue has settled one attempt. */
  private runAttempt(): Promise<void> {
    this.store.dispatch(retryRequested());
    const { saveQueue } = this.store.getState();
    return waitForState(this.store, state => state.saveQueue !== saveQueue);
  }
}
