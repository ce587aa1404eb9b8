.button {
  gap: 6px;
  white-space: nowrap;
}

.button:not(.button-text) {
  padding-inline: 16px;
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 13px;
  font-weight: 600;
  line-height: 18px;
  white-space: nowrap;
}

.tone-primary {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: var(--min-touch-size);
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: var(--text);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.chip span {
  color: var(--text-secondary);
  font-weight: 400;
  font-variant-numeric: tabular-nums;
}

.chip:is(:hover, :active) {
  background: var(--surface-muted);
}

.chip[aria-current='true'],
.chip[aria-current='true'] span {
  border-color: var(--text);
  background: var(--text);
  color: var(--background);
}

/* The chips scroll in one row, in which the selected one follows the first so that it stays in view. */
@media (width < 720px) {
  .chips {
    flex-wrap: nowrap;
    margin: -4px -16px;
    padding: 4px 40px 4px 16px;
    overflow-x: auto;
    mask-image: linear-gradient(to left, transparent, black 48px);
  }

  .chip:is(:first-child, [aria-current='true']) {
    order: -1;
  }
}

/* Fields */

.input {
  padding: 10px 14px;
}

.input::placeholder {
  color: var(--text-secondary);
  font-size: 15px;
}

select.input {
  appearance: none;
  background: var(--surface) url('chevron.svg') no-repeat right 12px center;
}

.input::-webkit-calendar-picker-indicator {
  width: 20px;
  height: 20px;
  padding: 0;
  background: url('calendar.svg') no-repeat center;
  cursor: pointer;
}

.input::-webkit-datetime-edit-month-field:focus-within,
.input::-webkit-datetime-edit-day-field:focus-within,
.input::-webkit-datetime-edit-year-field:focus-within {
  border-radius: 4px;
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.input[type='date'][value='']:not(:focus) {
  color: var(--text-secondary);
}

textarea.input {
  min-height: calc(3lh + 22px);
  /* The top padding and the borders add 12px, so the last visible line is whole. */
  max-height: calc(12lh + 12px);
  field-sizing: content;
  resize: none;
}

.search-form {
  position: relative;
  width: 330px;
}

.search-form .icon {
  position: absolute;
  top: 12px;
  left: 14px;
  color: var(--text-secondary);
  pointer-events: none;
}

.search-form .input {
  padding-left: 42px;
  text-overflow: ellipsis;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 16px 12px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  padding: 0 14px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  cursor: pointer;
}

.checkbox input {
  display: grid;
  place-content: center;
  width: 22px;
  height: 22px;
  border: 2px solid var(--text-secondary);
  border-radius: 6px;
  appearance: none;
}

.checkbox input:checked {
  border-color: var(--primary);
  background: var(--primary);
}

.checkbox input:checked::before {
  content: '';
  width: 9px;
  height: 5px;
  border: solid var(--on-primary);
  border-width: 0 0 2px 2px;
  transform: translateY(-1px) rotate(-45deg);
}
