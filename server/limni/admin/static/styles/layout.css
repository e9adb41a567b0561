/* The page frame: sidebar, page header, columns, panels and the sign-in page. */

.skip-link {
  position: absolute;
  z-index: 2000;
  margin: 0.5rem;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 0.75rem;
  min-height: var(--target-size);
  color: inherit;
  line-height: 1.2;
  text-decoration: none;
}

.brand img {
  border-radius: 0.625rem;
}

.brand-name {
  display: block;
  font: 700 1.25rem/1.2 var(--title-font);
}

.sidebar {
  --accent: var(--sidebar-accent);
  --on-accent: var(--sidebar);
  --text-secondary: var(--sidebar-text);
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  padding: 0.75rem 1rem;
  background: var(--sidebar);
  color: #ffffff;
}

.sidebar-menu {
  width: 100%;
}

.sidebar-group {
  display: grid;
  gap: 0.125rem;
  padding-top: 1.25rem;
}

.sidebar-caption {
  margin: 0 0.75rem 0.25rem;
  color: var(--sidebar-text);
  font-size: 0.8125rem;
}

.sidebar-link {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: var(--target-size);
  padding: 0 0.75rem;
  border: 0;
  border-radius: 0.75rem;
  background: none;
  color: var(--sidebar-text);
  font-weight: 500;
  text-decoration: none;
}

.sidebar-link:hover {
  background: rgb(255 255 255 / 8%);
  color: #ffffff;
}

.sidebar-link[aria-current] {
  background: var(--accent);
  color: var(--on-accent);
}

.content {
  width: 100%;
  min-width: 0;
  max-width: 76rem;
  margin: 0 auto;
  padding: 1.25rem 1rem 3rem;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem 1.5rem;
  margin-bottom: 1.5rem;
}

.page-header > :first-child {
  flex: 1 1 18rem;
}

.back-link {
  display: inline-flex;
  align-items: center;
  min-height: var(--target-size);
  margin: -0.75rem 0 0 -0.375rem;
  font-weight: 500;
  text-decoration: none;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}

.stack,
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  align-items: start;
  gap: 1.25rem;
}

.narrow {
  max-width: 46rem;
}

.panel {
  padding: 1.25rem;
  border: 1px solid var(--separator);
  border-radius: 1rem;
  background: var(--panel);
}

.panel-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.25rem 1rem;
  margin-bottom: 0.75rem;
}

.panel-header .btn-link {
  margin: -0.625rem -0.75rem;
}

.sign-in {
  display: grid;
  grid-template-rows: 12rem 1fr;
  min-height: 100vh;
  background: var(--panel);
}

.sign-in-picture {
  background: url('../images/valley.svg') center / cover;
}

[data-bs-theme='dark'] .sign-in-picture {
  background-color: #4f78b0;
  background-blend-mode: multiply;
}

.sign-in-form {
  width: min(100%, 27rem);
  margin: 0 auto;
  padding: 2rem 1.5rem;
}

@media (min-width: 992px) {
  .frame {
    display: grid;
    grid-template-columns: 15.5rem minmax(0, 1fr);
    background: linear-gradient(to right, var(--sidebar) 15.5rem, var(--page) 0);
  }

  .sidebar {
    position: sticky;
    top: 0;
    flex-flow: column;
    height: 100vh;
    padding: 1.5rem 1rem 1rem;
    overflow-y: auto;
  }

  .sidebar .brand {
    margin-left: 0.25rem;
  }

  .content {
    padding: 2rem 2.5rem 4rem;
  }

  .sign-in {
    grid-template: 1fr / 1.2fr 1fr;
  }

  .sign-in-form {
    align-self: center;
  }
}

@media (min-width: 1200px) {
  .columns {
    grid-template-columns: minmax(0, 8fr) minmax(0, 5fr);
  }

  .columns-equal {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
