import { useNavigation, useRoute } from '@react-navigation/native';
import { intersectionBy } from 'es-toolkit/array/intersectionBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { xorBy } from 'es-toolkit/array/xorBy';
import { useCallback } from 'react';

const getLeadId = (lead) => lead.id;

/**
 * Returns the lead list's multi-select mode. Its state is the route's `selectedLeads` param, so that
 * other screens can preset it. `leads` stay selected when a filter removes them from `listedLeads`.
 */
export function useLeadSelection(listedLeads) {
  const navigation = useNavigation();
  const { selectedLeads = null } = useRoute().params ?? {};
  const isActive = selectedLeads !== null;
  // The listed copy of a lead is the more recent one.
  const listedSelection = isActive ? intersectionBy(listedLeads, selectedLeads, getLeadId) : [];
  const leads = unionBy(listedSelection, selectedLeads ?? [], getLeadId);

  const select = useCallback(
    (nextLeads) => navigation.setParams({ selectedLeads: nextLeads }),
    [navigation],
  );
  const toggle = useCallback(
    (lead) => select(xorBy(selectedLeads ?? [], [lead], getLeadId)),
    [select, selectedLeads],
  );

  return {
    isActive,
    leads,
    leadIds: new Set(leads.map(getLeadId)),
    isAllSelected: listedSelection.length === listedLeads.length,
    toggle,
    selectAll: () => select(unionBy(leads, listedLeads, getLeadId)),
    selectNone: () => select([]),
    stop: () => select(null),
  };
}
