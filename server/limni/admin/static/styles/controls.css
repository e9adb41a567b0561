/* Bootstrap's buttons, fields and pagination in Limni's shapes and colours. */

.btn {
  --bs-btn-padding-x: 1rem;
  --bs-btn-font-weight: 500;
  --bs-btn-border-color: transparent;
  --bs-btn-hover-color: var(--bs-btn-color);
  --bs-btn-hover-border-color: var(--bs-btn-border-color);
  --bs-btn-active-color: var(--bs-btn-color);
  --bs-btn-active-bg: var(--bs-btn-hover-bg);
  --bs-btn-active-border-color: var(--bs-btn-border-color);
  --bs-btn-disabled-color: var(--bs-btn-color);
  --bs-btn-disabled-bg: var(--bs-btn-bg);
  --bs-btn-disabled-border-color: transparent;
  --bs-btn-disabled-opacity: 0.35;
  --bs-btn-focus-box-shadow: 0 0 0 2px var(--panel), 0 0 0 4px var(--accent);
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  max-width: 100%;
  min-height: var(--target-size);
  overflow-wrap: normal;
}

form[aria-busy='true'] button {
  cursor: progress;
  opacity: 0.7;
}

.btn-primary {
  --bs-btn-color: var(--on-accent);
  --bs-btn-bg: var(--accent);
  --bs-btn-hover-bg: var(--accent-hover);
}

.btn-secondary {
  --bs-btn-color: var(--text);
  --bs-btn-bg: var(--panel);
  --bs-btn-border-color: color-mix(in srgb, var(--control-border) 50%, transparent);
  --bs-btn-hover-bg: var(--neutral-soft);
}

.btn-danger {
  --bs-btn-bg: var(--danger);
  --bs-btn-hover-bg: var(--danger-hover);
}

.btn-link {
  --bs-btn-padding-x: 0.75rem;
  --bs-btn-hover-bg: var(--accent-soft);
  text-decoration: none;
}

.btn-link-danger {
  --bs-btn-color: var(--danger-text);
  --bs-btn-hover-bg: var(--danger-soft);
}

.btn-icon {
  --bs-btn-padding-x: 0;
  --bs-btn-color: var(--text-secondary);
  --bs-btn-hover-bg: var(--neutral-soft);
  width: var(--target-size);
}

.form-label,
legend.form-label {
  float: none;
  margin-bottom: 0.25rem;
  font-size: 0.9375rem;
  font-weight: 500;
}

.form-control,
.form-select {
  min-height: var(--target-size);
  padding-block: 0.5625rem;
  border-color: var(--control-border);
}

.form-control::file-selector-button {
  margin-block: -0.5625rem;
  padding-block: 0.5625rem;
  font-weight: 500;
}

.form-control:focus,
.form-select:focus,
.form-check-input:focus {
  border-color: var(--accent);
  box-shadow: 0 0 0 3px rgba(var(--accent-rgb), 0.3);
}

.form-check-input {
  margin: 0;
  border-color: var(--control-border);
  font-size: 1.125rem;
}

/* Bootstrap's check mark is white, so both themes use the light theme's accent. */
.form-check-input:checked {
  border-color: var(--accent);
  background-color: #0b6ba8;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 13rem), 1fr));
  gap: 1.25rem 1rem;
}

.choice {
  display: inline-flex;
  align-items: center;
  gap: 0.5rem;
  min-height: var(--target-size);
  padding: 0.25rem 1rem 0.25rem 0.75rem;
  border: 1px solid var(--separator);
  border-radius: 1.375rem;
  cursor: pointer;
}

.choice:hover {
  background: var(--inset);
}

.choice:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-soft);
}

.choice-list {
  position: relative;
  display: grid;
  align-content: start;
  max-height: 23.5rem;
  overflow-y: auto;
  border: 1px solid var(--separator);
  border-radius: 0.75rem;
}

.choice-list .choice {
  border: 0;
  border-radius: 0;
}

.choice-list-empty {
  padding: 0.75rem;
}

.choice:not([hidden]) ~ .choice-list-empty {
  display: none;
}

.search {
  position: relative;
  display: flex;
  gap: 0.5rem;
  flex: 1 1 18rem;
  max-width: 30rem;
}

.search > .icon {
  position: absolute;
  inset: 0.75rem auto auto 0.875rem;
  color: var(--text-secondary);
}

.search .form-control {
  padding-left: 2.75rem;
}

.pagination {
  --bs-pagination-border-width: 0;
  --bs-pagination-bg: transparent;
  --bs-pagination-disabled-bg: transparent;
  --bs-pagination-hover-bg: var(--accent-soft);
  --bs-pagination-active-bg: var(--accent);
  --bs-pagination-active-color: var(--on-accent);
  flex-wrap: wrap;
  margin: 0;
}

.page-link {
  display: grid;
  place-items: center;
  min-width: var(--target-size);
  height: var(--target-size);
  border-radius: 0.75rem;
  font-weight: 500;
}
