import { useTranslation } from 'react-i18next';

import SelectField from '../ui/SelectField.js';

export default function SourceTaskField({ tasks, task, onChange }) {
  const { t } = useTranslation('lead');
  const options = [
    ...tasks.map(({ id, title }) => ({ value: id, label: title })),
    { value: null, label: t('form.noTask') },
  ];

  return (
    <SelectField
      label={t('form.sourceTask')}
      options={options}
      value={task?.id ?? null}
      onChange={onChange}
    />
  );
}
