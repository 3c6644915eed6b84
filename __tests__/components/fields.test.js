import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import CodeField from '../../src/components/ui/CodeField.js';
import FormTextField from '../../src/components/ui/FormTextField.js';
import SearchField from '../../src/components/ui/SearchField.js';
import SelectField from '../../src/components/ui/SelectField.js';
import Stepper from '../../src/components/ui/Stepper.js';
import { renderComponent } from './renderComponent.js';

function NameForm({ errors }) {
  const { control } = useForm({ defaultValues: { name: '' }, errors });

  return <FormTextField control={control} name="name" label="Name" hint="As on their ID" />;
}

test('a form field keeps typed text', () => {
  renderComponent(<NameForm />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Zhou Yan');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zhou Yan');
});

test('a form field replaces its hint with the translated error', () => {
  const { i18n } = renderComponent(<NameForm />);
  i18n.addResource('en', 'example', 'nameRequired', 'Enter a name');

  screen.rerender(<NameForm errors={{ name: { message: 'example:nameRequired' } }} />);

  expect(screen.getByRole('alert', { name: 'Enter a name' })).toBeOnTheScreen();
  expect(screen.queryByText('As on their ID')).toBeNull();
});

describe('CodeField', () => {
  function enterCode(text) {
    const onComplete = jest.fn();
    renderComponent(
      <CodeField label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />,
    );
    fireEvent.changeText(screen.getByLabelText('Code'), text);
    return onComplete;
  }

  test.each(['123456', ' 123 456 ', '１２３４５６'])('submits "%s" as six digits', (text) => {
    expect(enterCode(text)).toHaveBeenCalledWith('123456');
  });

  test('keeps the caret, without which Android offers no Paste', () => {
    enterCode('');

    expect(screen.getByLabelText('Code')).not.toHaveProp('caretHidden');
  });

  test('does not submit five digits', () => {
    expect(enterCode('12345')).not.toHaveBeenCalled();
  });
});

describe('Stepper', () => {
  function renderStepper(value) {
    const onChange = jest.fn();
    renderComponent(<Stepper label="Target" value={value} max={200} onChange={onChange} />);
    return onChange;
  }

  test('limits a typed value to max', () => {
    const onChange = renderStepper(8);

    fireEvent.changeText(screen.getByLabelText('Target'), '201');

    expect(onChange).toHaveBeenCalledWith(200);
  });

  test('disables the decrease button at 0', () => {
    renderStepper(0);

    expect(screen.getByRole('button', { name: 'Decrease Target' })).toBeDisabled();
  });

  test('stays empty when cleared', () => {
    renderStepper(8);

    fireEvent.changeText(screen.getByLabelText('Target'), '');

    expect(screen.getByLabelText('Target')).toHaveDisplayValue('');
  });
});

test('a select field reports the chosen option and closes its sheet', () => {
  const onChange = jest.fn();
  const options = [
    { value: null, label: 'No task' },
    { value: 'task-1', label: 'Metro booth' },
  ];
  renderComponent(<SelectField label="Task" options={options} value={null} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Task' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Metro booth', checked: false }));

  expect(onChange).toHaveBeenCalledWith('task-1');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('the clear button empties a search', () => {
  const onChangeText = jest.fn();
  renderComponent(<SearchField placeholder="Name" value="Zhou" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});
