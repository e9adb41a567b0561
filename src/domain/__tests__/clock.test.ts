import { correctDeviceTime } from '../clock';

it('uses the device time before any response', () => {
  expect(correctDeviceTime(100, null)).toBe(100);
});

it('keeps advancing from the server time when the device clock is behind', () => {
  expect(correctDeviceTime(130, { serverTime: 500, deviceTime: 100 })).toBe(530);
});

it('never goes back before the last response when the device clock is set back', () => {
  expect(correctDeviceTime(20, { serverTime: 500, deviceTime: 500 })).toBe(500);
});

it('uses the device time when it is ahead of the server', () => {
  expect(correctDeviceTime(900, { serverTime: 500, deviceTime: 800 })).toBe(900);
});
