import { expect, test } from '@playwright/test';
import { auditLayout } from '../../dev/screenshots/auditLayout';

const NARROW_LINE = 'width: 40px; white-space: nowrap';
const ELLIPSIS = `${NARROW_LINE}; overflow: hidden; text-overflow: ellipsis`;
const LINE_CLAMP = 'width: 50px; overflow: hidden; display: -webkit-box; -webkit-box-orient: vertical';
const TOP_LEFT = 'position: absolute; top: 0; left: 0';

const CASES = [
  {
    title: "reports the app's text in an ellipsis",
    html: `<p style="${ELLIPSIS}">Submit order</p>`,
    expectedFaults: ['truncated: "Submit order"'],
  },
  {
    title: "reports the app's text past a line clamp",
    html: `<p style="${LINE_CLAMP}; -webkit-line-clamp: 1">Submit order</p>`,
    expectedFaults: ['truncated: "Submit order"'],
  },
  { title: 'accepts a typed name in an ellipsis', html: `<p style="${ELLIPSIS}">Lakeview bar</p>`, expectedFaults: [] },
  {
    title: 'reports text that a container clips',
    html: `<p style="${NARROW_LINE}; overflow: hidden">Submit order</p>`,
    expectedFaults: ['clipped: "Submit order"'],
  },
  {
    title: 'reports text outside a viewport that does not scroll',
    html: '<body style="overflow: clip"><p style="margin-left: 100vw">Save</p></body>',
    expectedFaults: ['clipped: "Save"'],
  },
  {
    title: 'accepts text that can be scrolled into view',
    html: `<p style="${NARROW_LINE}; overflow: auto">Submit order</p>`,
    expectedFaults: [],
  },
  {
    title: 'reports texts that overlap',
    html: `<p style="${TOP_LEFT}">Save</p><p style="${TOP_LEFT}">Close</p>`,
    expectedFaults: ['overlap: "Save" and "Close"'],
  },
  {
    title: 'accepts a dialog over text',
    html: `<p style="${TOP_LEFT}">Save</p><p role="dialog" style="${TOP_LEFT}">Close</p>`,
    expectedFaults: [],
  },
];

for (const { title, html, expectedFaults } of CASES) {
  test(`the layout audit ${title}`, async ({ page }) => {
    await page.setContent(html);

    expect(await auditLayout(page)).toEqual(expectedFaults);
  });
}
