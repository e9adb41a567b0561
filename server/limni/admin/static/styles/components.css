/* Elements that display data: chips, notices, figures, rows and pictures. */

.icon {
  flex-shrink: 0;
  width: 1.25em;
  height: 1.25em;
  fill: currentcolor;
  vertical-align: -0.25em;
}

.caption {
  margin: 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 400;
}

.caption-error {
  color: var(--danger-text);
}

.chip {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  gap: 0.25rem;
  padding: 0.1875rem 0.625rem;
  border-radius: 1rem;
  background: var(--tone-soft);
  color: var(--tone-text);
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}

.icon-badge {
  display: inline-grid;
  flex-shrink: 0;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  border-radius: 50%;
  background: var(--tone-soft);
  color: var(--tone-text);
}

.notice {
  display: flex;
  gap: 0.75rem;
  padding: 0.875rem 1rem;
  border-radius: 0.75rem;
  background: var(--tone-soft);
  color: var(--tone-text);
}

.notice > .icon {
  margin-top: 0.125rem;
}

.notice a {
  color: inherit;
  font-weight: 500;
}

.figure-value {
  margin: 0;
  font-size: 2.125rem;
  font-weight: 700;
  line-height: 1.2;
}

.figure-value small {
  color: var(--text-secondary);
  font-size: 1rem;
  font-weight: 400;
}

.counters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: 0.75rem;
}

.counter {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  justify-content: space-between;
  padding-block: 1rem;
  color: inherit;
  text-decoration: none;
}

.counter .figure-value {
  font-size: clamp(1.625rem, 3vw, 2.125rem);
  line-height: 2.5rem;
}

.counter .caption {
  width: 100%;
}

a.counter:hover {
  border-color: var(--accent);
}

.item-list {
  margin: 0 0 -0.75rem;
  padding: 0;
  list-style: none;
}

.item {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
}

.item-list > .item {
  padding-block: 0.75rem;
  border-top: 1px solid var(--separator);
}

.item-body {
  flex: 1 1 9rem;
  min-width: 0;
}

.item-title {
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
}

a.item-title:hover {
  color: var(--accent);
  text-decoration: underline;
}

.inset {
  padding: 1rem;
  border-radius: 0.75rem;
  background: var(--inset);
}

pre.inset {
  white-space: pre-wrap;
}

.facts {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  gap: 0.5rem 1.25rem;
  margin: 0;
}

.facts dt {
  color: var(--text-secondary);
  font-weight: 400;
}

.facts dd {
  margin: 0;
}

.multiline {
  white-space: pre-line;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  padding-block: 3.5rem;
  text-align: center;
}

.empty-state .icon-badge {
  font-size: 1.625rem;
}

.empty-state p {
  max-width: 30rem;
  margin: 0;
  color: var(--text-secondary);
}

.thumbnail {
  flex-shrink: 0;
  width: 3rem;
  height: 3rem;
  border-radius: 0.625rem;
  object-fit: cover;
}

.picture {
  width: 100%;
  border-radius: 0.75rem;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(var(--photo-width, 13rem), 1fr));
  gap: 0.75rem;
  margin: 0;
  padding: 0;
  list-style: none;
}

.photo-grid-compact {
  --photo-width: 5rem;
}

.photo-grid .picture {
  aspect-ratio: 4 / 3;
  object-fit: cover;
}

@media (min-width: 992px) {
  .counters {
    gap: 1.25rem;
  }
}
