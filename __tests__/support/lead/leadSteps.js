// What a user does and sees on the lead screens.

import { screen, within } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../userSteps.js';

export async function openLeadList() {
  await pressControl('tab', 'Leads');
  await screen.findByLabelText('Search leads');
}

export async function openFilter(title) {
  await pressButton('Filter');
  await pressButton(new RegExp(`^${title}`));
}

export async function openAddLead() {
  await openLeadList();
  await pressButton('Add lead');
}

export async function fillLeadForm({ phone, name }) {
  await fillField('Phone', phone);
  await fillField('Name', name);
}

/** Fills in and saves the open form, and waits for Lead detail. */
export async function submitLeadForm(values) {
  await fillLeadForm(values);
  await pressButton('Save lead');
  await screen.findByText('Timeline');
}

export async function openLeadLink(device, leadId) {
  await screen.findByRole('tab', { name: 'Leads' });
  await device.linking.openUrl(`footfall://leads/${leadId}`);
}

export async function submitFollowUp(note) {
  await pressButton('Add follow-up');
  await fillField('Note', note);
  await pressButton('Save follow-up');
}

export function getListedNames() {
  return screen
    .queryAllByTestId('lead-row')
    .map((row) => within(row).getAllByText(/\S{2}/)[0].props.children);
}
