import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@/domain/time';
import { SERVER_DIRECTORY } from '@dev/scripts/localStack';

import { stack } from './stack';
import { buildThreshold } from '../../factories';

const OPERATOR_ID = '00000000-0000-4000-8000-000000000001';
const OPERATOR_NAME = 'Valley Hydro';

/** Runs `python -m ...moduleArguments` with the settings of the server under test. */
export function runServerModule(moduleArguments: string[], input?: string): string {
  return execFileSync('.venv/bin/python', ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...stack.settings },
    encoding: 'utf8',
    input,
  });
}

/** Commits `statements` from a process other than the API's. */
export function runSql(...statements: string[]) {
  runServerModule(['dev.run_sql'], statements.join(';\n'));
}

export function buildInsert(table: string, row: object): string {
  const columns = Object.keys(row).join(', ');
  return `INSERT INTO ${table} (${columns}) SELECT ${columns}
    FROM json_populate_record(NULL::${table}, $json$${JSON.stringify(row)}$json$)`;
}

/** Returns the time `hourOffset` hours from now; a negative offset is in the past. */
function getRelativeTime(hourOffset: number): Date {
  return new Date(Date.now() + hourOffset * HOUR_MS);
}

export function resetDatabase() {
  runSql(
    ...['alerts', 'sites', 'gauges', 'organisations', 'users'].map(
      (table) => `DELETE FROM ${table}`,
    ),
    buildInsert('organisations', { id: OPERATOR_ID, name: OPERATOR_NAME, kind: 'OPERATOR' }),
  );
}

/**
 * Inserts a canoe site with its own gauge and with bands that are GOOD from 5 to 20 m³/s.
 * `columns` overrides columns of the sites table. Returns the site's id, which its gauge shares.
 */
export function insertSite({
  readings = [{ measure: 'FLOW', value: 12.3, hourOffset: -0.5 }],
  ...columns
} = {}): string {
  const id = randomUUID();
  const { activity, measure, bands } = buildThreshold();
  runSql(
    buildInsert('gauges', { id, source: 'FLOOD_SERVICE', station_code: id, measures: 'BOTH' }),
    buildInsert('sites', {
      id,
      organisation_id: OPERATOR_ID,
      name: 'La Dordogne à Argentat',
      kind: 'river',
      lat: 45.09244,
      lon: 1.94243,
      activities: [activity],
      level_gauge_id: id,
      flow_gauge_id: id,
      ...columns,
    }),
    buildInsert('thresholds', { site_id: id, activity, measure }),
    `INSERT INTO bands (threshold_id, min, max, rating, label)
      SELECT thresholds.id, min, max, rating, label
      FROM thresholds, json_populate_recordset(NULL::bands, '${JSON.stringify(bands)}') AS band
      WHERE site_id = '${id}'`,
    ...readings.map(({ hourOffset, ...reading }) =>
      buildInsert('readings', {
        gauge_id: id,
        observed_at: getRelativeTime(hourOffset),
        ...reading,
      }),
    ),
  );
  return id;
}

/** Inserts an alert on `siteIds`. `columns` overrides columns of the alerts table. */
export function insertAlert({ siteIds, startHourOffset = -1, ...columns }) {
  const id = randomUUID();
  runSql(
    buildInsert('alerts', {
      id,
      organisation_id: OPERATOR_ID,
      type: 'CLOSURE',
      title: 'Fallen tree across the channel',
      starts_at: getRelativeTime(startHourOffset),
      ...columns,
    }),
    ...siteIds.map((siteId) => buildInsert('alert_sites', { alert_id: id, site_id: siteId })),
  );
}
