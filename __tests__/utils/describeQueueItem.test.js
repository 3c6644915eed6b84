import { createFakeDeviceCore } from '../../dev/device/createFakeDeviceCore.js';
import { EDITABLE_LEAD_FIELDS } from '../../domain/lead/leadFields.js';
import { isRouteItem } from '../../domain/queue/queueSummary.js';
import en from '../../src/i18n/en/index.js';
import { createQueueHandlers } from '../../src/services/queue/handlers/createQueueHandlers.js';
import { DESCRIBERS } from '../../src/utils/describeQueueItem.js';

const ITEM_TYPES = Object.keys(createQueueHandlers({ device: createFakeDeviceCore() }));

test.each(ITEM_TYPES)('Upload queue has a description for the item type %s', (type) => {
  const entryType = isRouteItem({ type }) ? 'route' : type;

  expect(DESCRIBERS).toHaveProperty(entryType);
});

test.each(EDITABLE_LEAD_FIELDS)('Upload queue has a label for the lead field %s', (fieldName) => {
  expect(en.queue.fields).toHaveProperty(fieldName);
});
