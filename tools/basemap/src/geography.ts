import { z } from 'zod';

const longitudeSchema = z.number().min(-180).max(180);
const latitudeSchema = z.number().min(-90).max(90);

export const positionSchema = z.tuple([longitudeSchema, latitudeSchema]);

export const boundsSchema = z
  .strictObject({
    west: longitudeSchema,
    south: latitudeSchema,
    east: longitudeSchema,
    north: latitudeSchema,
  })
  .refine(
    ({ west, south, east, north }) => west < east && south < north,
    'west must be less than east, and south less than north',
  );

/** WGS84 longitude and latitude, in degrees. */
export type Position = z.infer<typeof positionSchema>;
export type Bounds = z.infer<typeof boundsSchema>;

export function containsPosition(bounds: Bounds, [lon, lat]: Position): boolean {
  return lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

export function padBounds(bounds: Bounds, degrees: number): Bounds {
  return {
    west: bounds.west - degrees,
    south: bounds.south - degrees,
    east: bounds.east + degrees,
    north: bounds.north + degrees,
  };
}
