/* The band editor's rows, its vertical chart and the horizontal bar on a site's page. */

.band-rows {
  container-type: inline-size;
  display: grid;
  gap: 0.5rem;
}

.band-row {
  display: grid;
  grid-template-columns: 1fr 1fr var(--target-size);
  gap: 0.5rem;
  padding: 0.5rem 0.25rem 0.75rem 0.75rem;
  border-radius: 0.75rem;
}

.band-row:has([value='GOOD']:checked) {
  background: var(--good-soft);
}

.band-row:has([value='CAUTION']:checked) {
  background: var(--caution-soft);
}

.band-row:has([value='NOT_PRACTICABLE']:checked) {
  background: var(--danger-soft);
}

.band-row .form-label {
  margin: 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.band-row .form-control.is-invalid {
  padding-right: 0.75rem;
  background-image: none;
}

form:not(:has([value='LEVEL']:checked)) .level-unit,
form:not(:has([value='FLOW']:checked)) .flow-unit {
  display: none;
}

.band-rating,
.band-label {
  grid-column: 1 / -2;
}

.band-row-errors {
  grid-column: 1 / -1;
}

.band-row .btn-icon {
  grid-area: 1 / -2;
  align-self: end;
}

.band-chart {
  display: grid;
  gap: 0.1875rem;
  margin: 0;
  padding: 0;
  list-style: none;
  grid-template-columns: max-content minmax(0, 1fr);
}

.band-chart > li {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
}

.band-bound {
  align-self: end;
  margin: 0 0.375rem -0.75rem 0;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.band-segment {
  position: relative;
  display: flex;
  gap: 0.375rem;
  min-height: 4.5rem;
  padding: 0.625rem 0.75rem;
  border-radius: 0.5rem;
  background: var(--tone-soft);
  color: var(--tone-text);
  font-size: 0.875rem;
}

.band-segment.tone-neutral {
  min-height: 0;
  border: 1px dashed var(--tone);
  background: none;
}

.band-segment:has(.band-marker) {
  min-height: 6.5rem;
  padding-right: 5rem;
}

.band-marker {
  position: absolute;
  inset: 1rem 0 auto auto;
  width: 4.75rem;
  height: calc(100% - 2rem);
  overflow: visible;
  fill: var(--text);
}

.band-marker svg {
  overflow: visible;
}

.band-marker text {
  fill: var(--panel);
  font-size: 13px;
  font-weight: 700;
}

.band-bar {
  width: 100%;
  height: 2.5rem;
  overflow: visible;
}

.band-bar rect {
  fill: var(--tone);
  stroke: var(--inset);
  stroke-width: 2;
}

.band-bar .tone-neutral {
  fill: var(--tone-soft);
}

.band-bar circle {
  fill: var(--text);
  stroke: var(--inset);
  stroke-width: 3;
}

.band-bar text {
  fill: var(--text-secondary);
  font-size: 0.75rem;
}

@container (min-width: 27rem) {
  .band-row {
    grid-template-columns: 5.5rem 5.5rem minmax(0, 1fr) var(--target-size);
  }

  .band-rating {
    grid-column: auto;
  }
}

@container (min-width: 36rem) {
  .band-row {
    grid-template-columns: 5.5rem 5.5rem 10.25rem minmax(0, 1fr) var(--target-size);
  }

  .band-label {
    grid-column: auto;
  }
}

@media (min-width: 768px) {
  .band-editor {
    grid-template-columns: minmax(0, 1fr) 18.5rem;
  }

  .band-preview {
    position: sticky;
    top: 1.25rem;
  }
}
