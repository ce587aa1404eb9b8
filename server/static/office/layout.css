.page {
  --control-height: var(--min-touch-size);
  gap: 20px;
  padding-bottom: 40px;
  overflow-wrap: anywhere;
}

/* Its links are for the app's users. */
.page-footer {
  display: none;
}

.page-narrow {
  max-width: 440px;
}

/* Navigation */

.page-header {
  row-gap: 8px;
}

.sections {
  display: flex;
  order: 1;
  width: 100%;
  padding: 3px;
  border-radius: var(--radius-control);
  background: var(--surface-muted);
}

.sections a {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--min-touch-size);
  border-radius: 11px;
  color: var(--text-secondary);
  font-weight: 600;
  text-decoration: none;
}

.sections a:hover {
  color: var(--text);
}

.sections a[aria-current='true'] {
  background: var(--surface);
  color: var(--text);
}

.section-count {
  min-width: 22px;
  padding: 0 6px;
  border-radius: 11px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 13px;
  text-align: center;
}

/* Content */

.back-link {
  display: inline-flex;
  align-items: center;
  align-self: start;
  gap: 2px;
  min-height: var(--min-touch-size);
  margin: -12px 0 -16px -6px;
  color: var(--text-secondary);
  font-weight: 600;
  text-decoration: none;
}

.title-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
}

.title-block {
  display: grid;
  flex: 1 1 260px;
  gap: 6px;
}

.title-block .row {
  gap: 4px 12px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.card-title {
  font: inherit;
  font-size: 17px;
  font-weight: 600;
}

.form-column {
  max-width: 640px;
}

.report-grid footer {
  row-gap: 12px;
}

.detail-columns,
.report-grid {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.report-grid {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 380px), 1fr));
}

@media (width < 720px) {
  .card {
    padding-inline: 16px;
  }

  .actions,
  .actions .search-form,
  .report-grid form {
    width: 100%;
  }

  .actions .button {
    flex: auto;
  }
}

@media (720px <= width < 900px) {
  .detail-aside {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .form-column {
    max-width: none;
  }
}

@media (width >= 900px) {
  .page-narrow {
    padding-top: 12vh;
  }

  .detail-columns {
    grid-template-columns: minmax(0, 1fr) 320px;
    grid-template-rows: auto 1fr;
  }

  .detail-aside {
    grid-row: span 2;
  }
}

@media (width < 1100px) {
  .sections .icon,
  .staff-account .caption {
    display: none;
  }
}

/* The header becomes a sidebar. */
@media (width >= 1100px) {
  .page-wide {
    display: grid;
    grid-template-columns: 232px minmax(0, 1fr);
    gap: 0;
    max-width: none;
    padding: 0;
  }

  .page-wide .page-header {
    position: sticky;
    top: 0;
    flex-flow: column;
    align-items: stretch;
    gap: 20px;
    height: 100vh;
    padding: 28px 12px 12px;
  }

  .page-wide .wordmark,
  .staff-account {
    padding-inline: 12px;
  }

  .page-wide main {
    padding: 28px max(32px, (100vw - 1400px) / 2) 64px;
    border-left: 1px solid var(--border);
  }

  .sections {
    flex: 1;
    flex-direction: column;
    order: 0;
    gap: 2px;
    padding: 0;
    background: none;
  }

  .sections a {
    flex: none;
    justify-content: start;
    gap: 12px;
    padding-inline: 14px;
  }

  .sections a[aria-current='true'] {
    background: var(--primary-container);
    color: var(--on-primary-container);
  }

  .section-count {
    margin-left: auto;
  }
}
