import { correctEstimate, estimateServerTime } from '../clock';

describe('estimateServerTime', () => {
  it('uses the device time before any response', () => {
    expect(estimateServerTime(100, null)).toBe(100);
  });

  it('keeps advancing from the server time when the device clock is behind', () => {
    expect(estimateServerTime(130, { serverTime: 500, deviceTime: 100 })).toBe(530);
  });

  it('keeps advancing from the server time when the device clock is ahead', () => {
    expect(estimateServerTime(900, { serverTime: 500, deviceTime: 800 })).toBe(600);
  });

  it('never goes back before the sample when the device clock is set back', () => {
    expect(estimateServerTime(20, { serverTime: 500, deviceTime: 500 })).toBe(500);
  });

  it('uses the device time once a clock that was ahead is set back', () => {
    expect(estimateServerTime(700, { serverTime: 500, deviceTime: 800 })).toBe(700);
  });
});

describe('correctEstimate', () => {
  it('keeps an estimate that the round trip accounts for', () => {
    expect(correctEstimate(64_000, 60_000, 3000)).toBe(64_000);
  });

  it('moves an early estimate to the end of the header’s second', () => {
    expect(correctEstimate(60_200, 60_000, 50)).toBe(61_000);
  });

  it('moves a late estimate back to the latest possible time', () => {
    expect(correctEstimate(900_000, 60_000, 3000)).toBe(65_000);
  });
});
