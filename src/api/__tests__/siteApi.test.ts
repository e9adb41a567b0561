import { HOUR_MS } from '@/domain/time';
import { NOW } from '@test/factories';

import { createSiteApi } from '../siteApi';

const QUERY = { gaugeId: 'gauge-1', startTime: NOW - HOUR_MS, endTime: NOW };

it('sends the bounds of a readings query as UTC times', async () => {
  const httpClient = { get: jest.fn(async () => ({ data: [] })) };

  await createSiteApi(httpClient).fetchReadings(QUERY);

  expect(httpClient.get).toHaveBeenCalledWith('/readings', {
    params: {
      gaugeId: 'gauge-1',
      from: '2027-06-05T06:41:00.000Z',
      to: '2027-06-05T07:41:00.000Z',
    },
  });
});

it.each([
  ['fetchReadings', QUERY],
  ['fetchWeather', 'site-1'],
  ['fetchWebcam', 'webcam-1'],
])('%s rejects the page of a captive portal', async (method, argument) => {
  const siteApi = createSiteApi({ get: async () => ({ data: '<html>Campsite Wi-Fi</html>' }) });

  await expect(siteApi[method](argument)).rejects.toMatchObject({ name: 'ZodError' });
});
