import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useApp } from '@/hooks/useApp';
import { breakpointFormSchema } from '@/lib/model/breakpoint';
import type { FileLine } from '@/stores/debugger/breakpointsStore';

import { FormDialog } from '../ui/FormDialog';
import { FormTextField } from '../ui/TextField';

export function BreakpointDialog({ fileLine }: { fileLine: FileLine }): ReactNode {
  const { findBreakpoint, setBreakpoint, editBreakpoint } = useApp().stores.breakpoints.getState();
  const { condition = '', hitCount = '', logMessage = '' } = findBreakpoint(fileLine) ?? {};
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(breakpointFormSchema),
    defaultValues: { condition, hitCount: String(hitCount), logMessage },
  });
  const submitForm = handleSubmit((options) => {
    setBreakpoint(fileLine, options);
    editBreakpoint(null);
  });
  const fieldProps = { control, isMonospace: true, onSubmitEditing: () => void submitForm() };

  return (
    <FormDialog
      title={`Breakpoint on line ${fileLine.line}`}
      submitLabel="Set"
      isSubmitting={false}
      onSubmit={submitForm}
      onCancel={() => editBreakpoint(null)}
      onShow={() => setFocus('condition')}
    >
      <FormTextField
        {...fieldProps}
        name="condition"
        label="Stop only if"
        placeholder="index == 3"
      />
      <FormTextField
        {...fieldProps}
        name="hitCount"
        label="From hit number"
        placeholder="1"
        inputMode="numeric"
      />
      <FormTextField
        {...fieldProps}
        name="logMessage"
        label="Print instead of stopping"
        placeholder="total is {total}"
      />
    </FormDialog>
  );
}
