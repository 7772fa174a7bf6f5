import { zodResolver } from '@hookform/resolvers/zod';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createAmountSchema } from '@/shared/format/input-schemas';

import { AmountField } from './amount-field';
import { Button } from './button';
import { CodeField } from './code-field';

const amountFormSchema = z.object({ amount: createAmountSchema(100, 10_000_000) });

function AmountForm({ onSubmit }: { onSubmit: (cents: number) => void }) {
  const form = useForm({ resolver: zodResolver(amountFormSchema), defaultValues: { amount: '' } });
  return (
    <>
      <AmountField control={form.control} name="amount" label="Amount" />
      <Button label="Save" onPress={form.handleSubmit(({ amount }) => onSubmit(amount))} />
    </>
  );
}

function CodeForm({ onComplete }: { onComplete: (code: string) => void }) {
  const form = useForm({ defaultValues: { code: '' } });
  return (
    <CodeField
      control={form.control}
      name="code"
      label="Code"
      onComplete={() => onComplete(form.getValues('code'))}
    />
  );
}

async function submitAmount(text: string) {
  const onSubmit = jest.fn();
  render(<AmountForm onSubmit={onSubmit} />);
  await userEvent.paste(screen.getByLabelText('Amount'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onSubmit;
}

test('AmountField submits cents', async () => {
  expect(await submitAmount('$1,234.56')).toHaveBeenCalledWith(123456);
});

test('AmountField names the range and keeps the text of an amount outside it', async () => {
  const onSubmit = await submitAmount('0.99');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Enter an amount from \$1.00 to \$100,000.00/,
  );
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.99');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('CodeField completes with a pasted code that contains a space', async () => {
  const onComplete = jest.fn();
  render(<CodeForm onComplete={onComplete} />);

  await userEvent.paste(screen.getByLabelText('Code'), '012 345');

  expect(onComplete.mock.calls).toEqual([['012345']]);
});

test('CodeField does not complete again on a seventh digit', async () => {
  const onComplete = jest.fn();
  render(<CodeForm onComplete={onComplete} />);

  await userEvent.type(screen.getByLabelText('Code'), '0123456');

  expect(onComplete.mock.calls).toEqual([['012345']]);
});
