import { z } from 'zod';

import { boundsSchema, containsPosition, positionSchema } from './geography';
import { readJsonFile } from './readJsonFile';

const zoomSchema = z.int().min(0).max(16);
const namedPositionSchema = z.strictObject({ name: z.string().min(1), position: positionSchema });

const siteSchema = namedPositionSchema.extend({ river: z.string().optional() });

const riverSchema = z.strictObject({
  name: z.string().min(1),
  /** Positions on the river, from upstream to downstream. */
  course: z.tuple([positionSchema], positionSchema),
});

const reservoirSchema = z.strictObject({
  river: z.string(),
  dam: positionSchema,
  lengthKm: z.number().positive(),
  widthKm: z.number().positive(),
});

const landmarkSchema = namedPositionSchema.extend({
  kind: z.enum(['area', 'sea', 'lake', 'summit']),
  minZoom: zoomSchema,
  maxZoom: zoomSchema.optional(),
});

export const regionSchema = z
  .strictObject({
    credits: z.string().min(1),
    minZoom: zoomSchema,
    countryMaxZoom: zoomSchema,
    regionMaxZoom: zoomSchema,
    countryBounds: boundsSchema,
    regionBounds: boundsSchema,
    sites: z.array(siteSchema),
    priorityTowns: z.array(z.string()),
    landmarks: z.array(landmarkSchema),
    rivers: z.array(riverSchema),
    reservoirs: z.array(reservoirSchema),
  })
  .superRefine((region, context) => {
    if (region.minZoom > region.countryMaxZoom || region.countryMaxZoom > region.regionMaxZoom) {
      context.addIssue('minZoom, countryMaxZoom and regionMaxZoom must be in ascending order');
    }
    for (const { name, position } of region.sites) {
      if (!containsPosition(region.regionBounds, position)) {
        context.addIssue(`site "${name}" at [${position.join(', ')}] is outside regionBounds`);
      }
    }
  });

export type Region = z.infer<typeof regionSchema>;
export type Site = z.infer<typeof siteSchema>;
export type NamedRiver = z.infer<typeof riverSchema>;
export type Reservoir = z.infer<typeof reservoirSchema>;
export type Landmark = z.infer<typeof landmarkSchema>;

export function readRegion(filePath: string): Region {
  return readJsonFile(filePath, regionSchema);
}
