import { resolveLeadStatus } from '../../../domain/lead/leadStatus.js';

const CONTACTED = { fieldStatus: 'contacted', lostAt: null, erpStatus: null, erpStatusAt: null };
const SIGNED = { ...CONTACTED, erpStatus: 'signed', erpStatusAt: 2000 };

describe('resolveLeadStatus', () => {
  test('returns the field status until the ERP reports a stage', () => {
    expect(resolveLeadStatus(CONTACTED)).toBe('contacted');
  });

  test('prefers an ERP stage to contacted', () => {
    expect(resolveLeadStatus(SIGNED)).toBe('signed');
  });

  test('prefers an ERP stage that is later than the loss', () => {
    expect(resolveLeadStatus({ ...SIGNED, fieldStatus: 'lost', lostAt: 1999 })).toBe('signed');
  });

  test('prefers a loss that is later than the ERP stage', () => {
    expect(resolveLeadStatus({ ...SIGNED, fieldStatus: 'lost', lostAt: 2001 })).toBe('lost');
  });

  test('prefers a loss at the same time as the ERP stage', () => {
    expect(resolveLeadStatus({ ...SIGNED, fieldStatus: 'lost', lostAt: 2000 })).toBe('lost');
  });

  test('returns contacted for a lead that was lost after its ERP stage and reopened', () => {
    expect(resolveLeadStatus({ ...SIGNED, lostAt: 2001 })).toBe('contacted');
  });
});
