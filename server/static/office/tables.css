.table {
  width: 100%;
  border-collapse: collapse;
}

.table :is(th, td) {
  padding: 12px 16px;
}

.table th {
  font-weight: 600;
  text-align: left;
}

.table thead th {
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 400;
  white-space: nowrap;
}

.table tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}

.table .figure {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.card.table-card {
  padding: 0;
  overflow: hidden;
}

.table-card tbody tr:is(:hover, :active, :focus-within) {
  background: var(--background);
}

.row-link {
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}

/* The link's target covers its row. */
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.product-table .row {
  row-gap: 2px;
}

.table :is(.badge, .row) + p {
  margin-top: 2px;
}

.truncated {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.summary {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 12px;
}

.thumbnail {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 72px;
  height: 52px;
  overflow: hidden;
  border-radius: 10px;
  background: var(--scene);
}

.thumbnail img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.inset-table :is(th, td) {
  padding: 9px 0 9px 16px;
}

.inset-table thead th {
  padding-top: 0;
}

.inset-table :is(th, td):first-child {
  padding-left: 0;
}

@media (width >= 720px) {
  .order-table {
    table-layout: fixed;
  }

  .order-table th:nth-child(1) {
    width: 36%;
  }

  .order-table th:nth-child(n + 3) {
    width: 140px;
  }

  .order-table :is(th, td):nth-child(n + 2) {
    padding-left: 0;
  }

  .product-table td:not(:first-child) {
    white-space: nowrap;
  }
}

@media (width < 720px) {
  .table-card thead,
  .product-table td:is(:nth-child(2), :nth-child(3)) {
    display: none;
  }

  .table-card tbody tr:first-child {
    border-top: 0;
  }

  .order-table tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    gap: 10px;
    padding: 16px;
  }

  .order-table td {
    padding: 0;
  }

  .order-table td:nth-child(-n + 2) {
    grid-column: span 2;
  }

  .product-table td:last-child {
    padding-left: 0;
  }
}

/* A name takes the whole first line of its row, and the figures follow below it. */
@media (width < 480px) {
  .cutout-table tr {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
  }

  .cutout-table td:first-child {
    width: 100%;
    padding-bottom: 0;
  }

  .cutout-table .cutout-size {
    padding: 0 0 9px 40px;
  }
}

@media (width < 360px) {
  :is(.product-table, .parts-table) tr {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
  }

  :is(.product-table, .parts-table) td:first-child {
    width: 100%;
    padding-bottom: 0;
  }

  .product-table td:last-child {
    padding: 4px 16px 12px;
  }

  .parts-table thead {
    display: none;
  }

  .parts-table .secondary::before {
    content: 'Qty ';
  }

  .parts-table td + td {
    padding: 2px 0 9px;
  }
}
