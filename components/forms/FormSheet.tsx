import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/ui';

export interface FormSheetProps {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  isDirty: boolean;
  isSaving: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with one submit button. It asks before it closes with unsaved changes. */
export function FormSheet({ submitLabel, isDirty, isSaving, onSubmit, ...props }: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...props}
      hasUnsavedChanges={isDirty}
      footer={
        <Button label={submitLabel ?? t('common.save')} isLoading={isSaving} onPress={() => onSubmit()} />
      }
    />
  );
}
