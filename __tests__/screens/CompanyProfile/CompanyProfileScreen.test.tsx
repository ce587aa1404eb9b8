import type { CompanyProfile, Me } from '@patiowright/core';
import { screen, waitFor } from '@testing-library/react-native';
import { signUpTeammate } from '../../../dev/apiClient';
import type { LocalImage } from '../../../src/services/files';
import { PIXEL_IMAGE } from '../../support/images';
import { fillField, pressButton } from '../../support/interactions';
import { changeAppState, setAirplaneMode } from '../../support/phone';
import { createPricedDesign, launchQuote, renderQuote } from '../../support/quote';

const PROFILE_PATH = '/v1/team/company-profile';

async function openCompanyProfile() {
  await pressButton('Company profile');
  await screen.findByLabelText('Company name');
}

async function renderCompanyProfile() {
  const rendered = await renderQuote();
  await openCompanyProfile();
  return rendered;
}

async function saveProfile() {
  await pressButton('Save profile');
  await screen.findByText('Company profile saved');
}

test('saves the company details', async () => {
  const { user } = await renderCompanyProfile();
  await fillField('Company name', 'Hill Country Outdoor');
  await fillField('License number', 'TX-48213');
  await fillField('Terms', 'Balance due on delivery.');

  await saveProfile();

  expect(await user.requestJson<CompanyProfile>('GET', PROFILE_PATH)).toMatchObject({
    name: 'Hill Country Outdoor',
    licenseNumber: 'TX-48213',
    terms: 'Balance due on delivery.',
  });
});

test("saves the team's default percents", async () => {
  const { user } = await renderCompanyProfile();
  await fillField('Markup', '15');
  await fillField('Tax', '8.25');

  await saveProfile();

  const { team } = await user.requestJson<Me>('GET', '/v1/me');
  expect(team.quoteDefaults).toEqual({ markupPct: 15, taxPct: 8.25, depositPct: 50 });
});

test('previews the company name before it is saved', async () => {
  await renderCompanyProfile();

  await fillField('Company name', 'Hill Country Outdoor');

  expect(screen.getByText('Hill Country Outdoor', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('leaves without a question after saving', async () => {
  await renderCompanyProfile();
  await fillField('Email', 'Sales@Example.com');
  await saveProfile();
  await screen.findByDisplayValue('sales@example.com');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Generate PDF' })).toBeOnTheScreen();
});

test('shows a percent out of range at its field', async () => {
  await renderCompanyProfile();
  await fillField('Deposit', '0');

  await pressButton('Save profile');

  expect(await screen.findByText('Deposit can be 1% to 100%.')).toBeOnTheScreen();
});

test('offline, saving asks for a connection and keeps the text', async () => {
  const { phone } = await renderCompanyProfile();
  await fillField('Company name', 'Hill Country Outdoor');
  await setAirplaneMode(phone, true);

  await pressButton('Save profile');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Hill Country Outdoor');
});

test("shows another admin's change without losing the typed text", async () => {
  const { user } = await renderCompanyProfile();
  await fillField('Company name', 'Hill Country Outdoor');
  await changeAppState('background');
  await user.requestJson('PUT', PROFILE_PATH, { licenseNumber: 'TX-48213' });
  await changeAppState('active');
  await screen.findByDisplayValue('TX-48213');

  await saveProfile();

  expect(await user.requestJson('GET', PROFILE_PATH)).toMatchObject({
    name: 'Hill Country Outdoor',
    licenseNumber: 'TX-48213',
  });
});

test('a member can only read it', async () => {
  const { user, design } = await createPricedDesign();
  await launchQuote(await signUpTeammate(user, { role: 'member' }), design.name);

  await openCompanyProfile();

  expect(screen.getByLabelText('Markup')).toHaveProp('readOnly', true);
  expect(screen.queryByRole('button', { name: /Save profile|Add logo/ })).not.toBeOnTheScreen();
});

describe('logo', () => {
  async function renderPickedLogo(image: LocalImage) {
    const { phone } = await renderCompanyProfile();
    phone.imagePicker.nextImage.setValue(image);
    await pressButton('Add logo');
  }

  test('shows once it is uploaded', async () => {
    await renderPickedLogo(PIXEL_IMAGE);

    expect(await screen.findByLabelText('Company logo')).toBeOnTheScreen();
  });

  test('is removed after a confirmation', async () => {
    await renderPickedLogo(PIXEL_IMAGE);

    await pressButton('Remove logo');
    await pressButton('Remove');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Add logo' })).toBeEnabled());
  });

  test('is refused when the file is not a picture', async () => {
    await renderPickedLogo({ ...PIXEL_IMAGE, uri: 'data:image/png;base64,AAAA' });

    expect(await screen.findByText(/We couldn’t read that picture/)).toBeOnTheScreen();
  });
});
