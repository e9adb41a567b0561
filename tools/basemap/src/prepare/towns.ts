/** Joins GeoNames positions with the official names of French communes. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { greatest, group } from 'd3-array';
import { z } from 'zod';

import type { Position } from '../geography';
import type { Town } from '../layers';
import { readJsonFile } from '../readJsonFile';

const COUNTRY_CODE = 'FR';
const MIN_FOREIGN_POPULATION = 30_000;
/** GeoNames feature codes of city districts. */
const DISTRICT_CODES = ['PPLX', 'PPLA5'];
const GEONAMES_COLUMNS = {
  name: 1,
  lat: 4,
  lon: 5,
  featureCode: 7,
  countryCode: 8,
  communeCode: 13,
  population: 14,
};

const nameCollator = new Intl.Collator('fr', { sensitivity: 'base', ignorePunctuation: true });

const departmentSchema = z.object({ code: z.string(), nom: z.string() });
const communeSchema = departmentSchema.extend({
  type: z.string(),
  departement: z.string(),
  population: z.number().optional(),
});

export interface Settlement {
  name: string;
  position: Position;
  featureCode: string;
  countryCode: string;
  communeCode: string;
  population: number;
}

/** A current commune, or a former one that keeps its name within a merged commune. */
export interface Commune {
  code: string;
  name: string;
  department?: string;
  population?: number;
}

export function readSettlements(filePath: string): Settlement[] {
  const rows = readFileSync(filePath, 'utf8').trimEnd().split('\n');
  return rows.map((row) => {
    const fields = row.split('\t');
    return {
      name: fields[GEONAMES_COLUMNS.name],
      position: [Number(fields[GEONAMES_COLUMNS.lon]), Number(fields[GEONAMES_COLUMNS.lat])],
      featureCode: fields[GEONAMES_COLUMNS.featureCode],
      countryCode: fields[GEONAMES_COLUMNS.countryCode],
      communeCode: fields[GEONAMES_COLUMNS.communeCode],
      population: Number(fields[GEONAMES_COLUMNS.population]),
    };
  });
}

export function readCommunes(directory: string): Commune[] {
  const departments = readJsonFile(join(directory, 'departements.json'), z.array(departmentSchema));
  const departmentNames = new Map(departments.map(({ code, nom }) => [code, nom]));
  return readJsonFile(join(directory, 'communes.json'), z.array(communeSchema))
    .filter(({ type }) => type !== 'arrondissement-municipal')
    .map(({ code, nom, departement, population }) => ({
      code,
      name: nom,
      department: departmentNames.get(departement),
      population,
    }));
}

function buildTown(settlement: Settlement, commune?: Commune): Town {
  return {
    geometry: { type: 'Point', coordinates: settlement.position },
    properties: {
      name: commune?.name ?? settlement.name,
      department: commune?.department,
      population: commune?.population ?? settlement.population,
    },
  };
}

/** Ignores accents and hyphens, and accepts a short form: Argentat for Argentat-sur-Dordogne. */
function matchesCommuneName(name: string, commune: Commune): boolean {
  return nameCollator.compare(name, commune.name) === 0 || commune.name.startsWith(`${name}-`);
}

/** Picks one town among the settlements that share a commune code; the others are its districts. */
function selectTown(settlements: Settlement[], communes: Commune[]): Town | undefined {
  for (const commune of communes) {
    const namesake = settlements.find(({ name }) => matchesCommuneName(name, commune));
    if (namesake) return buildTown(namesake, commune);
  }
  const largest = greatest(settlements, ({ population }) => population);
  return largest && communes.length > 0 ? buildTown(largest, communes[0]) : undefined;
}

export function buildTowns(settlements: Settlement[], communes: Commune[]): Town[] {
  const candidates = settlements.filter(({ featureCode }) => !DISTRICT_CODES.includes(featureCode));
  const communesByCode = group(communes, ({ code }) => code);
  const settlementsByCode = group(
    candidates.filter(({ countryCode }) => countryCode === COUNTRY_CODE),
    ({ communeCode }) => communeCode,
  );

  const domesticTowns = [...settlementsByCode].flatMap(
    ([code, members]) => selectTown(members, communesByCode.get(code) ?? []) ?? [],
  );
  const foreignTowns = candidates
    .filter(({ countryCode }) => countryCode !== COUNTRY_CODE)
    .filter(({ population }) => population >= MIN_FOREIGN_POPULATION)
    .map((settlement) => buildTown(settlement));
  return [...domesticTowns, ...foreignTowns];
}
