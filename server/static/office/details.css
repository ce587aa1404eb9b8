time {
  white-space: nowrap;
}

.user-text {
  white-space: pre-line;
}

.specifications {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(112px, 30%), 1fr));
  gap: 12px 16px;
}

.product-details .specifications {
  grid-template-columns: repeat(auto-fill, minmax(max(140px, 40%), 1fr));
  row-gap: 20px;
}

.notice a {
  color: inherit;
  font-weight: 600;
  white-space: nowrap;
}

.warning-list {
  display: grid;
  gap: 4px;
  padding-left: 20px;
}

/* Pictures and drawings */

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 270px), 1fr));
  gap: 16px;
}

.design-picture,
.reported-picture {
  align-self: center;
  width: 100%;
  border-radius: var(--radius-control);
  background: var(--scene);
}

.drawing {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.drawing svg {
  max-width: 100%;
  height: auto;
  margin: auto;
}

/* A long section is drawn at two sizes, because scaling one drawing would also scale its labels. */
.long-section {
  container-type: inline-size;
}

.long-section .figures {
  grid-template-columns: minmax(0, 1fr);
}

@container (width < 560px) {
  .figures-wide {
    display: none;
  }
}

@container (width >= 560px) {
  .figures-narrow {
    display: none;
  }
}

.schedule-key {
  min-width: 28px;
  border-radius: 14px;
  background: var(--surface-muted);
  font-size: 13px;
  font-weight: 600;
  line-height: 28px;
  text-align: center;
}

.cutout-size {
  color: var(--dimension);
}

/* Payment */

.amounts {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: baseline;
  gap: 8px;
  font-variant-numeric: tabular-nums;
}

.amounts dt {
  color: var(--text-secondary);
}

.amounts dd {
  text-align: right;
}

.amounts dt:last-of-type {
  color: var(--text);
  font-weight: 600;
}

.amounts dd:last-of-type {
  font: 700 22px/27px var(--font-display);
}

/* Timeline */

.timeline {
  padding: 0;
  list-style: none;
}

.timeline li {
  position: relative;
  display: grid;
  grid-template-columns: 22px minmax(0, 1fr);
  gap: 12px;
}

.timeline li:not(:last-child) {
  padding-bottom: 16px;
}

.timeline li:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: 22px auto 0 10px;
  width: 2px;
  background: var(--border);
}

.timeline li.timeline-event:has(+ .timeline-event)::before {
  background: var(--text);
}

.timeline-marker {
  display: grid;
  place-items: center;
  height: 22px;
  border: 2px solid var(--border-strong);
  border-radius: 50%;
}

.timeline-marker .icon {
  width: 14px;
  height: 14px;
  stroke-width: 3;
}

.timeline-event .timeline-marker {
  border-color: var(--text);
  background: var(--text);
  color: var(--surface);
}

.timeline-event[aria-current='step'] .timeline-marker {
  border: 7px solid var(--primary);
  background: var(--surface);
  box-shadow: 0 0 0 4px var(--primary-container);
}
