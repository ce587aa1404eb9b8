import {
  buildCutoutSchedule,
  CUTOUT_NOTE,
  formatCutoutSize,
  formatInches,
  formatProductTitle,
  formatQuantity,
  FUEL_TYPE_LABELS,
  getProductLabel,
  getSectionLabel,
  hasFeature,
  locateCutout,
  type DesignSpec,
  type ScheduleEntry,
} from '@patiowright/core';
import type { Content, TableCell } from 'pdfmake/interfaces';
import type { DocumentDesign } from './drawingPages';
import {
  buildDetailLines,
  buildGrid,
  buildPageHeading,
  buildSpecification,
  buildTable,
  SPACING,
  type TableColumn,
} from './layout';
import { buildUserText } from './userText';

const SCHEDULE_COLUMNS: TableColumn[] = [
  { title: 'Key', share: 0.04 },
  { title: 'Product', share: 0.42 },
  { title: 'Section', share: 0.08 },
  { title: 'W × D × H, inches', share: 0.2 },
  { title: 'View', share: 0.06 },
  { title: 'From left', share: 0.1, style: 'figure' },
  { title: 'From floor', share: 0.1, style: 'figure' },
];

const SCHEDULE_NOTE =
  'Positions are to the left and lowest edges of each cut-out, with left as drawn in its view. ' +
  'For a Back view, stand behind the section and measure from your left. ' +
  `Drop-in products are centered in the depth of the counter. ${CUTOUT_NOTE}`;

/** A design without products has no installer's page. */
export function buildInstallerPage({ spec, catalog }: DocumentDesign): Content[] {
  const schedule = buildCutoutSchedule(spec, catalog);
  if (schedule.length === 0) {
    return [];
  }
  const rows = schedule.map(entry => buildScheduleRow(spec, entry));
  return [
    buildPageHeading('For the installer'),
    buildGrid([buildGasSummary(spec, schedule), buildPowerSummary(schedule), buildWaterSummary(schedule)]),
    { text: 'Cut-out schedule', style: 'subheading', marginTop: SPACING.medium },
    { text: SCHEDULE_NOTE, style: 'label', marginBottom: SPACING.small },
    { ...buildTable(SCHEDULE_COLUMNS, rows), style: 'compact' },
  ];
}

function buildScheduleRow(spec: DesignSpec, entry: ScheduleEntry): TableCell[] {
  const { key, product, section, cutoutBox } = entry;
  const { viewTitle, fromLeftIn } = locateCutout(entry);
  return [
    { text: key, bold: true },
    buildUserText(formatProductTitle(product)),
    getSectionLabel(spec, section),
    formatCutoutSize(entry),
    viewTitle,
    { text: fromLeftIn === null ? '' : formatInches(fromLeftIn), alignment: 'right' },
    { text: cutoutBox ? formatInches(cutoutBox.minY) : '', alignment: 'right' },
  ];
}

function buildGasSummary({ fuelType }: DesignSpec, schedule: ScheduleEntry[]): Content {
  const entries = schedule.filter(({ product }) => product.needsGas);
  const lines = entries.map(entry => {
    const { btuPerHour } = entry.product;
    const rating = btuPerHour === null ? 'see rating plate' : `${formatQuantity(btuPerHour)} BTU/h`;
    return `${describeEntry(entry)}, ${rating}`;
  });
  return buildUtilitySummary(`Gas load, ${FUEL_TYPE_LABELS[fuelType].toLowerCase()}`, formatGasLoad(entries), lines);
}

function formatGasLoad(entries: ScheduleEntry[]): string {
  const knownRatings = entries.flatMap(({ product }) => product.btuPerHour ?? []);
  if (knownRatings.length === 0) {
    return 'Not listed';
  }
  const total = `${formatQuantity(knownRatings.reduce((sum, btuPerHour) => sum + btuPerHour))} BTU/h`;
  return knownRatings.length === entries.length ? total : `Over ${total}`;
}

function buildPowerSummary(schedule: ScheduleEntry[]): Content {
  const entries = schedule.filter(({ product }) => product.needsPower || product.category === 'outlet');
  return buildUtilitySummary('Power', 'GFCI-protected supply', entries.map(describeEntry));
}

function needsWater({ product }: ScheduleEntry): boolean {
  return product.category === 'sink' || hasFeature(product, 'iceMaker');
}

function buildWaterSummary(schedule: ScheduleEntry[]): Content {
  const entries = schedule.filter(needsWater);
  return buildUtilitySummary('Water', 'Supply and drain', entries.map(describeEntry));
}

function buildUtilitySummary(label: string, requirement: string, lines: string[]): Content {
  return [buildSpecification({ label, value: lines.length > 0 ? requirement : 'None' }), buildDetailLines(lines)];
}

function describeEntry({ key, product }: ScheduleEntry): string {
  // The `fridge` category includes ice makers, which its label would call refrigerators.
  const label = product.category === 'fridge' ? product.name : getProductLabel(product);
  return `${label} (${key})`;
}
