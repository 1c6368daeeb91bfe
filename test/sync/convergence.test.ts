import fc from 'fast-check';
import {selectPendingRowCount} from '../../store/sync/pendingRows';
import {TABLE_NAMES} from '../../store/sync/tables';
import {createMemoryTokenStore} from '../fakes/storage';
import {HOUR_MS} from './clock';
import {launchDevice, selectLogbook, syncInOrder, type Device} from './device';
import {createEditHistory} from './editHistory';
import {syncThenKill} from './kill';
import {
  interceptNextResponse,
  loseNextRequest,
  loseNextResponse,
} from './networkFaults';
import {listPossibleEdits} from './randomEdits';
import {addChecklist, addCruise} from './rows';
import {startTemporaryApi, type TemporaryApi} from './temporaryApi';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20270110);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 15);
const TIMEOUT_MS = RUN_COUNT * 20_000;
const DEVICE_COUNT = 3;

const STEP_KINDS = [
  'sync',
  'syncOffline',
  'syncWithLostResponse',
  'syncWithEditInFlight',
  'syncThenKill',
  'setClock',
] as const;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  kind: fc.oneof(
    {arbitrary: fc.constant('edit' as const), weight: 3},
    {arbitrary: fc.constantFrom(...STEP_KINDS), weight: 2},
  ),
  editSeed: fc.nat(1000),
  seed: fc.nat(1000),
});
const stepsArbitrary = fc.noBias(
  fc.array(stepArbitrary, {minLength: 60, maxLength: 80}),
);

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

let api: TemporaryApi;
beforeAll(async () => {
  api = await startTemporaryApi();
});
afterAll(() => api.stop());

/** The devices share a token, because redeeming a link code for each would reach the rate limit. */
const launchLinkedDevices = () => {
  const services = {apiUrl: api.url, tokenStore: createMemoryTokenStore()};
  return Promise.all(
    Array.from({length: DEVICE_COUNT}, () => launchDevice(services)),
  );
};

const checkSteps = async (steps: Step[], clockOffsetsMs: number[]) => {
  const devices = await launchLinkedDevices();
  const deviceOffsetsMs = devices.map((_, index) => clockOffsetsMs[index] ?? 0);
  const history = createEditHistory();
  const firstDevice = devices[0]!;
  history.recordEdit(firstDevice, 0, () =>
    addChecklist(firstDevice, ['a', 'b'], addCruise(firstDevice)),
  );
  await syncInOrder(...devices);

  for (const [
    stepIndex,
    {deviceIndex, kind, editSeed, seed},
  ] of steps.entries()) {
    const device = devices[deviceIndex] as Device;
    const applyEdit = () => {
      const edits = listPossibleEdits(device, seed, `step ${stepIndex}`);
      history.recordEdit(
        device,
        deviceOffsetsMs[deviceIndex]!,
        edits[editSeed % edits.length]!,
      );
    };
    const syncAfter = (injectFault: () => void) => {
      injectFault();
      return device.sync();
    };
    const tableNames = Object.values(TABLE_NAMES);
    await {
      edit: applyEdit,
      sync: device.sync,
      syncOffline: () => syncAfter(loseNextRequest),
      syncWithLostResponse: () => syncAfter(loseNextResponse),
      syncWithEditInFlight: () =>
        syncAfter(() => interceptNextResponse(applyEdit)),
      syncThenKill: async () => {
        devices[deviceIndex] = await syncThenKill(
          device,
          tableNames[seed % tableNames.length]!,
        );
      },
      setClock: () => {
        deviceOffsetsMs[deviceIndex] =
          clockOffsetsMs[seed % clockOffsetsMs.length]!;
      },
    }[kind]();
  }

  await syncInOrder(...devices, ...devices);
  const states = devices.map(device => device.getState());
  const [expectedLogbook, ...otherLogbooks] = states.map(selectLogbook);
  expect(otherLogbooks).toEqual([expectedLogbook, expectedLogbook]);
  expect(states.map(selectPendingRowCount)).toEqual([0, 0, 0]);
  expect(history.findViolations(states[0]!)).toEqual({
    lostEdits: [],
    revertedEdits: [],
    revertedDeletions: [],
    orphans: [],
  });
};

test.each([
  ['accurate', [0]],
  ['skewed', [0, HOUR_MS, -HOUR_MS, 150, -150, 365 * 24 * HOUR_MS]],
])(
  'three devices with %s clocks converge and lose no edit',
  (_name, clockOffsetsMs) =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, steps =>
        checkSteps(steps, clockOffsetsMs),
      ),
      {seed: SEED, numRuns: RUN_COUNT, endOnFailure: true},
    ),
  TIMEOUT_MS,
);
