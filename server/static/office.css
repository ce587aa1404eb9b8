/* The back office, on the tokens and shared parts of pages.css. Each file styles a phone first. */

@import 'office/layout.css';
@import 'office/controls.css';
@import 'office/tables.css';
@import 'office/details.css';
