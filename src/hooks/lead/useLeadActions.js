import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

/** Returns the owner's actions. `statusChange.run` takes the new field status. */
export function useLeadActions(lead, { onDeleted }) {
  const { leads } = useServices();
  const statusChange = useAction((fieldStatus) => leads.setFieldStatus(lead, fieldStatus));
  const deletion = useAction(async () => {
    await leads.deleteLead(lead);
    onDeleted();
  });
  return { statusChange, deletion };
}
