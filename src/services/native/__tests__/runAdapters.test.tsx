import { render, screen } from '@testing-library/react-native';
import { requireOptionalNativeModule } from 'expo';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Location from 'expo-location';
import { Pedometer } from 'expo-sensors';
import * as Speech from 'expo-speech';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { summarizeRun } from '@/logic/run/summary';
import { startApp } from '@/startApp';
import { defineLocationTask, getRunRecorder, useLiveRunState } from '@/store/liveRun';
import { createFakeBackend } from '@test/support/fakeBackend';
import { createFakeServices } from '@test/support/fakeServices';
import { buildFixes, FOUR_BY_400_PLAN, STARTED_AT } from '@test/support/runFixes';
import { createMemoryDatabase } from '@test/support/sqlDatabase';

import { nativeLocationSource } from '../locationSource';
import { NativeRouteMap } from '../NativeRouteMap';
import { createRunAdapters } from '../runAdapters';
import { createNativeSpeechOutput } from '../speechOutput';
import { createNativeStepCounter } from '../stepCounter';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
  },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const IS_IOS = Platform.OS === 'ios';
const TASK_NAME = 'run-location-updates';
const androidModule = { startCounting: jest.fn(), stopCounting: jest.fn(), drainSamples: jest.fn() };

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  [setAudioModeAsync, setIsAudioActiveAsync, Speech.stop].forEach((mock) => mock.mockResolvedValue());
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  Pedometer.isAvailableAsync.mockResolvedValue(true);
  requireOptionalNativeModule.mockReturnValue(androidModule);
});

afterEach(() => jest.useRealTimers());

test('acceptance 5: the background task alone, with no React tree and timers suspended, runs 4 × 400 m', async () => {
  const fixes = buildFixes(
    ...Array(4)
      .fill([
        [100, 4],
        [60, 0],
      ])
      .flat(),
  );
  const countStepsUntil = (timeMs) =>
    3 * fixes.slice(1).filter(({ t, speed }) => t <= timeMs && speed > 0).length;
  Pedometer.getStepCountAsync.mockImplementation(async (_start, end) => ({
    steps: countStepsUntil(end.getTime()),
  }));
  androidModule.drainSamples.mockImplementation(() => [
    { t: Date.now(), count: countStepsUntil(Date.now()) },
  ]);
  const spokenTexts = [];
  Speech.speak.mockImplementation((text) =>
    spokenTexts.push(`${(Date.now() - STARTED_AT) / 1000} s: ${text}`),
  );
  const database = await createMemoryDatabase();
  jest.useFakeTimers({ now: STARTED_AT, doNotFake: ['setImmediate', 'nextTick'] });

  const stopApp = startApp(
    createFakeServices({
      ...createRunAdapters({}),
      speechOutput: createNativeSpeechOutput(),
      backend: createFakeBackend({ userId: 'player' }),
      openDatabase: async () => database,
    }),
  );
  defineLocationTask();
  const [[taskName, executeTask]] = defineTask.mock.calls;
  await getRunRecorder().startRun({
    runId: 'run',
    teamId: 'u17',
    assignment: { taskContent: { runPlan: FOUR_BY_400_PLAN } },
  });
  for (const { t, lat, lon, speed } of fixes) {
    jest.setSystemTime(t);
    await executeTask({
      data: { locations: [{ timestamp: t, coords: { latitude: lat, longitude: lon, accuracy: 5, speed } }] },
    });
    await flushPromises();
  }
  await getRunRecorder().finishRun();
  const { metrics } = summarizeRun(useLiveRunState.getState().run.state);
  stopApp();

  expect(taskName).toBe(TASK_NAME);
  expect(spokenTexts).toEqual([
    '0 s: Interval 1 of 4, run 400 metres',
    '100 s: Rest 60 seconds',
    '160 s: Interval 2 of 4, run 400 metres',
    '260 s: Rest 60 seconds',
    '320 s: Interval 3 of 4, run 400 metres',
    '420 s: Rest 60 seconds',
    '480 s: Interval 4 of 4, run 400 metres',
    '580 s: Rest 60 seconds',
    '640 s: All intervals done',
  ]);
  expect(metrics.intervals.filter(({ kind }) => kind === 'work')).toMatchObject(
    Array(4).fill({ meters: 400, sec: 100, steps: 300 }),
  );
});

