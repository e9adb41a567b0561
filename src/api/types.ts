import type { components } from './schema';

type Schemas = components['schemas'];

export type Activity = Schemas['Activity'];
export type ActivityCode = Schemas['ActivityCode'];
export type Alert = Schemas['Alert'];
export type AlertType = Schemas['AlertType'];
export type Band = Schemas['Band'];
export type BandRating = Schemas['BandRating'];
export type ErrorCode = Schemas['ApiError']['code'];
export type ErrorResponse = Schemas['ApiError'];
export type Gauge = Schemas['Gauge'];
export type LatestReading = Schemas['LatestReading'];
export type Measure = Schemas['Measure'];
export type Organisation = Schemas['Organisation'];
export type Reading = Schemas['Reading'];
export type Site = Schemas['Site'];
export type SiteKind = Schemas['SiteKind'];
export type Threshold = Schemas['Threshold'];
export type DailyForecast = Schemas['DailyForecast'];
export type Position = Schemas['Position'];
export type Route = Schemas['Route'];
export type WeatherCondition = Schemas['WeatherCondition'];
export type WeatherSnapshot = Schemas['WeatherSnapshot'];
export type Webcam = Schemas['Webcam'];
