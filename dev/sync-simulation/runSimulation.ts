import assert from 'node:assert';

import { ApiError } from '../../src/services/api/ApiError';
import { EditHistory } from './EditHistory';
import { SeededRandom } from './SeededRandom';
import {
  ProcessKilledError,
  SimulatedDevice,
  throwTimeout,
} from './SimulatedDevice';
import { SimulatedServer } from './SimulatedServer';
import { USER_ACTIONS } from './userActions';

const DEVICE_COUNT = 3;
const STEP_COUNT = 80;
const PULL_PAGE_SIZE = 3;
const START_TIME_MS = Date.UTC(2027, 0, 1);
const MAX_STEP_DURATION_MS = 20_000;
const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const CLOCK_SKEWS_MS = [
  0,
  30_000,
  -30_000,
  5 * HOUR_MS,
  -5 * HOUR_MS,
  3 * YEAR_MS,
  -3 * YEAR_MS,
];

const SYNC_PERCENTAGE = 45;
const CLOCK_CHANGE_PERCENTAGE = 8;
const KILL_PERCENTAGE = 15;
const KILL_WRITE_COUNT_LIMIT = 6;
/** For each request, and again for each response. */
const LOSS_PERCENTAGE = 8;
const CONCURRENT_STEP_PERCENTAGE = 20;
/** The percentage of runs in which the server is restored from a backup. */
const SERVER_RESTORE_PERCENTAGE = 10;

interface SimulationCounts {
  requestCount: number;
  lossCount: number;
  killCount: number;
  restoreCount: number;
  copyCount: number;
}

class Simulation {
  timeMs = START_TIME_MS;
  private readonly server = new SimulatedServer(PULL_PAGE_SIZE);
  private readonly history = new EditHistory();
  private readonly devices: SimulatedDevice[] = [];
  private readonly syncingDevices = new Set<SimulatedDevice>();
  private readonly counts = {
    requestCount: 0,
    lossCount: 0,
    killCount: 0,
    restoreCount: 0,
  };
  private stepIndex = 0;

  constructor(private readonly random: SeededRandom) {}

  async run(): Promise<SimulationCounts> {
    while (this.devices.length < DEVICE_COUNT) {
      const device = await SimulatedDevice.start(this.server);
      device.transport = deliverRequest => this.sendWithFaults(deliverRequest);
      this.watchConflicts(device);
      this.devices.push(device);
    }

    await this.runSteps(STEP_COUNT / 4);
    const restoreBackup =
      this.random.drawBoolean(SERVER_RESTORE_PERCENTAGE) &&
      this.server.createBackup();
    await this.runSteps(STEP_COUNT / 2);
    if (restoreBackup) {
      restoreBackup();
      this.history.isServerRestored = true;
      this.counts.restoreCount += 1;
    }
    await this.runSteps(STEP_COUNT);

    // The first round pushes everything, and the second pulls it.
    for (const device of [...this.devices, ...this.devices]) {
      device.transport = async deliverRequest => deliverRequest();
      await device.syncRecords();
    }
    this.devices.forEach(device => this.assertConverged(device));
    this.history.assertGuarantees(this.devices[0].stores.recordStore);
    return { ...this.counts, copyCount: this.history.copyCount };
  }

  private async runSteps(endIndex: number): Promise<void> {
    while (this.stepIndex < endIndex) {
      await this.runStep();
    }
  }

  private async runStep(): Promise<void> {
    const { history, random } = this;
    this.stepIndex += 1;
    this.timeMs += 1 + random.drawInteger(MAX_STEP_DURATION_MS);
    const device = random.drawItem(this.devices);
    if (random.drawBoolean(CLOCK_CHANGE_PERCENTAGE)) {
      device.clockSkewMs = random.drawItem(CLOCK_SKEWS_MS);
    }
    if (
      random.drawBoolean(SYNC_PERCENTAGE) &&
      !this.syncingDevices.has(device)
    ) {
      await this.syncWithFaults(device);
    } else {
      await random.drawItem(USER_ACTIONS)({
        ...device.stores,
        history,
        random,
      });
    }
  }

  private async syncWithFaults(device: SimulatedDevice): Promise<void> {
    const isKilled = this.random.drawBoolean(KILL_PERCENTAGE);
    if (isKilled) {
      device.killAfterWrites(this.random.drawInteger(KILL_WRITE_COUNT_LIMIT));
    }
    this.syncingDevices.add(device);
    await device.syncRecords().catch(error => {
      if (!(error instanceof ApiError || error instanceof ProcessKilledError)) {
        throw error;
      }
    });
    this.syncingDevices.delete(device);
    if (isKilled) {
      this.counts.killCount += 1;
      await device.restart();
      this.watchConflicts(device);
    }
  }

  private async sendWithFaults<Response>(
    deliverRequest: () => Response,
  ): Promise<Response> {
    this.counts.requestCount += 1;
    await this.simulateTransit();
    const response = deliverRequest();
    await this.simulateTransit();
    return response;
  }

  /** While a message is in transit, any device can edit or sync, and the message can be lost. */
  private async simulateTransit(): Promise<void> {
    if (
      this.stepIndex < STEP_COUNT &&
      this.random.drawBoolean(CONCURRENT_STEP_PERCENTAGE)
    ) {
      await this.runStep();
    }
    if (this.random.drawBoolean(LOSS_PERCENTAGE)) {
      this.counts.lossCount += 1;
      throwTimeout();
    }
  }

  private watchConflicts({
    stores: { draftStore, recordStore },
  }: SimulatedDevice): void {
    draftStore.subscribeToSchemeMoves(({ fromId, toId }) =>
      this.history.recordCopy(
        recordStore.requireRecord('scheme', fromId),
        recordStore.requireRecord('scheme', toId),
      ),
    );
  }

  private assertConverged({ stores: { database } }: SimulatedDevice): void {
    const serverRecords = this.server.getRecords();
    assert.equal(
      database.getPendingEntries().length,
      0,
      'Records are still pending',
    );
    assert.equal(
      database.getEntryCount(),
      serverRecords.length,
      'Record counts differ',
    );
    for (const record of serverRecords) {
      const entry = database.getEntry(record.type, record.id);
      // Not strict: under Jest, `structuredClone` gives a restored record another prototype.
      assert.deepEqual(entry?.record, record);
    }
  }
}

/** Runs three devices through random edits and faults. Rejects if a sync guarantee is violated. */
export async function runSimulation(seed: number): Promise<SimulationCounts> {
  const simulation = new Simulation(new SeededRandom(seed));
  // The stand-in server and the devices read the time from `Date.now`.
  const getSystemTimeMs = Date.now;
  Date.now = () => simulation.timeMs;
  try {
    return await simulation.run();
  } catch (error) {
    throw new Error(`The simulation failed with seed ${seed}: ${error}`, {
      cause: error,
    });
  } finally {
    Date.now = getSystemTimeMs;
  }
}
