/* Tables. On a narrow screen, each row of a .table-stacked becomes a block of labelled cells. */

.table {
  --bs-table-bg: transparent;
  margin: 0;
  font-variant-numeric: tabular-nums;
  vertical-align: middle;
}

.table > * > tr > * {
  padding: 0.75rem;
}

.table > * > tr > :first-child {
  padding-left: 0;
}

.table > * > tr > :last-child {
  padding-right: 0;
}

.table > thead th {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: nowrap;
}

.table > tbody > tr:last-child,
.table > tbody > tr:last-child > * {
  border-bottom: 0;
}

.table-compact {
  font-size: 0.875rem;
}

.table-compact > * > tr > * {
  padding-block: 0.5rem;
}

.table-panel {
  padding-block: 0.25rem;
}

.table .btn {
  max-width: none;
  white-space: nowrap;
}

@media (min-width: 768px) {
  .table-panel th[scope='row'] {
    width: 40%;
  }
}

@media (max-width: 767.98px) {
  .table-stacked > thead {
    display: none;
  }

  .table-stacked > tbody > tr {
    display: grid;
    gap: 0.375rem;
    padding-block: 0.875rem;
    border-bottom: 1px solid var(--separator);
  }

  .table-stacked > tbody > tr > * {
    padding: 0;
    border: 0;
  }

  .table-stacked td[data-label] {
    display: grid;
    grid-template-columns: 6rem minmax(0, 1fr);
    align-items: baseline;
  }

  .table-stacked td[data-label]::before {
    color: var(--text-secondary);
    content: attr(data-label);
    font-size: 0.8125rem;
  }
}