describe('location', () => {
  test.each([
    ['are shifted to a system clock that is two minutes slow', [119_000, 120_000], [-1000, 0]],
    ['keep their times when they are delivered late', [-31_000, -30_000], [-31_000, -30_000]],
  ])('fixes %s', async (_description, offsetsMs, expectedOffsetsMs) => {
    jest.useFakeTimers({ now: STARTED_AT });
    const handleFixes = jest.fn();
    nativeLocationSource.defineBackgroundTask(handleFixes);
    const locations = offsetsMs.map((offsetMs) => ({ timestamp: STARTED_AT + offsetMs, coords: {} }));
    await defineTask.mock.calls[0][1]({ data: { locations } });
    expect(handleFixes.mock.calls[0][0].map(({ t }) => t - STARTED_AT)).toEqual(expectedOffsetsMs);
  });

  test('updates start with the options that keep them running under a locked screen', async () => {
    await nativeLocationSource.startUpdates(jest.fn(), { title: 'Title', body: 'Body' });
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(TASK_NAME, {
      accuracy: 6,
      timeInterval: 1000,
      distanceInterval: 0,
      activityType: 3,
      showsBackgroundLocationIndicator: true,
      pausesUpdatesAutomatically: false,
      foregroundService: {
        notificationTitle: 'Title',
        notificationBody: 'Body',
        notificationColor: '#F5C242',
        killServiceOnDestroy: false,
      },
    });
  });

  test('only started updates are stopped', async () => {
    await nativeLocationSource.stopUpdates();
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await nativeLocationSource.stopUpdates();
    expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual([[TASK_NAME]]);
  });

  test('an error event reaches the recorder as an empty batch', async () => {
    const handleFixes = jest.fn();
    nativeLocationSource.defineBackgroundTask(handleFixes);
    await defineTask.mock.lastCall[1]({ data: null, error: { message: 'kCLErrorDomain' } });
    expect(handleFixes).toHaveBeenCalledWith([]);
  });

  test.each([
    [true, { granted: true, android: { accuracy: 'fine' } }, 'granted'],
    [true, { granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [true, { granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [true, { granted: false }, 'denied'],
    [false, { granted: true }, 'servicesOff'],
  ])(
    'services enabled %s and permission %j give %s',
    async (areServicesEnabled, permission, expectedAccess) => {
      Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
      Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
      expect(await nativeLocationSource.checkAccess('request')).toBe(expectedAccess);
    },
  );

  test('reading the access shows no prompt', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
    expect(await nativeLocationSource.checkAccess('read')).toBe('denied');
    expect(await nativeLocationSource.checkBackgroundAccess('read')).toBe('undetermined');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('map', () => {
  test('only Android needs a Maps key', () => {
    expect(createRunAdapters({ hasAndroidMapsKey: true }).RouteMap).toBe(NativeRouteMap);
    expect(createRunAdapters({ hasAndroidMapsKey: false }).RouteMap).toBe(IS_IOS ? NativeRouteMap : null);
  });

  test('each segment is a polyline inside the initial region', () => {
    render(<NativeRouteMap segments={[[{ lat: 48, lon: 11 }], [{ lat: 48.01, lon: 11.02 }]]} />);
    expect(screen.UNSAFE_getAllByType('Polyline')).toHaveLength(2);
    expect(screen.UNSAFE_getByType('MapView').props.initialRegion).toEqual({
      latitude: expect.closeTo(48.005, 6),
      longitude: expect.closeTo(11.01, 6),
      latitudeDelta: expect.closeTo(0.014, 6),
      longitudeDelta: expect.closeTo(0.028, 6),
    });
  });
});

test('step access tells a refusal from a missing pedometer', async () => {
  Pedometer.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await createNativeStepCounter().checkAccess('request')).toBe('denied');
  Pedometer.isAvailableAsync.mockResolvedValue(false);
  expect(await createNativeStepCounter().checkAccess('request')).toBe('unavailable');
});

if (IS_IOS) {
  test('a refused step query gives no readings', async () => {
    Pedometer.getStepCountAsync.mockRejectedValue(new Error('CMErrorMotionActivityNotAuthorized'));
    expect(await createNativeStepCounter().readSamples(1000, 5000)).toEqual([]);
    expect(await createNativeStepCounter().readSamples(1000, 1000)).toEqual([]);
    expect(await createNativeStepCounter().readHistory([1000, 5000])).toBeNull();
  });

  test('speech ducks music from before the first utterance until the last has ended or failed', async () => {
    const speechOutput = createNativeSpeechOutput();
    speechOutput.speakText('Eins', 'de');
    speechOutput.speakText('Zwei', 'de');
    await flushPromises();
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    expect(setIsAudioActiveAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Speech.speak.mock.invocationCallOrder[0],
    );
    const [[, firstOptions], [, secondOptions]] = Speech.speak.mock.calls;
    expect(firstOptions).toMatchObject({ language: 'de', useApplicationAudioSession: true });

    firstOptions.onDone();
    await flushPromises();
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(true);
    secondOptions.onError();
    await flushPromises();
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });
} else {
  test('a build without the step counter module reports steps as unavailable', async () => {
    requireOptionalNativeModule.mockReturnValue(null);
    expect(await createNativeStepCounter().checkAccess('request')).toBe('unavailable');
    expect(requireOptionalNativeModule).toHaveBeenCalledWith('StepCounter');
  });

  test('speech passes the bare language and sets no audio mode', () => {
    createNativeSpeechOutput().speakText('Eins', 'de');
    expect(Speech.speak).toHaveBeenCalledWith('Eins', { language: 'de' });
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });
}
