/** The server's and the device's clocks, in epoch milliseconds, when a response arrived. */
export interface ClockSample {
  serverTime: number;
  deviceTime: number;
}

/**
 * Corrects a device clock that is behind, which would make old readings look fresh.
 * The result is never earlier than `deviceTime` or than the sample's server time.
 */
export function correctDeviceTime(deviceTime: number, sample: ClockSample | null): number {
  if (sample === null) return deviceTime;
  const elapsedTime = Math.max(0, deviceTime - sample.deviceTime);
  return Math.max(deviceTime, sample.serverTime + elapsedTime);
}
