import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';

interface SubmitButtonProps {
  label: string;
  form: { submit: () => void; isPending: boolean; errorMessage: string | null };
}

/** A form's main action, below the failure of its last attempt. */
export function SubmitButton({ label, form }: SubmitButtonProps) {
  return (
    <>
      {form.errorMessage !== null && <Banner tone="danger" message={form.errorMessage} />}
      <Button label={label} isLoading={form.isPending} onPress={form.submit} />
    </>
  );
}
