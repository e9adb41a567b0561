import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './test/e2e/support/baseConfig';

export default defineConfig({ ...createBaseConfig({ isSeeded: false }), testDir: 'test/e2e' });
