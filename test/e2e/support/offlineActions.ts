import { expect, type Page } from '@playwright/test';

import { listLiveRecords } from '../../support/server';
import {
  disconnectFirebase,
  getButton,
  getField,
  getItems,
  getText,
  waitForStoredReplica,
} from './actions';

export const getBanner = (page: Page) => getItems(page, 'sync-banner');

export async function goOffline(page: Page, account, options?) {
  await waitForStoredReplica(page, account);
  await disconnectFirebase(page, options);
}

export const openCustomer = (page: Page, { name }) =>
  getText(getItems(page, 'customer-row'), name).click();

/** Starts and ends on a customer's detail screen. */
export async function addFollowUp(page: Page, note) {
  await getButton(page, 'Add follow-up').click();
  await getField(page, 'Note').fill(note);
  await getButton(page, 'Save').click();
  await expect(getText(getItems(page, 'timeline-entry'), note)).toBeVisible();
}

export async function listServerNotes() {
  return (await listLiveRecords('followUps')).map(({ note }) => note).sort();
}
