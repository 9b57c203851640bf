import { PermissionsAndroid, Platform } from 'react-native';
import { gps } from '../support/native/geolocation';
import { createLocationService } from '../../src/services/location/locationService';

const HERE = [-1.612345, 6.701234];
const HOUR = 3600000;

let service;
let latest;
const watch = () => service.watch((location) => {
  latest = location;
});

beforeEach(() => {
  jest.useFakeTimers();
  gps.reset();
  service = createLocationService();
});
afterEach(() => {
  service.stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test('a fix has six decimals, and is withdrawn when no other follows', async () => {
    await watch();
    gps.fix([-1.61234549, 6.70123351], 11.2);
    expect(latest).toMatchObject({ status: 'located', fix: { point: HERE, accuracyM: 12 } });

    jest.advanceTimersByTime(10000);
    expect(latest).toMatchObject({ status: 'searching', fix: null });
    jest.advanceTimersByTime(30000);
    expect(latest.status).toBe('no-fix');
  });

  test('a cached reading is not a fix, however often it comes', async () => {
    await watch();
    const cachedAt = Date.now() - HOUR;
    gps.fix(HERE, 5, cachedAt);
    gps.fix(HERE, 5, cachedAt);
    expect(latest.fix).toBeNull();
  });

  test('a phone whose clock is an hour fast still gets fixes', async () => {
    await watch();
    gps.fix(HERE, 5, Date.now() - HOUR);
    jest.advanceTimersByTime(1000);
    gps.fix(HERE, 5, Date.now() - HOUR);
    expect(latest.fix.point).toEqual(HERE);
  });

  test.each([[[0, 0], 5], [HERE, 0], [HERE, -1], [HERE, 5000]])('%j at ±%i m is no fix', async (point, accuracy) => {
    await watch();
    gps.fix(point, accuracy);
    expect(latest.fix).toBeNull();
  });

  test('location switched off during a walk is reported, and resumes by itself', async () => {
    await watch();
    gps.fix(HERE, 5);
    gps.switchOff();
    await jest.advanceTimersByTimeAsync(20000);
    expect(latest).toMatchObject({ status: 'off', fix: null });

    gps.switchOn();
    await jest.advanceTimersByTimeAsync(6000);
    expect(latest.status).toBe('searching');
    gps.fix(HERE, 5);
    expect(latest.status).toBe('located');
  });

  test('a passing loss of signal is not called "off"', async () => {
    await watch();
    gps.fix(HERE, 5);
    gps.loseSignal();
    await jest.advanceTimersByTimeAsync(10000);
    expect(latest.status).toBe('searching');
  });

  test('location that is off from the start is reported', async () => {
    gps.switchOff();
    await watch();
    await jest.advanceTimersByTimeAsync(0);
    expect(latest.status).toBe('off');
  });

  test('stopping while the permission dialog is up starts no watch', async () => {
    const starting = watch();
    service.stop();
    await starting;
    expect(gps.isWatching()).toBe(false);
  });
});

test('Android is asked once, though its dialog makes the screen watch again', async () => {
  const ask = jest.spyOn(PermissionsAndroid, 'requestMultiple');
  gps.permit('denied');
  await watch();
  await watch();
  expect(latest).toMatchObject({ status: 'denied', permitted: false });
  expect(ask).toHaveBeenCalledTimes(1);
});
