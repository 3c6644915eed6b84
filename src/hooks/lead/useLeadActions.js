import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

/** Returns the owner's actions. `statusChange.run` takes the new field status and the lost reason. */
export function useLeadActions(lead, { onDeleted }) {
  const { leads } = useServices();
  const statusChange = useAction((fieldStatus, lostReason) =>
    leads.setFieldStatus(lead, fieldStatus, lostReason),
  );
  const deletion = useAction(async () => {
    await leads.deleteLead(lead);
    onDeleted();
  });
  return { statusChange, deletion };
}
