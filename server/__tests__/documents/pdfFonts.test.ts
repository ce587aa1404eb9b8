import type { PdfLink } from '@patiowright/core';
import { createDesign, signUpUser } from '../../../dev/apiClient';
import { downloadPdf } from '../support/pdf';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

test.each(['Արամ Հակոբյան', 'გიორგი', 'አበበ', 'Grill 🔥 corner'])('a PDF has the design name %s as text', async name => {
  const user = await signUpUser(server.baseUrl, { plan: 'pro' });
  const design = await createDesign(user, { name });

  const { pdfUrl } = await user.requestJson<PdfLink>('POST', `/v1/designs/${design.id}/versions/1/drawings-pdf`);

  expect((await downloadPdf(pdfUrl)).text).toContain(name);
});
